import type { Tokens } from '@milestones/protocol/api/auth';
import type { EndpointName, Input } from '@milestones/protocol/api/endpoints';
import { isProblem, unauthorized } from '@milestones/protocol/api/problem';
import type { Keychain } from '../ports/keychain';
import type { Account } from '../sync/sync';
import { isSameAccount } from './account-input';
import type { Answer, Request } from './request';

/** Tokens are kept with their server's address, and go nowhere else. */
interface Credentials extends Account, Tokens {
  deviceId: string;
}

export interface Session {
  isOpen(): boolean;
  begin(account: Account, tokens: Tokens): Promise<void>;
  /** Forgets the tokens. Gives a function that tells the server, and does not mind if that fails. */
  end(): Promise<() => Promise<void>>;
  /** Refreshes the tokens once if they are refused. If that is refused too, the session is over. */
  call<N extends EndpointName>(name: N, input: Input<N>, signal?: AbortSignal): Promise<Answer<N>>;
}

const KEY = 'session.v1';

/** @param account The one that the database says is signed in. */
export async function openSession(
  { keychain, request, deviceId }: { keychain: Keychain; request: Request; deviceId: string },
  account: Account | null,
): Promise<Session> {
  let held = JSON.parse((await keychain.get(KEY)) ?? 'null') as Credentials | null;
  let refreshing: Promise<void> | null = null;

  async function keep(credentials: Credentials | null): Promise<void> {
    await (credentials ? keychain.set(KEY, JSON.stringify(credentials)) : keychain.remove(KEY));
    held = credentials;
  }

  function current(): Credentials {
    if (!held) throw unauthorized();
    return held;
  }

  async function refresh(stale: Credentials, signal?: AbortSignal): Promise<void> {
    const { serverUrl, refreshToken } = stale;
    try {
      const tokens = await request({ serverUrl, signal }, 'refresh', { body: { refreshToken } });
      if (held === stale) await keep({ ...stale, ...tokens });
    } catch (error) {
      if (held === stale && isProblem(error, 'unauthorized')) await keep(null);
      throw error;
    } finally {
      refreshing = null;
    }
  }

  // On iOS the keychain outlives the app, so these may be the tokens of an earlier install.
  if (held && !(held.deviceId === deviceId && isSameAccount(held, account))) await keep(null);

  return {
    isOpen: () => held !== null,
    begin: (account, tokens) => keep({ ...account, ...tokens, deviceId }),
    async end() {
      const ended = held;
      await keep(null);
      return async () => {
        if (!ended) return;
        const { serverUrl, refreshToken } = ended;
        await request({ serverUrl }, 'signOut', { body: { refreshToken } }).catch(() => undefined);
      };
    },
    async call(name, input, signal) {
      const used = current();
      try {
        return await request({ ...used, signal }, name, input);
      } catch (error) {
        if (!isProblem(error, 'unauthorized')) throw error;
      }
      // Requests that were refused together share one refresh.
      if (held === used) await (refreshing ??= refresh(used, signal));
      return request({ ...current(), signal }, name, input);
    },
  };
}
