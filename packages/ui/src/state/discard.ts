import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useNav } from '../navigation/routes';
import { useConfirm } from './overlays';

/** Asks whether to throw away what the user typed, and if so, calls `leave`. */
export function useDiscardQuestion(): (leave: () => void) => void {
  const confirm = useConfirm();
  return (leave) =>
    void confirm({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    }).then((discard) => discard && leave());
}

/** Keeps a screen with unsaved text from closing without that question. Gives the way out for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNav();
  const ask = useDiscardQuestion();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) leave();
    else ask(leave);
  });
  return () => {
    saved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
