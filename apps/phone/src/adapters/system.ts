import type { System } from '@milestones/core/ports/system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, type AppStateStatus } from 'react-native';

// iOS calls an app inactive while one of the system's dialogs lies over it.
const isShowing = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive';

/**
 * Both libraries keep their last link until it is cleared, so one that comes before the screens waits there.
 * React Native's `getInitialURL` knows only the link that the process or activity was first started with.
 */
function takeLink(): string | null {
  const tapped = Notifications.getLastNotificationResponse()?.notification.request.content.data?.link;
  const opened = getLinkingURL();
  Notifications.clearLastNotificationResponse();
  clearInitialURL();
  return typeof tapped === 'string' ? tapped : opened;
}

export function createSystem(): System {
  let holds = 0;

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
    launchLink: async () => takeLink(),
    onLink(listener) {
      function forward(): void {
        const link = takeLink();
        if (link) listener(link);
      }
      const sources = [
        Linking.addEventListener('url', forward),
        Notifications.addNotificationResponseReceivedListener(forward),
      ];
      forward();
      return () => sources.forEach((source) => source.remove());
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
