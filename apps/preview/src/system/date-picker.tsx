import type { DatePickerProps } from '@milestones/ui/root';
import { useState, type ReactNode } from 'react';

/** The browser's calendar stands in for the phone's. It opens from an unseen date input. */
export function DatePicker({ value, onPick, children }: DatePickerProps): ReactNode {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  return (
    <>
      {children(() => input?.showPicker())}
      <input
        ref={setInput}
        type="date"
        className="date-picker"
        value={value}
        onChange={({ target }) => target.value && onPick(target.value)}
      />
    </>
  );
}
