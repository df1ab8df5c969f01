import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { NoticeList } from '../system/notice-list';
import { Section } from './section';

export function NotificationsSection({ phone }: { phone: Phone }): ReactNode {
  const { permission, shown, scheduled, sent } = useSnapshot(phone.notifications.state);
  const wallClock = new Intl.DateTimeFormat(phone.system.locale(), {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return (
    <Section title="Notifications" hint={`${sent.length} sent so far. Click one to open it.`}>
      {shown.length > 0 ? (
        <NoticeList phone={phone} notices={shown} className="notices" />
      ) : (
        <p className="notices muted">
          {permission === 'granted'
            ? 'Nothing is waiting. Go somewhere new to set a record.'
            : 'The app has not been allowed to send notifications.'}
        </p>
      )}
      {scheduled.map(({ notice, at }) => (
        <p key={notice.id} className="muted">
          Scheduled for {wallClock.format(Date.UTC(at.year, at.month - 1, at.day, at.hour))}: {notice.title}
        </p>
      ))}
    </Section>
  );
}
