import { API_LIMITS } from '@milestones/protocol/api/limits';
import { ProblemError } from '@milestones/protocol/api/problem';
import { createTransport } from 'nodemailer';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

// Under the app's 15 s, so that it hears why a request failed.
const TIMEOUT_MS = 10_000;

/** By nodemailer itself, or by the mail server with a 5xx reply. Its 4xx replies mean "not now". */
function refusesAddress(error: unknown): boolean {
  const { rejected = [], responseCode = 500 } = error as { rejected?: string[]; responseCode?: number };
  return rejected.length > 0 && responseCode >= 500;
}

export function createMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: `${code} is your Milestones sign-in code`,
          text: [
            `Your sign-in code is ${code}`,
            `Enter it in the app within ${API_LIMITS.codeMinutes} minutes. It works once.`,
            'If you did not ask for it, you can ignore this message.',
          ].join('\n\n'),
        });
      } catch (cause) {
        throw new ProblemError(
          refusesAddress(cause)
            ? { code: 'invalid_request', message: 'Mail to that address was refused. Check its spelling.' }
            : { code: 'unavailable', message: 'The code could not be mailed. Try again later.' },
          { cause },
        );
      }
    },
  };
}
