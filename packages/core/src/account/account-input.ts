import { codeSchema, emailSchema } from '@milestones/protocol/api/auth';
import { API_LIMITS } from '@milestones/protocol/api/limits';
import { InputError } from '../input-error';
import type { Account } from '../sync/sync';

export const isSameAccount = (one: Account, other: Account | null): boolean =>
  one.email === other?.email && one.serverUrl === other.serverUrl;

/** Keyboards and pasting add spaces, invisible marks and full-width characters. */
const tidy = (text: string): string => text.normalize('NFKC').replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');

export function parseEmail(text: string): string {
  const email = emailSchema.safeParse(tidy(text)).data;
  if (!email) throw new InputError('Enter an e-mail address, like you@example.com.', 'email');
  return email;
}

export function parseCode(text: string): string {
  const code = codeSchema.safeParse(tidy(text).replace(/\D/g, '')).data;
  if (!code) throw new InputError(`Enter the ${API_LIMITS.codeDigits} digits from the message.`, 'code');
  return code;
}

function toUrl(address: string): URL | null {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return null;
  }
}

/** Gives one spelling for each server, with no slash at its end. */
export function parseServerUrl(text: string, allowHttp: boolean): string {
  const url = toUrl(tidy(text));
  if (!url?.host || !/^https?:$/.test(url.protocol) || url.username || url.password || url.search) {
    throw new InputError('Enter the server’s address, like https://sync.example.com.', 'serverUrl');
  }
  if (url.protocol === 'http:' && !allowHttp) {
    throw new InputError('The address must begin with https://, to keep your history private.', 'serverUrl');
  }
  return url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '');
}
