import type { SyncState } from '@milestones/core/sync/sync';
import { useSyncExternalStore } from 'react';
import { useApp } from '../state/app';

export function useSyncState(): SyncState {
  const { sync } = useApp();
  return useSyncExternalStore(sync.subscribe, sync.state);
}
