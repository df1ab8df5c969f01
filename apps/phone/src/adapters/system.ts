import type { System } from '@milestones/core/ports/system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, type AppStateStatus } from 'react-native';

// iOS calls an app inactive while one of the system's dialogs lies over it.
const isShowing = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive';

/** The library keeps the last tap until it is cleared, and Android can mount the screens again in one process. */
function takeLink(response: Notifications.NotificationResponse | null): string | null {
  if (!response) return null;
  Notifications.clearLastNotificationResponse();
  const link = response.notification.request.content.data?.link;
  return typeof link === 'string' ? link : null;
}

export function createSystem(): System {
  const linkListeners = new Set<(link: string) => void>();
  // An app that a fix woke has no screens yet when a tap brings it forward, so the link waits for them.
  let waitingLink: string | null = null;
  let holds = 0;

  function open(link: string | null): void {
    if (link === null) return;
    if (linkListeners.size === 0) waitingLink = link;
    linkListeners.forEach((listener) => listener(link));
  }

  Linking.addEventListener('url', ({ url }) => open(url));
  Notifications.addNotificationResponseReceivedListener((response) => open(takeLink(response)));

  return {
    locale: () => getLocales()[0].languageTag,
    isForeground: () => isShowing(AppState.currentState),
    onForegroundChange(listener) {
      let showing = isShowing(AppState.currentState);
      const changes = AppState.addEventListener('change', (state) => {
        if (isShowing(state) === showing) return;
        showing = !showing;
        listener(showing);
      });
      return () => changes.remove();
    },
    async launchLink() {
      const initial = await Linking.getInitialURL();
      const link = waitingLink ?? takeLink(Notifications.getLastNotificationResponse()) ?? initial;
      waitingLink = null;
      return link;
    },
    onLink(listener) {
      linkListeners.add(listener);
      return () => void linkListeners.delete(listener);
    },
    openSettings: () => Linking.openSettings(),
    keepAwake() {
      const tag = `work-${++holds}`;
      // Both calls reject on Android once the activity is gone, and then there is no screen to keep on.
      const held = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    },
  };
}
