import { useEffect, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { NoticeList } from './notice-list';

const SHOWN_FOR_MS = 4000;
const MOST_AT_ONCE = 2;

/** New notifications drop in over the open app, and leave by themselves. */
export function NoticeBanner({ phone }: { phone: Phone }): ReactNode {
  const { sent, shown } = useSnapshot(phone.notifications.state);
  const [seen, setSeen] = useState(sent.length);
  useEffect(() => {
    const timeout = setTimeout(() => setSeen(sent.length), SHOWN_FOR_MS);
    return () => clearTimeout(timeout);
  }, [sent.length]);

  const fresh = shown.filter(({ id }) => sent.slice(seen).some((notice) => notice.id === id));
  return (
    fresh.length > 0 && <NoticeList phone={phone} notices={fresh.slice(-MOST_AT_ONCE)} className="banner" />
  );
}
