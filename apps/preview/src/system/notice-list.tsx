import type { ShownNotice } from '@milestones/test/stand-ins/notifications';
import type { ReactNode } from 'react';
import type { Phone } from '../phone/phone';
import { TIME, useClock } from './use-clock';

interface Props {
  phone: Phone;
  /** Oldest first. */
  notices: readonly ShownNotice[];
  className?: string;
}

export function NoticeList({ phone, notices, className = '' }: Props): ReactNode {
  const { format } = useClock(phone);
  return (
    <ul className={`list ${className}`}>
      {[...notices].reverse().map(({ id, title, body, sound, shownAt }) => (
        <li key={id}>
          <button className="item notice" onClick={() => phone.notifications.tap(id)}>
            <strong>{title}</strong>
            <small className="muted">
              {!sound && 'silent · '}
              {format(shownAt, TIME)}
            </small>
            <span>{body}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}
