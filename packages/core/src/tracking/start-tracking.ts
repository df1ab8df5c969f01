import type { JournalPorts } from '../journal';
import type { Ledger } from '../ledger/ledger';
import { oneAtATime } from '../one-at-a-time';
import type { Delivery, LocationPermission } from '../ports/location';
import type { Settings } from '../settings/settings';
import type { Deliveries } from './deliveries';
import type { Tracking, TrackingStatus } from './tracking';

const MODES: Record<LocationPermission['access'], TrackingStatus['mode']> = {
  undetermined: 'off',
  denied: 'off',
  foreground: 'foreground',
  always: 'background',
};

/** Keeps location updates in step with the permission, the setting and whether the app is open. */
export function startTracking(
  { ledger, settings, deliveries }: { ledger: Ledger; settings: Settings; deliveries: Deliveries },
  { errors, location, system }: JournalPorts,
): Tracking & { stop(): Promise<void> } {
  const report = (error: unknown): void => errors.report(error);
  let stopWatching: (() => void) | null = null;
  let wanted: boolean | null = null;
  /** Whether this visit to the app has asked for its one accurate fix. */
  let located = false;
  let stopped = false;

  function take(delivery: Delivery): void {
    if (!stopped) deliveries.deliver(delivery).catch(report);
  }

  async function isWanted(): Promise<boolean> {
    const { trackingEnabled, onboarded } = await settings.get();
    return trackingEnabled && onboarded;
  }

  async function status(): Promise<TrackingStatus> {
    const permission = await location.permission();
    const mode = (await isWanted()) ? MODES[permission.access] : 'off';
    return { ...permission, mode, unsaved: deliveries.hasUnsaved() };
  }

  const refresh = oneAtATime(async (): Promise<void> => {
    stopWatching?.();
    stopWatching = null;
    if (stopped) return;
    wanted = await isWanted();
    const { access, mode, unsaved } = await status();
    const open = system.isForeground() && mode !== 'off';
    // Banners follow the permission, which may have been changed in the system's settings.
    ledger.announce();
    if (unsaved) take({ readings: [] });

    // Not waited for, and no fault if it fails: indoors there may be no position to be had.
    if (open && !located) location.current().then(take, () => undefined);
    located = open;
    // Location switched off for the whole phone reads as denied. The task stays, and resumes by itself.
    if (!wanted || access === 'foreground') await location.stopBackground();
    else if (open) await location.startBackground();
    if (open && mode === 'foreground') stopWatching = await location.watch(take);
  });

  const unsubscribes = [
    system.onForegroundChange((foreground) => {
      if (!foreground) located = false;
      refresh().catch(report);
    }),
    ledger.subscribe(async () => {
      if (wanted !== (await isWanted())) await refresh();
    }),
  ];
  refresh().catch(report);

  return {
    deliver: (delivery) => deliveries.deliver(delivery),
    status,
    refresh,
    async stop() {
      stopped = true;
      for (const unsubscribe of unsubscribes) unsubscribe();
      await refresh();
      // Deliveries run in turn, so this waits for any that is under way.
      await deliveries.deliver({ readings: [] }).catch(report);
    },
  };
}
