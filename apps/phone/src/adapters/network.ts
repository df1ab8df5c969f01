import type { Network } from '@milestones/core/ports/network';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

// While the system does not know, a request is worth trying.
const isConnected = (state: NetInfoState): boolean =>
  state.isConnected !== false || state.type === NetInfoStateType.unknown;

export function createNetwork(): Network {
  // Left alone, NetInfo would test the connection against one of Google's servers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Its cached state can date from before the app was suspended.
    isConnected: async () => isConnected(await NetInfo.refresh()),
    onChange(listener) {
      // NetInfo also calls back on subscribing, on each refresh and when the signal's strength changes.
      let last: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const before = last;
        last = isConnected(state);
        if (before !== undefined && before !== last) listener(last);
      });
    },
    fetch: (url, init) => fetch(url, init),
  };
}
