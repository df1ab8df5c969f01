import type { DeviceSetup } from '@milestones/test/stand-ins/device';
import type { PhotoLibraryState } from '@milestones/test/stand-ins/photo-library';
import type { WidgetsState } from '@milestones/test/stand-ins/widgets';

/** What the phone remembers across a reload, beside the app's own database and files. */
export interface SavedState extends DeviceSetup {
  photoLibrary?: Partial<PhotoLibraryState>;
  widgets?: Partial<WidgetsState>;
  /** The app's database and files are to be erased at the next start, when nothing has them open. */
  uninstalled?: boolean;
}

const KEY = 'phone';

/** Keeps what belongs to the phone, and drops what it knew of the app. */
export const withoutApp = ({ clock, location, network, photoLibrary, system }: SavedState): SavedState => ({
  clock,
  location: { access: 'undetermined', position: location?.position ?? null },
  network: { ...network, requests: 0 },
  notifications: { permission: 'undetermined' },
  photoLibrary: { ...photoLibrary, access: 'undetermined', selection: [] },
  system,
});

const newPhone = (): SavedState =>
  withoutApp({
    clock: { stoppedAt: null, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    location: { position: { lat: 40, lon: -105, altitudeM: 1600 } },
    // On a Linux with no language set, Chromium reports "en-US@posix", which Intl refuses.
    system: { locale: navigator.language.split('@')[0] },
  });

export const loadState = (): SavedState =>
  (JSON.parse(localStorage.getItem(KEY) ?? 'null') as SavedState | null) ?? newPhone();

export const saveState = (state: SavedState): void => localStorage.setItem(KEY, JSON.stringify(state));
