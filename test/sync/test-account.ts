import type { Facts } from '@milestones/protocol/api/sync';
import { newEmail } from '../servers/api-client';
import type { TestServer } from '../servers/test-server';
import { factsIn, openPhoneWithoutTimers, type SyncingPhone } from './syncing-phone';

/** The devices of one account. They have no timers, so they sync only when a test calls for it. */
export interface TestAccount {
  email: string;
  /** Opens a signed-out device whose clock reads the server's time plus `clockOffsetMs`. */
  openDevice(clockOffsetMs?: number): Promise<SyncingPhone>;
  openSignedInDevice(clockOffsetMs?: number): Promise<SyncingPhone>;
  /** Returns the facts that a newly signed-in device downloads. */
  readServerFacts(): Promise<Facts>;
  /** Returns the errors that the devices reported. */
  close(): Promise<unknown[]>;
}

export function createTestAccount(server: TestServer, getServerTime: () => number): TestAccount {
  const email = newEmail();
  const devices: SyncingPhone[] = [];
  let deviceCount = 0;

  async function openDevice(clockOffsetMs = 0): Promise<SyncingPhone> {
    const device = await openPhoneWithoutTimers(server, () => getServerTime() + clockOffsetMs, ++deviceCount);
    devices.push(device);
    return device;
  }

  async function openSignedInDevice(clockOffsetMs = 0): Promise<SyncingPhone> {
    const device = await openDevice(clockOffsetMs);
    await device.signIn(email);
    return device;
  }

  return {
    email,
    openDevice,
    openSignedInDevice,
    readServerFacts: async () => factsIn((await openSignedInDevice()).journal),
    async close() {
      for (const { sync, sqlite } of devices) {
        await sync.close();
        sqlite.close();
      }
      return devices.flatMap(({ errors }) => errors.reported);
    },
  };
}

/** Syncs `devices` one after another. */
export async function syncInOrder(...devices: SyncingPhone[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}
