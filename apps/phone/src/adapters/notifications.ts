import type { Clock } from '@milestones/core/ports/clock';
import type { Notice, NotificationPermission, Notifications } from '@milestones/core/ports/notifications';
import { instantOf } from '@milestones/core/time/wall-time';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

/** Android lists these in the system's settings, where each can be silenced. */
const CHANNELS = { milestones: 'New records and regions', summaries: 'Summaries' };

async function openChannel(id: keyof typeof CHANNELS): Promise<string> {
  await Expo.setNotificationChannelAsync(id, { name: CHANNELS[id], importance: Expo.AndroidImportance.HIGH });
  return id;
}

async function permission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Expo.getPermissionsAsync();
  if (granted) return 'granted';
  // The status is no guide: Android 13 reports "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function post(
  { id, title, body, link, sound }: Notice,
  trigger: Expo.NotificationTriggerInput,
): Promise<void> {
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound, data: { link } },
    trigger,
  });
}

export function createNotifications(clock: Clock): Notifications {
  // With no handler, a notice that arrives while the app is open is dropped.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permission,
    async request() {
      // Android asks only on behalf of an app that has a channel.
      if (Platform.OS === 'android') await openChannel('milestones');
      await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
    },
    async show(notice) {
      if ((await permission()) !== 'granted') return;
      // Android would keep the alarm of a scheduled notice with the same id.
      await Expo.cancelScheduledNotificationAsync(notice.id);
      await post(notice, Platform.OS === 'ios' ? null : { channelId: await openChannel('milestones') });
    },
    async schedule(notice, at) {
      const { CALENDAR, DATE } = Expo.SchedulableTriggerInputTypes;
      // With no zone, iOS follows the device's. Android takes only an instant, which the core renews.
      if (Platform.OS === 'ios') return post(notice, { type: CALENDAR, ...at, minute: 0 });
      const date = instantOf(at, clock.timeZone());
      await post(notice, { type: DATE, date, channelId: await openChannel('summaries') });
    },
    pending: async () => (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async withdraw(id) {
      await Promise.all([Expo.cancelScheduledNotificationAsync(id), Expo.dismissNotificationAsync(id)]);
    },
    async withdrawAll() {
      await Promise.all([Expo.cancelAllScheduledNotificationsAsync(), Expo.dismissAllNotificationsAsync()]);
    },
  };
}
