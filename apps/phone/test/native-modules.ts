/**
 * Stands in for the Swift and Kotlin side of the libraries, with replies shaped as that source shapes them, so that
 * a test runs each library's real JavaScript. Import it before any of them.
 */
import { randomUUID } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { nativeSqlite } from './native-sqlite';

interface Request {
  identifier: string;
  content: object;
  trigger: { type: string } | null;
}

const permission = (status: string, more?: object): object => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
  ...more,
});

export const native = {
  permission,
  locationServices: true,
  foregroundPermission: permission('granted'),
  backgroundPermission: permission('granted'),
  notificationPermission: permission('granted'),
  position: new Promise<object>(() => undefined),
  locationTask: null as object | null,
  timeZone: 'America/Denver',
  keychain: new Map<string, { value: string; options: object }>(),
  shown: new Map<string, Request>(),
  scheduled: new Map<string, Request>(),
  channels: new Set<string>(),
  lastTap: null as object | null,
  lastUrl: null as string | null,
  /** When iOS would next reload a widget unasked. */
  timelineEnd: 0,
  placedWidgets: [] as { widgetName: string }[],
  /** By name: the props handed to iOS, or the views handed to Android. */
  widgets: new Map<string, object>(),
  /** What the user would see, and when a task ends, in order. */
  events: [] as string[],
};

const nothing = (): void => undefined;

function draw(name: string, content: object): void {
  native.widgets.set(name, content);
  native.events.push(`draw ${name}`);
}

const EXPO_MODULES = {
  ExpoSQLite: nativeSqlite,
  ExpoCrypto: { randomUUID },
  ExpoMediaLibrary: { getPermissionsAsync: () => permission('undetermined') },
  ExpoMediaLibraryNext: { Asset: class {}, Album: class {}, Query: class {} },
  ExponentConstants: {
    manifest: {
      version: '1.0.0',
      extra: { settings: { variant: 'production', serverUrl: 'https://sync.invalid' } },
    },
  },
  ExpoLinking: { getLinkingURL: () => native.lastUrl, clearInitialURL: () => (native.lastUrl = null) },
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ timeZone: native.timeZone }],
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: (key: string) => native.keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: (value: string, key: string, options: object) =>
      native.keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: (key: string) => native.keychain.delete(key),
  },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    notifyTaskFinishedAsync: () => native.events.push('finish'),
  },
  ExpoLocation: {
    hasServicesEnabledAsync: () => native.locationServices,
    getForegroundPermissionsAsync: () => native.foregroundPermission,
    getBackgroundPermissionsAsync: () => native.backgroundPermission,
    getCurrentPositionAsync: () => native.position,
    watchPositionImplAsync: nothing,
    removeWatchAsync: nothing,
    hasStartedLocationUpdatesAsync: () => native.locationTask !== null,
    startLocationUpdatesAsync: (name: string, options: object) => (native.locationTask = { name, options }),
    stopLocationUpdatesAsync() {
      if (!native.locationTask) throw new Error('Task not found for app ID.');
      native.locationTask = null;
    },
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: () => native.notificationPermission },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: (id: string) => native.channels.add(id) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => native.lastTap,
    clearLastNotificationResponse: () => (native.lastTap = null),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: (id: string) => native.shown.delete(id),
    dismissAllNotificationsAsync: () => native.shown.clear(),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync(identifier: string, content: object, trigger: Request['trigger']) {
      const atOnce = trigger === null || trigger.type === 'channel';
      (atOnce ? native.shown : native.scheduled).set(identifier, { identifier, content, trigger });
      native.events.push(`${atOnce ? 'show' : 'schedule'} ${identifier}`);
    },
    getAllScheduledNotificationsAsync: () => [...native.scheduled.values()],
    cancelScheduledNotificationAsync: (id: string) => native.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: () => native.scheduled.clear(),
  },
  ExpoWidgets: {
    widgetsDirectory: 'file:///mock/group/ExpoWidgets/',
    Widget: class {
      constructor(private readonly name: string) {}
      updateTimeline(entries: { timestamp: number; props: object }[]): void {
        native.timelineEnd = entries[entries.length - 1].timestamp;
        draw(this.name, entries[0].props);
      }
    },
  },
} satisfies Record<string, object>;

const OTHER_MODULES: Record<string, object> = {
  RNCDatePicker: { open: nothing },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  AndroidWidget: {
    getWidgetInfo: (name: string) => native.placedWidgets.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (views: object, name: string) => draw(name, views),
  },
  RNCNetInfo: {
    configure: nothing,
    addListener: nothing,
    removeListeners: nothing,
    // Where the system does not say whether the internet is reachable, the library would go and find out.
    getCurrentState: () => ({
      type: 'wifi',
      isConnected: true,
      ...(Platform.OS === 'android' && { isInternetReachable: true }),
    }),
  },
};

const modules = new Map(
  Object.entries(EXPO_MODULES).map(([name, members]) => [
    name,
    Object.assign(new globalThis.expo.EventEmitter<Record<string, (body: object) => void>>(), members, {
      __expo_module_name__: name,
    }),
  ]),
);

/** Sends an event from a native module. */
export const emit = (module: keyof typeof EXPO_MODULES, event: string, body: object): void =>
  modules.get(module)?.emit(event, body);

declare const jest: {
  requireMock(name: string): Record<string, (name: string) => unknown>;
  doMock(name: string, factory: () => object): void;
};

// The preset poses as Expo Go, and expo-sqlite would look for a development server.
jest.doMock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: () => ({ addMessageListener: nothing }),
}));

const core = jest.requireMock('expo-modules-core');
for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const findPresetModule = core[finder];
  core[finder] = (name) => (name === 'ExpoGo' ? null : (modules.get(name) ?? findPresetModule(name)));
}
for (const [name, value] of Object.entries(OTHER_MODULES))
  Object.defineProperty(NativeModules, name, { value });
