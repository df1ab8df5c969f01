import { onFirstUse } from '@milestones/atlas/on-first-use';
import { createApp, type App } from '@milestones/core/app';
import { openServices } from '@milestones/core/services';
import { createWake } from '@milestones/core/wake';
import type { Addresses } from '@milestones/test/stand-ins/addresses';
import { download } from '@milestones/test/stand-ins/browser-download';
import { createBrowserFiles } from '@milestones/test/stand-ins/browser-files';
import { createBrowserShelf } from '@milestones/test/stand-ins/browser-shelf';
import { createDevice, type Device } from '@milestones/test/stand-ins/device';
import { createRandomness } from '@milestones/test/stand-ins/randomness';
import { createSharing } from '@milestones/test/stand-ins/sharing';
import { createThumbnails } from '@milestones/test/stand-ins/thumbnails';
import { createWidgets, type WidgetsStandIn } from '@milestones/test/stand-ins/widgets';
import { proxy, subscribe } from 'valtio';
import { createBrowserPhotoLibrary, type BrowserPhotoLibrary } from '../photos/browser-photo-library';
import { createBrowserStorage, eraseStorage } from './browser-storage';
import { createPlayer, type Player } from './player';
import { ask } from './prompts';
import { loadState, saveState, withoutApp, type SavedState } from './saved-state';

/** A simulated phone with the app on it. */
export interface Phone extends Device {
  addresses: Addresses;
  photoLibrary: BrowserPhotoLibrary;
  player: Player;
  widgets: WidgetsStandIn;
  /** Every call gives the same app. */
  open: () => Promise<App>;
  /** Each of these three reloads the page. */
  restart: () => void;
  reinstall: () => void;
  setLocale: (locale: string) => void;
}

const THUMBNAILS = 'thumbnails';

function connectPrompts({ location, notifications }: Device): void {
  location.ask = (access) =>
    access === 'foreground'
      ? ask('Allow Milestones to use your location?', { 'While using the app': true, 'Don’t allow': false })
      : ask('Allow Milestones to use your location when it is not open?', {
          'Change to Always': true,
          'Keep While Using': false,
        });
  notifications.ask = () =>
    ask('Allow Milestones to send you notifications?', { Allow: true, 'Don’t allow': false });
}

export async function createPhone(addresses: Addresses): Promise<Phone> {
  const saved = loadState();
  if (saved.uninstalled) await Promise.all([eraseStorage(), caches.delete(THUMBNAILS)]);

  const ports = {
    ...createDevice(saved),
    files: createBrowserFiles(),
    photoLibrary: createBrowserPhotoLibrary(createBrowserShelf('photos'), saved.photoLibrary ?? {}),
    randomness: createRandomness(Math.random() * 2 ** 32),
    sharing: createSharing(download),
    storage: createBrowserStorage(),
    thumbnails: createThumbnails(createBrowserShelf(THUMBNAILS)),
    widgets: createWidgets(saved.widgets),
  };
  ports.errors.onReport(console.error);
  connectPrompts(ports);

  const open = onFirstUse(async () =>
    createApp(await openServices(ports, { serverUrl: addresses.serverUrl, allowHttp: true }), ports),
  );
  ports.location.backgroundTask = createWake(open, ports);

  const state = proxy<SavedState>({
    clock: ports.clock.state,
    keychain: ports.keychain.state,
    location: ports.location.state,
    network: ports.network.state,
    notifications: ports.notifications.state,
    photoLibrary: ports.photoLibrary.state,
    system: saved.system,
    widgets: ports.widgets.state,
  });
  saveState(state);
  const stopSaving = subscribe(state, () => saveState(state));

  function restartWith(next: SavedState): void {
    stopSaving();
    saveState(next);
    location.reload();
  }

  return {
    ...ports,
    addresses,
    player: createPlayer(ports),
    open,
    restart: () => location.reload(),
    reinstall: () => restartWith({ ...withoutApp(state), uninstalled: true }),
    setLocale: (locale) => restartWith({ ...state, system: { locale } }),
  };
}
