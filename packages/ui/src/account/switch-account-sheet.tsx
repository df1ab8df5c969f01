import type { Account, HistoryChoice } from '@milestones/core/sync/sync';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { Sheet } from '../components/sheet';
import { Text } from '../components/text';
import { serverName } from './server-name';

interface Props {
  from: Account;
  to: Account;
  onChoose: (choice: HistoryChoice) => void;
  onClose: () => void;
}

export function SwitchAccountSheet({ from, to, onChoose, onClose }: Props): ReactElement {
  const name = ({ email, serverUrl }: Account): ReactElement => (
    <Text variant="strong">
      {from.serverUrl === to.serverUrl ? email : `${email} at ${serverName(serverUrl)}`}
    </Text>
  );
  return (
    <Sheet
      title="Switch account?"
      onClose={onClose}
      footer={
        <>
          <Button label="Bring the history along" onPress={() => onChoose('merge')} />
          <Button
            label="Remove it from this device"
            variant="secondary"
            onPress={() => onChoose('replace')}
          />
        </>
      }
    >
      <Text>
        The history on this device belongs to {name(from)}. Should it be added to {name(to)}?
      </Text>
      <Text tone="muted">
        If you remove it, what has synced stays in the old account, and anything that has not synced is lost.
      </Text>
    </Sheet>
  );
}
