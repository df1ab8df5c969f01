import { links } from '@milestones/core/links';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from '../root';
import { Measured } from './measured';

// The cache's timers for forgetting unused reads would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
configure({ asyncUtilTimeout: 20_000, defaultIncludeHiddenElements: true });

const frame = { x: 0, y: 0, width: 390, height: 280 };

/** Nothing is laid out under jest, so every map and chart is told its size until the one wanted is drawn. */
async function drawn(testID) {
  for (let tries = 0; tries < 200 && !screen.queryAllByTestId(testID).length; tries++) {
    for (const box of screen.UNSAFE_queryAllByType(Measured)) {
      fireEvent(
        box.find(({ props }) => props.onLayout),
        'layout',
        { nativeEvent: { layout: frame } },
      );
    }
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  }
  return screen.getAllByTestId(testID)[0];
}

test('with one fix, the world is our own map, closer views are the platform’s, and the charts draw', async () => {
  const { app, location, system, errors } = await openTestApp();
  await app.settings.update({ onboarded: true });
  await app.ledger.settled();
  await location.jumpTo({ lat: 40, lon: -105, altitudeM: 1600 });
  system.state.launchLink = links.regions();
  const NativeMap = (props) => <View testID="native" {...props} />;
  const native = () => screen.getByTestId('native').props;
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 0, bottom: 0, left: 0, right: 0 } }}>
      <Root open={async () => app} platform={{ NativeMap, DatePicker: () => null }} />
    </SafeAreaProvider>,
  );

  await drawn('filled-US');
  expect(screen.queryByTestId('native')).toBeNull();
  expect(screen.getByTestId('visited-row')).toHaveTextContent(/^United States.*1 day$/);

  fireEvent.press(screen.getByText('US states'));
  await drawn('native');
  await waitFor(() => expect(native().areas.map(({ code }) => code)).toEqual(['US-CO']));
  await waitFor(() => expect(native().markers.map(({ id }) => id)).toContain('US-DC'));
  act(() => native().onPress({ lat: 43, lon: -107.5 }));
  fireEvent.press(await screen.findByText('Show on map'));
  await waitFor(() =>
    expect(native().opening).toMatchObject({ lat: expect.closeTo(43, 0), lon: expect.closeTo(-107.5, 0) }),
  );

  fireEvent.press(screen.getByText('Stats'));
  expect((await drawn('chart-line')).props.d).toMatch(/^M[\d.,L]+$/);

  screen.unmount();
  await app.close();
  expect(errors.reported).toEqual([]);
});
