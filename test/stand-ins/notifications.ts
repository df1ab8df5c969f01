import type {
  Notice,
  NotificationPermission,
  Notifications,
  WallTime,
} from '@milestones/core/ports/notifications';
import { instantOf } from '@milestones/core/time/wall-time';
import { proxy } from 'valtio/vanilla';
import type { ClockStandIn } from './clock';
import type { SystemStandIn } from './system';

export interface ShownNotice extends Notice {
  shownAt: number;
}

export interface NotificationsState {
  permission: NotificationPermission;
  /** What the notification centre holds now, oldest first. */
  shown: ShownNotice[];
  scheduled: { notice: Notice; at: WallTime }[];
  /** Everything that was ever shown, oldest first, also if it was since replaced, tapped or withdrawn. */
  sent: ShownNotice[];
}

export interface NotificationsStandIn extends Notifications {
  readonly state: NotificationsState;
  /** The user's answer to the permission request. Replace it to refuse. */
  ask: () => Promise<boolean>;
  /** Takes a shown notice away and opens its link. */
  tap(id: string): void;
}

/** By default permission is granted. */
export function createNotifications(
  { clock, system }: { clock: ClockStandIn; system: SystemStandIn },
  initial: Partial<NotificationsState> = {},
): NotificationsStandIn {
  const state = proxy<NotificationsState>({
    permission: 'granted',
    shown: [],
    scheduled: [],
    sent: [],
    ...initial,
  });
  let cancelAlarm: (() => void) | undefined;

  function remove(id: string): void {
    state.shown = state.shown.filter((notice) => notice.id !== id);
    state.scheduled = state.scheduled.filter(({ notice }) => notice.id !== id);
  }

  function show(notice: Notice): void {
    remove(notice.id);
    if (state.permission !== 'granted') return;
    const shown = { ...notice, shownAt: clock.now() };
    state.shown.push(shown);
    state.sent.push(shown);
  }

  function showDue(): void {
    cancelAlarm?.();
    const delayOf = (at: WallTime): number => instantOf(at, clock.timeZone()) - clock.now();
    state.scheduled.filter(({ at }) => delayOf(at) <= 0).forEach(({ notice }) => show(notice));
    if (state.scheduled.length === 0) return;
    cancelAlarm = clock.after(Math.min(...state.scheduled.map(({ at }) => delayOf(at))), showDue);
  }

  clock.onAdjust(showDue);
  showDue();

  const notifications: NotificationsStandIn = {
    state,
    ask: async () => true,
    permission: async () => state.permission,
    async request() {
      if (state.permission !== 'undetermined') return;
      state.permission = (await notifications.ask()) ? 'granted' : 'denied';
    },
    show: async (notice) => show(notice),
    async schedule(notice, at) {
      remove(notice.id);
      state.scheduled.push({ notice: { ...notice }, at: { ...at } });
      showDue();
    },
    pending: async () => state.scheduled.map(({ notice }) => notice.id),
    withdraw: async (id) => remove(id),
    async withdrawAll() {
      state.shown = [];
      state.scheduled = [];
    },
    tap(id) {
      const notice = state.shown.find((shown) => shown.id === id);
      if (!notice) throw new Error(`No notification "${id}" is showing.`);
      remove(id);
      system.openLink(notice.link);
    },
  };
  return notifications;
}
