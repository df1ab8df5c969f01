import type { ReactElement, ReactNode } from 'react';
import type { Action } from '../state/action';
import { useDiscardQuestion, useLeaveGuard } from '../state/discard';
import { Button } from './button';
import { Sheet } from './sheet';

interface Props {
  title: string;
  /** Closing it would lose something that the user typed. */
  changed: boolean;
  save: Action<[]>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ title, changed, save, onClose, children }: Props): ReactElement {
  const ask = useDiscardQuestion();
  // A tap on a notification can close the whole screen under it.
  useLeaveGuard(changed && !save.busy);
  return (
    <Sheet
      title={title}
      onClose={changed ? () => ask(onClose) : onClose}
      footer={<Button label="Save" busy={save.busy} onPress={changed ? save.run : onClose} />}
    >
      {children}
    </Sheet>
  );
}
