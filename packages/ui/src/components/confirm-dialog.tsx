import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { useOverlays } from '../state/overlays';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

/** Shows the question that `useConfirm` asks. */
export function ConfirmDialog(): ReactElement | null {
  const { question } = useSnapshot(useOverlays());
  if (!question) return null;
  const { title, message, confirm, cancel = 'Cancel', destructive, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={confirm} variant={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
          <Button label={cancel} variant="secondary" onPress={() => answer(false)} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
    </Sheet>
  );
}
