import type { LocalDate } from '@milestones/core/time/local-time';
import type { ComponentType, ReactNode } from 'react';
import { createProvided } from '../state/provided';

export interface DatePickerProps {
  label: string;
  /** The day that it opens at. */
  value: LocalDate;
  /** Not called if the user cancels. */
  onPick: (date: LocalDate) => void;
  /** Draws the button that opens it. */
  children: (open: () => void) => ReactNode;
}

/** The system's own calendar. */
export type DatePicker = ComponentType<DatePickerProps>;

export const [DatePickerContext, useDatePicker] = createProvided<{ DatePicker: DatePicker }>(
  'The date picker',
);
