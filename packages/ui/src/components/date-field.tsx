import { InputError } from '@milestones/core/input-error';
import { parseDate } from '@milestones/core/text/parse-date';
import type { LocalDate } from '@milestones/core/time/local-time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import type { FieldError } from '../state/action';
import { explainFailure } from '../state/failure';
import { useFormat } from '../state/format';
import { useToday } from '../state/today';
import { useDatePicker } from './date-picker';
import { Field } from './field';
import { IconButton } from './icon-button';

interface Props extends FieldError {
  label: string;
  /** Null while the text is blank or is no date. */
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
}

export function requireDate(date: LocalDate | null, field: string): LocalDate {
  if (!date) throw new InputError('Enter a date.', field);
  return date;
}

/** Takes a date from the system's calendar, or typed in any usual spelling, and says back how it read it. */
export function DateField({ label, value, onChange, error, ...field }: Props): ReactElement {
  const format = useFormat();
  const now = useToday();
  const { DatePicker } = useDatePicker();
  const [typed, setTyped] = useState<{ text: string; date: LocalDate | null; problem?: string }>();
  const [typing, setTyping] = useState(false);
  // A value that the form set itself replaces what was typed.
  const current = typed?.date === value ? typed : undefined;
  const written = value ? format.date(value) : '';
  const text = current?.text ?? written;

  function type(next: string): void {
    try {
      const date = next.trim() ? parseDate(next, format.locale, now) : null;
      setTyped({ text: next, date });
      onChange(date);
    } catch (refusal) {
      setTyped({ text: next, date: null, problem: explainFailure(refusal, 'That isn’t a date.') });
      onChange(null);
    }
  }

  function pick(date: LocalDate): void {
    field.onEdit?.();
    onChange(date);
  }

  return (
    <Field
      label={label}
      value={text}
      onChangeText={type}
      {...field}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      keyboardType="numbers-and-punctuation"
      maxLength={60}
      trailing={
        <DatePicker label={label} value={value ?? now} onPick={pick}>
          {(open) => <IconButton icon={CalendarDays} label="Pick from a calendar" onPress={open} />}
        </DatePicker>
      }
      hint={value && text !== written ? `Read as ${written}` : 'Type it in words or numbers, or pick it'}
      error={typing && !error ? null : (current?.problem ?? error)}
    />
  );
}
