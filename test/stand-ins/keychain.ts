import type { Keychain } from '@milestones/core/ports/keychain';
import { proxy } from 'valtio/vanilla';

export interface KeychainState {
  secrets: Record<string, string>;
}

export interface KeychainStandIn extends Keychain {
  readonly state: KeychainState;
}

export function createKeychain(initial: Partial<KeychainState> = {}): KeychainStandIn {
  const state = proxy<KeychainState>({ secrets: { ...initial.secrets } });
  return {
    state,
    get: async (key) => state.secrets[key] ?? null,
    async set(key, value) {
      // The phone's secure store refuses any other key.
      if (!/^[\w.-]+$/.test(key)) throw new Error(`"${key}" is not a valid keychain key.`);
      state.secrets[key] = value;
    },
    async remove(key) {
      delete state.secrets[key];
    },
  };
}
