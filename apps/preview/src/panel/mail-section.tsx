import type { Mail } from '@milestones/test/servers/mail';
import { useEffect, useState, type ReactNode } from 'react';
import { Section } from './section';

const CHECK_EVERY_MS = 1000;
const SHOWN = 3;

/** Null while the inbox does not answer. */
function useMail(inboxUrl: string | null): Mail[] | null {
  const [mail, setMail] = useState<Mail[] | null>([]);
  useEffect(() => {
    if (!inboxUrl) return;
    const check = (): void =>
      void fetch(inboxUrl)
        .then((response) => response.json() as Promise<Mail[]>)
        .then(setMail, () => setMail(null));
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [inboxUrl]);
  return inboxUrl ? mail : null;
}

export function MailSection({ inboxUrl }: { inboxUrl: string | null }): ReactNode {
  const mail = useMail(inboxUrl);
  return (
    <Section
      title="Mail"
      hint="Sign in with any address. Its code arrives here, and nothing leaves this computer."
    >
      {!mail && <p className="muted">The sync server is not running. The terminal says why.</p>}
      {mail?.length === 0 && <p className="muted">No mail yet.</p>}
      {mail && mail.length > 0 && (
        <ul className="list">
          {mail.slice(0, SHOWN).map(({ id, to, subject }) => (
            <li key={id}>
              <div>
                <strong>{subject}</strong>
                <p className="muted">To {to}</p>
              </div>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}
