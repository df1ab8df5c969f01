import { isProblem } from '@milestones/protocol/api/problem';
import { isSameAccount, parseCode, parseEmail, parseServerUrl } from '../account/account-input';
import { linkAccount } from '../account/link-account';
import { createRequest } from '../account/request';
import { openSession } from '../account/session';
import { sessionBackend } from '../account/session-backend';
import { InputError } from '../input-error';
import type { Journal } from '../journal';
import { clearSupersededWrites } from '../ledger/superseded-writes';
import { startEngine, type SyncPorts } from './engine';
import { explainFailure } from './failure';
import { readLink, UNLINKED, updateLink, type Link } from './link';
import type { Account, Sync } from './sync';
import { wipeDevice, wipeEverywhere } from './wipe';

export interface SyncOptions {
  /** Offered at sign-in. Without one, the user has to name their own. */
  serverUrl: string | null;
  /** Lets the address be plain HTTP, which a release must not. */
  allowHttp: boolean;
}

const NOT_WIPED =
  'Nothing was deleted from this device, and the cloud copy may still be there. ' +
  'Try again, or sign out first to delete only what is on this device.';

export async function createSync(journal: Journal, ports: SyncPorts, options: SyncOptions): Promise<Sync> {
  const { ledger } = journal;
  const { clock, keychain } = journal.ports;
  const request = createRequest({ network: ports.network, clock });

  const opened = await readLink(ledger.db);
  let serverUrl = opened.account?.serverUrl ?? options.serverUrl;
  const session = await openSession(
    { keychain, request, deviceId: ledger.deviceId },
    opened.signedIn ? opened.account : null,
  );
  const { interrupt, reload, ...engine } = await startEngine(journal, ports, (signal) =>
    session.isOpen() ? sessionBackend(session, signal) : null,
  );

  /** Turns the server's refusal or silence into words for the user. */
  async function asking<T>(work: Promise<T>, consequence = ''): Promise<T> {
    try {
      return await work;
    } catch (error) {
      const reason = await explainFailure(error, ports.network);
      if (reason === null) throw error;
      await reload();
      throw new InputError(
        `${reason} ${consequence}`.trim(),
        isProblem(error, 'wrong_code') ? 'code' : 'server',
      );
    }
  }

  async function accountLeftFor(account: Account): Promise<Account | null> {
    const linked = (await readLink(ledger.db)).account;
    return isSameAccount(account, linked) ? null : linked;
  }

  async function changeLink(changes: Partial<Link>): Promise<void> {
    await ledger.db.transaction().execute((db) => updateLink(db, changes));
    await reload();
  }

  return {
    ...engine,
    serverUrl: () => serverUrl,
    async requestCode(input) {
      const account = {
        email: parseEmail(input.email),
        serverUrl: parseServerUrl(input.serverUrl?.trim() || (options.serverUrl ?? ''), options.allowHttp),
      };
      await asking(request(account, 'requestCode', { body: { email: account.email } }));
      return { account, leaving: await accountLeftFor(account) };
    },
    async signIn(account, code, history) {
      const body = { email: account.email, code: parseCode(code) };
      if (!history && (await accountLeftFor(account))) {
        throw new InputError('Choose what becomes of the history on this device.');
      }
      const tokens = await asking(request(account, 'verifyCode', { body }));
      await interrupt(async () => {
        // First, so that the old account's tokens can never serve the new one's link.
        void (await session.end())();
        await ledger.write((write) => linkAccount(write, account, clock.now(), history));
        await session.begin(account, tokens);
        serverUrl = account.serverUrl;
        await reload({ status: 'syncing', error: null });
      });
    },
    async signOut() {
      const tellServer = await interrupt(async () => {
        await changeLink({ signedIn: false });
        return session.end();
      });
      await tellServer();
    },
    async answerTracking(track) {
      await journal.settings.update({ trackingEnabled: track });
      await changeLink({ askTracking: false });
    },
    deleteAllData: () =>
      interrupt(async () => {
        const cloud = engine.state().account !== null;
        await (cloud
          ? asking(wipeEverywhere(ledger, sessionBackend(session), clock), NOT_WIPED)
          : wipeDevice(ledger));
        await reload();
        return { cloud };
      }),
    deleteAccount: () =>
      interrupt(async () => {
        await asking(session.call('deleteAccount', {}), 'Your account may still be there.');
        await changeLink(UNLINKED);
        await clearSupersededWrites(ledger.db);
        await session.end();
      }),
  };
}
