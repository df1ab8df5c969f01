import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Text } from '../components/text';
import { CrashBoundary } from './crash-boundary';

test('a render error is reported, and the screens come back on request', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  let fault = new TypeError('undefined is not a function');
  function Records() {
    if (fault) throw fault;
    return <Text>Northernmost</Text>;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <CrashBoundary onError={onError}>
        <Records />
      </CrashBoundary>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(onError.mock.calls).toEqual([[fault]]);

  fault = null;
  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Northernmost')).toBeVisible();
});
