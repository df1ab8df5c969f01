import type { Network } from '@milestones/core/ports/network';
import { proxy } from 'valtio/vanilla';
import { createListeners } from './listeners';

export interface NetworkState {
  airplaneMode: boolean;
  /** How many requests the app has tried, in airplane mode too. */
  requests: number;
}

export interface NetworkStandIn extends Network {
  readonly state: Readonly<NetworkState>;
  /** What carries a request while there is a connection: real HTTP, unless a test replaces it. */
  transport: Network['fetch'];
  /** Switching it on also loses the replies to requests under way. */
  setAirplaneMode(on: boolean): void;
}

export function createNetwork(initial: Partial<NetworkState> = {}): NetworkStandIn {
  const state = proxy<NetworkState>({ airplaneMode: false, requests: 0, ...initial });
  const changes = createListeners<boolean>();

  function requireConnection(): void {
    if (state.airplaneMode) throw new TypeError('Network request failed');
  }

  const network: NetworkStandIn = {
    state,
    transport: (url, init) => fetch(url, init),
    isConnected: async () => !state.airplaneMode,
    onChange: changes.add,
    async fetch(url, init) {
      state.requests += 1;
      requireConnection();
      const response = await network.transport(url, init);
      requireConnection();
      return response;
    },
    setAirplaneMode(on) {
      if (state.airplaneMode === on) return;
      state.airplaneMode = on;
      changes.emit(!on);
    },
  };
  return network;
}
