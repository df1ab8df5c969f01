import type { SyncState } from '@milestones/core/sync/sync';
import { localDate } from '@milestones/core/time/local-time';
import { today, zoneOffsetMin } from '@milestones/core/time/zones';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Row } from '../components/row';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';

const LOOKS = {
  off: { icon: CloudOff, title: 'Not syncing' },
  idle: { icon: CloudCheck, title: 'Up to date' },
  syncing: { icon: CloudUpload, title: 'Syncing' },
  offline: { icon: CloudOff, title: 'Offline' },
  error: { icon: CloudAlert, title: 'Sync has stopped' },
};

export function SyncStatus({ state }: { state: SyncState }): ReactElement {
  const { status, pendingCount, lastSyncedAt, wipedAt, updateNeeded, error } = state;
  const { clock } = useApp().ports;
  const format = useFormat();

  function when(time: number): string {
    const local = { takenAt: time, utcOffsetMin: zoneOffsetMin(clock.timeZone(), time) };
    return localDate(local) === today(clock)
      ? `today at ${format.time(local)}`
      : `on ${format.dateTime(local)}`;
  }

  const lines = [
    error,
    status === 'offline' && pendingCount > 0 && 'Your changes are safe on this device.',
    lastSyncedAt === null ? 'Not synced yet.' : `Last synced ${when(lastSyncedAt)}.`,
    updateNeeded && 'Update the app to see everything from your other devices.',
    wipedAt !== null && `All earlier data was deleted from this account ${when(wipedAt)}.`,
  ];
  return (
    <Row
      testID="sync-status"
      {...LOOKS[status === 'idle' && pendingCount > 0 ? 'syncing' : status]}
      value={pendingCount > 0 ? `${format.count(pendingCount, 'change')} waiting` : null}
      detail={lines.filter(Boolean).join(' ')}
    />
  );
}
