import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listen } from './listen';
import type { Mail } from './mail';

/** A real SMTP server on loopback that keeps what it is sent. */
export interface Inbox {
  smtpUrl: string;
  /** Serves `messages` as JSON. */
  url: string;
  /** Newest first. */
  messages: Mail[];
  /** The newest code sent to an address. */
  codeFor(email: string): string;
  /** Down, it turns every connection away. */
  setDown(down: boolean): void;
  close(): Promise<void>;
}

export async function startInbox({ port = 0, allowedOrigins = [] as string[] } = {}): Promise<Inbox> {
  const messages: Mail[] = [];
  let isDown = false;

  async function receive(raw: string, to: string): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(raw);
    messages.unshift({ id: messages.length, to, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? null });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) => done(isDown ? new Error('Closed for now') : null),
    onData(stream, { envelope }, done) {
      text(stream)
        .then((raw) => receive(raw, envelope.rcptTo.map(({ address }) => address).join(', ')))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up halfway hears of it itself.
  smtp.on('error', () => undefined);

  const web = createServer(({ headers: { origin } }, response) => {
    if (origin && allowedOrigins.includes(origin)) response.setHeader('Access-Control-Allow-Origin', origin);
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
    response.end(JSON.stringify(messages));
  });

  return {
    url: `http://127.0.0.1:${await listen(web, port)}`,
    smtpUrl: `smtp://127.0.0.1:${await listen(smtp.server)}`,
    messages,
    codeFor(email) {
      const code = messages.find(({ to }) => to === email)?.code;
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code;
    },
    setDown: (down) => void (isDown = down),
    async close() {
      const closed = once(web.close(), 'close');
      web.closeAllConnections();
      await Promise.all([closed, new Promise<void>((done) => smtp.close(done))]);
    },
  };
}
