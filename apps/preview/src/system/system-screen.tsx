import { useEffect, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { findElement } from '../find-element';
import { PermissionsSection } from '../panel/permissions-section';
import type { Phone } from '../phone/phone';
import { NoticeList } from './notice-list';
import { TIME, useClock } from './use-clock';

/** What covers the app while it is in the background: the lock screen, or the app's page in Settings. */
export function SystemScreen({ phone }: { phone: Phone }): ReactNode {
  const { inSettings } = useSnapshot(phone.system.state);
  const { shown } = useSnapshot(phone.notifications.state);
  const { now, format } = useClock(phone);
  useEffect(() => {
    const app = findElement('#root');
    app.inert = true;
    return () => void (app.inert = false);
  }, []);

  return (
    <section
      aria-label={inSettings ? 'System settings' : 'Lock screen'}
      className={inSettings ? 'system-screen' : 'system-screen lock-screen'}
    >
      {inSettings ? (
        <>
          <h2>System settings</h2>
          <PermissionsSection phone={phone} />
        </>
      ) : (
        <>
          <header>
            {format(now, { weekday: 'long', month: 'long', day: 'numeric' })}
            <strong>{format(now, TIME)}</strong>
          </header>
          <NoticeList phone={phone} notices={shown} />
        </>
      )}
      <button className="primary" onClick={() => phone.system.setForeground(true)}>
        Return to Milestones
      </button>
    </section>
  );
}
