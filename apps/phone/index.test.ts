import { emit, native } from './test/native-modules';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { createElement } from 'react';
import { AppRegistry, AppState, Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({}));

const request = jest.fn();
const logError = jest.spyOn(console, 'error');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function wake(body) {
  native.events = [];
  const executionInfo = { taskName: 'milestones-location', eventId: '1', appState: 'background' };
  emit('ExpoTaskManager', 'TaskManager.executeTask', { data: null, error: null, executionInfo, ...body });
  return waitFor(() => expect(native.events).toContain('finish'), { timeout: 30_000 });
}

const fixAt = (latitude, longitude, hoursAgo) => ({
  timestamp: Date.now() - hoursAgo * 3_600_000,
  coords: { latitude, longitude, accuracy: 65, altitude: 96, altitudeAccuracy: 10, speed: -1, heading: -1 },
});

beforeAll(() => {
  AppState.currentState = 'background';
  globalThis.fetch = request;
  new Directory('file:///mock/group/ExpoWidgets/').create({ intermediates: true });
  native.placedWidgets = [{ widgetName: 'RecordsWidget', widgetId: 7, width: 330, height: 170 }];
  jest.spyOn(Asset, 'fromModule').mockImplementation(({ testUri }) => {
    const file = new File(Paths.bundle, basename(testUri));
    file.write(readFileSync(require.resolve(`@milestones/atlas/dist/${file.name}`)));
    const [name, type] = file.name.split('.');
    return { name, type, hash: 'a', downloadAsync: async () => ({ localUri: file.uri }) };
  });
  jest.requireActual('./index');
});

afterEach(() => expect(logError).not.toHaveBeenCalled());

test('fixes that wake the app, with no screen mounted, reach the notifications and the widgets', async () => {
  await wake({ data: { locations: [fixAt(64.146, -21.94, 6)] } });
  expect(native.shown.size).toBe(0);
  // 96 m above the ellipsoid, where the sea lies 66 m above it.
  expect(JSON.stringify(native.widgets.get('RecordsWidget'))).toMatch(/"text":"(29|30) m"|"text":"9\d ft"/);

  await wake({ data: { locations: [fixAt(65.683, -18.09, 0), fixAt(64.146, -21.94, 6)] } });

  expect(native.shown.get('records').content).toMatchObject({
    body: expect.stringMatching(/Northernmost: 65\.68° N.*Akureyri/s),
    data: { link: expect.stringMatching(/^milestones:\/\/record\//) },
  });
  expect(JSON.stringify(native.widgets.get('RecordsWidget'))).toContain('65.68° N');
  const redraws =
    Platform.OS === 'ios' ? ['draw RecordWidget', 'draw RecordsWidget'] : ['draw RecordsWidget'];
  expect(native.events).toEqual(['show records', ...redraws, 'finish']);
});

test('a wake that brings only an error ends quietly', async () => {
  await wake({
    error: { code: 0, message: 'The operation couldn’t be completed. (kCLErrorDomain error 0.)' },
  });
  expect(native.events).toEqual(['finish']);
});

test('the screens load only when the app comes forward', async () => {
  // The screens' cache sets timers of minutes, which would keep the test's process alive.
  jest.useFakeTimers({ advanceTimers: true });
  const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  await renderAsync(createElement(provideRoot()));
  expect(screen.toJSON()).toBeNull();

  AppState.currentState = 'active';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Get started', {}, { timeout: 150_000 })).toBeOnTheScreen();
});

test('the device’s id can be read while the phone is locked', () => {
  expect([...native.keychain.values()]).toMatchObject([{ options: { keychainAccessible: 1 } }]);
});

test('signed out and with no Rollbar token, the app has made no request', () => {
  expect(request).not.toHaveBeenCalled();
});
