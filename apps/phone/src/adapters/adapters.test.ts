// One file for the small adapters, since each file pays for React Native's start on both platforms.
import { emit, native } from '../../test/native-modules';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { openStatements } from '../../test/native-sqlite';
import { clock } from './clock';
import { installErrorReports } from './error-reports';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createStorage } from './storage';
import { createSystem } from './system';

const ios = Platform.OS === 'ios';
const NOTICE = { id: 'n', title: 'Title', body: 'Body', link: 'milestones://records', sound: false };

const fix = (coords) => ({
  timestamp: 1_800_000_000_000,
  coords: {
    latitude: 64.15,
    longitude: -21.94,
    accuracy: 65,
    altitude: 96,
    altitudeAccuracy: 10,
    speed: 3,
    ...coords,
  },
});

describe('location', () => {
  test('permission is read as the user set it', async () => {
    const read = (foreground, background, more) => {
      native.foregroundPermission = native.permission(foreground, more);
      native.backgroundPermission = native.permission(background);
      return location.permission();
    };
    const approximate = ios
      ? { ios: { scope: 'always', accuracy: 'reduced' } }
      : { android: { accuracy: 'coarse' } };

    expect(await read('undetermined', 'undetermined')).toMatchObject({ access: 'undetermined' });
    expect(await read('denied', 'denied')).toMatchObject({ access: 'denied' });
    expect(await read('granted', 'undetermined')).toEqual({ access: 'foreground', precise: true });
    expect(await read('granted', 'granted', approximate)).toEqual({ access: 'always', precise: false });
    native.locationServices = false;
    expect(await read('granted', 'granted')).toMatchObject({ access: 'denied' });
  });

  test('background updates ask for low power and no foreground service, and can be stopped twice', async () => {
    await location.startBackground();
    expect(native.locationTask.options).toEqual({
      accuracy: 3,
      distanceInterval: 500,
      timeInterval: 60_000,
      pausesUpdatesAutomatically: true,
      mayShowUserSettingsDialog: false,
    });
    await location.stopBackground();
    await location.stopBackground();
    expect(native.locationTask).toBeNull();
  });

  test('a foreground fix names its datum, and what the receiver lacks is left out', async () => {
    native.position = Promise.resolve(fix({}));
    expect((await location.current()).readings).toMatchObject([
      { altitudeM: 96, ellipsoidal: !ios, speedMps: 3 },
    ]);

    const listener = jest.fn();
    const stop = await location.watch(listener);
    const none = ios ? -1 : 0;
    const update = { watchId: 1, location: fix({ altitude: 0, altitudeAccuracy: none, speed: none }) };
    emit('ExpoLocation', 'Expo.locationChanged', update);
    stop();
    emit('ExpoLocation', 'Expo.locationChanged', update);
    expect(listener.mock.calls).toMatchObject([
      [{ readings: [{ altitudeM: null, verticalAccuracyM: null, speedMps: null }] }],
    ]);
  });

  test('a request that gets no answer gives up', async () => {
    jest.useFakeTimers();
    native.position = new Promise(() => {});
    const request = location.current();
    jest.advanceTimersByTime(30_000);
    jest.useRealTimers();
    await expect(request).rejects.toThrow('timed out');
  });
});

describe('notifications', () => {
  const notifications = createNotifications(clock);

  test('one is scheduled by the wall clock, and showing it now replaces that', async () => {
    await notifications.schedule(NOTICE, { year: 2027, month: 7, day: 1, hour: 9 });
    expect(native.scheduled.get('n')).toEqual({
      identifier: 'n',
      content: { title: 'Title', body: 'Body', sound: false, data: { link: NOTICE.link } },
      trigger: ios
        ? { type: 'calendar', year: 2027, month: 7, day: 1, hour: 9, minute: 0, repeats: false }
        : { type: 'date', timestamp: Date.parse('2027-07-01T09:00-06:00'), channelId: 'summaries' },
    });
    expect(await notifications.pending()).toEqual(['n']);

    await notifications.show(NOTICE);
    expect(await notifications.pending()).toEqual([]);
    expect([...native.channels]).toEqual(ios ? [] : ['summaries', 'milestones']);
    expect(native.shown.size).toBe(1);
    await notifications.withdraw('n');
    expect(native.shown.size).toBe(0);
  });

  test('nothing is shown before the user has agreed', async () => {
    native.notificationPermission = native.permission(ios ? 'undetermined' : 'denied', { canAskAgain: true });
    expect(await notifications.permission()).toBe('undetermined');
    await notifications.show(NOTICE);
    expect(native.shown.size).toBe(0);
    native.notificationPermission = native.permission('denied');
    expect(await notifications.permission()).toBe('denied');
  });
});

describe('system', () => {
  const system = createSystem();
  const tap = (link) => ({
    notification: {
      request: { content: ios ? { data: { link } } : { dataString: JSON.stringify({ link }) } },
    },
  });

  test('a start gives the link of its widget or its notification, once', async () => {
    native.lastUrl = 'milestones://regions';
    expect(await system.launchLink()).toBe('milestones://regions');
    expect(await system.launchLink()).toBeNull();

    // Android starts a closed activity with its old link again.
    native.lastUrl = 'milestones://regions';
    native.lastTap = tap('milestones://year/2026');
    expect(await system.launchLink()).toBe('milestones://year/2026');
    expect(await system.launchLink()).toBeNull();
  });

  test('a tap while the screens are loading waits for them, and later ones go straight there', async () => {
    const listener = jest.fn();
    native.lastUrl = 'milestones://records';
    system.onLink(listener);

    native.lastTap = tap('milestones://year/2026');
    emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', native.lastTap);
    native.lastUrl = 'milestones://regions';
    Linking.addEventListener.mock.lastCall[1]({ url: native.lastUrl });

    expect(listener.mock.calls.flat()).toEqual([
      'milestones://records',
      'milestones://year/2026',
      'milestones://regions',
    ]);
    expect(await system.launchLink()).toBeNull();
  });

  test('a system dialog over the app does not count as leaving it', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    system.onForegroundChange(listener);
    ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
      AppState.addEventListener.mock.lastCall[1],
    );
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

test('the network tells of a change of connection, and of nothing else', async () => {
  const network = createNetwork();
  const listener = jest.fn();
  network.onChange(listener);
  expect(await network.isConnected()).toBe(true);
  for (const type of ['cellular', 'none', 'none', 'wifi']) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected: type !== 'none' });
  }
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('storage', () => {
  const storage = createStorage({ borders: 1, shapes: 2, gazetteer: 3 });

  test('an atlas file is unpacked once, and an update replaces it and what a kill left behind', async () => {
    const bundle = (hash) => {
      const source = new File(ios ? Paths.bundle : Paths.cache, `ExponentAsset-${hash}.bin`);
      const downloadAsync = jest.fn(async () => (source.write(hash), { localUri: source.uri }));
      jest.spyOn(Asset, 'fromModule').mockReturnValue({ name: 'borders', type: 'bin', hash, downloadAsync });
      return { source, downloadAsync };
    };
    const old = bundle('a');
    await storage.readAsset('borders');
    expect([...(await storage.readAsset('borders'))]).toEqual([97]);
    expect(old.downloadAsync).toHaveBeenCalledTimes(1);
    expect(old.source.exists).toBe(ios);

    const folder = new Directory(Paths.cache, 'atlas');
    new File(folder, 'borders-b.bin.partial').write('half');
    bundle('b');
    expect([...(await storage.readAsset('borders'))]).toEqual([98]);
    expect(folder.list().map(({ name }) => name)).toEqual(['borders-b.bin']);
  });

  test('queries may overlap, a failure keeps its cause, and no statement is leaked', async () => {
    const db = await storage.openDatabase();
    await db.all('create table t (n integer primary key)', []);
    for (const n of [1, 2, 3]) expect(await db.all('insert into t values (?)', [n])).toEqual([]);
    await expect(db.all('insert into t values (?)', [3])).rejects.toThrow('UNIQUE constraint failed');

    const from = (n) => db.all('select n from t where n >= ?', [n]);
    await from(1);
    expect(await Promise.all([from(2), from(3), from(4)])).toEqual([[{ n: 2 }, { n: 3 }], [{ n: 3 }], []]);

    for (let n = 0; n < 100; n++) await db.all(`select ${n}`, []);
    expect(openStatements.size).toBe(64);
    await db.close();
    expect(openStatements.size).toBe(0);
  });
});

test('an uncaught error is sent before the app goes down, and a rejection is sent and logged without ids', async () => {
  const order = [];
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler((_, isFatal) => order.push(`crash ${isFatal}`));
  installErrorReports((error) => Promise.resolve().then(() => void order.push(`sent ${error.name}`)));

  ErrorUtils.reportFatalError(new TypeError('fatal'));
  await new Promise((resolve) => setTimeout(resolve));
  const [[{ onUnhandled }]] = HermesInternal.enablePromiseRejectionTracker.mock.calls;
  onUnhandled(1, new RangeError('no fix 00eef1a2-3400-8c65-8d40-00727d380000'));
  await Promise.resolve();

  expect(order).toEqual(['sent TypeError', 'crash true', 'sent RangeError']);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('no fix <id>'));
});
