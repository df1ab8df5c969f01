import '../../test/native-modules';
import { links } from '@milestones/core/links';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { Root } from '@milestones/ui/root';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { platform } from '../screens/platform';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({}));
// The screens' cache sets timers of minutes, which would keep the test's process alive.
jest.useFakeTimers({ advanceTimers: true });

const press = async (name) =>
  fireEventAsync.press((await screen.findAllByRole(/button|radio/, { name }, { timeout: 30_000 }))[0]);

test('a day picked from the system’s calendar fills the field, in a sheet that stays open', async () => {
  const { app, system } = await openTestApp();
  await app.settings.update({ onboarded: true });
  system.state.launchLink = links.history('2020-03');
  await renderAsync(<Root open={async () => app} platform={platform} />);
  await press('Time frame: March 2020');
  await press('Custom range');

  const [opened, timestamp] = [Date.UTC(2020, 2, 1, 12), Date.UTC(2019, 11, 31, 12)];
  const open = jest.spyOn(NativeModules.RNCDatePicker, 'open');
  open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await press('Pick from a calendar');
  if (Platform.OS === 'ios') {
    const calendar = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
    expect(calendar.props).toMatchObject({ date: opened, timeZoneName: 'UTC' });
    await fireEventAsync(calendar, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    await press('Done');
  } else {
    expect(open.mock.calls).toMatchObject([[{ value: opened, timeZoneName: 'UTC' }]]);
  }

  expect(await screen.findByLabelText('From')).toHaveDisplayValue('Dec 31, 2019');
  await screen.unmountAsync();
  await app.close();
});
