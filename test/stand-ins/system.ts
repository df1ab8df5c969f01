import type { System } from '@milestones/core/ports/system';
import { proxy } from 'valtio/vanilla';
import { createListeners } from './listeners';

export interface SystemState {
  locale: string;
  foreground: boolean;
  launchLink: string | null;
  /** The app's page in the system's settings is in front, until the user returns to the app. */
  inSettings: boolean;
  /** How many callers keep the screen on. */
  keptAwake: number;
}

export interface SystemStandIn extends System {
  readonly state: SystemState;
  setForeground(foreground: boolean): void;
  /** Brings the app to the front with a link, as a tap on a notification or a widget does. */
  openLink(link: string): void;
}

export function createSystem(initial: Partial<SystemState> = {}): SystemStandIn {
  const state = proxy<SystemState>({
    locale: 'en-US',
    foreground: true,
    launchLink: null,
    inSettings: false,
    keptAwake: 0,
    ...initial,
  });
  const foregroundChanges = createListeners<boolean>();
  const links = createListeners<string>();

  function setForeground(foreground: boolean): void {
    state.inSettings = false;
    if (state.foreground === foreground) return;
    state.foreground = foreground;
    foregroundChanges.emit(foreground);
  }

  return {
    state,
    locale: () => state.locale,
    isForeground: () => state.foreground,
    onForegroundChange: foregroundChanges.add,
    launchLink: async () => state.launchLink,
    onLink: links.add,
    async openSettings() {
      setForeground(false);
      state.inSettings = true;
    },
    keepAwake() {
      let held = true;
      state.keptAwake += 1;
      return () => {
        if (held) state.keptAwake -= 1;
        held = false;
      };
    },
    setForeground,
    openLink(link) {
      setForeground(true);
      links.emit(link);
    },
  };
}
