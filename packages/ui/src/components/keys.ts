interface KeyEvent {
  key?: string;
  preventDefault: () => void;
  stopPropagation: () => void;
}

/** Props that make a view answer one key of a hardware keyboard. */
export const onKey = (key: string, act: () => void): object => ({
  onKeyDownCapture(event: KeyEvent): void {
    if (event.key !== key) return;
    event.preventDefault();
    event.stopPropagation();
    act();
  },
});

/** Props that put a view beyond the reach of screen readers and the keyboard while something covers it. */
export const covered = (isCovered: boolean): object => ({ 'aria-hidden': isCovered, inert: isCovered });
