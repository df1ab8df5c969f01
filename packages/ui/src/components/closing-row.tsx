import type { Undo } from '@milestones/core/ledger/ledger';
import type { ReactElement } from 'react';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useToast } from '../state/overlays';
import { Row, type RowProps } from './row';

interface Props extends RowProps {
  act: () => Promise<Undo>;
  /** The toast's message. */
  done: string;
  /** In place of plainly going back. */
  close?: () => void;
}

/** Acts at once, closes the screen, and offers Undo. */
export function ClosingRow({ act, done, close, ...row }: Props): ReactElement {
  const navigation = useNav();
  const toast = useToast();
  const action = useAction(async () => {
    toast.show(done, await act());
    if (navigation.isFocused()) (close ?? navigation.goBack)();
  });
  return <Row {...row} disabled={action.busy} onPress={action.run} />;
}
