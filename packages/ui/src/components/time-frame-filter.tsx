import { InputError } from '@milestones/core/input-error';
import type { Format } from '@milestones/core/text/format';
import type { LocalDate } from '@milestones/core/time/local-time';
import {
  rangeOfPeriod,
  rangeOfTimeFrame,
  type DateRange,
  type TimeFrame,
} from '@milestones/core/time/period';
import { useState, type ReactElement } from 'react';
import type { TimeChoice } from '../navigation/routes';
import { useAction } from '../state/action';
import { useFormat } from '../state/format';
import { useToday } from '../state/today';
import { Button } from './button';
import { DateField, requireDate } from './date-field';
import type { Choice } from './segmented';
import { Select } from './select';
import { Sheet } from './sheet';

export type { TimeChoice };

type Dates = Required<DateRange>;

const FRAMES: readonly Choice<TimeFrame | 'custom'>[] = [
  { value: 'all', label: 'All time' },
  { value: 'thisYear', label: 'This year' },
  { value: 'last12Months', label: 'Last 12 months' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'custom', label: 'Custom range' },
];

export function useRangeOf(choice: TimeChoice): DateRange {
  const now = useToday();
  return typeof choice === 'string' ? rangeOfTimeFrame(choice, now) : choice;
}

function nameOf({ from, to }: Dates, format: Format): string {
  const whole = [from.slice(0, 4), from.slice(0, 7)].find((period) => {
    const range = rangeOfPeriod(period);
    return range.from === from && range.to === to;
  });
  return whole ? format.period(whole) : format.dateRange(from, to);
}

interface Props {
  value: TimeChoice;
  onChange: (choice: TimeChoice) => void;
}

export function TimeFrameFilter({ value, onChange }: Props): ReactElement {
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const custom = typeof value !== 'string';
  return (
    <>
      <Select
        label="Time frame"
        options={FRAMES}
        value={custom ? 'custom' : value}
        shown={custom ? nameOf(value, format) : undefined}
        onChange={(frame) => (frame === 'custom' ? setEditing(true) : onChange(frame))}
      />
      {editing && <RangeSheet value={value} onChange={onChange} onClose={() => setEditing(false)} />}
    </>
  );
}

function RangeSheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const now = useToday();
  const opened = useRangeOf(value);
  const [from, setFrom] = useState<LocalDate | null>(opened.from ?? null);
  const [to, setTo] = useState<LocalDate | null>(opened.to ?? now);
  const apply = useAction(() => {
    const range = { from: requireDate(from, 'from'), to: requireDate(to, 'to') };
    if (range.to < range.from) throw new InputError('The last day can’t be before the first.', 'to');
    onChange(range);
    onClose();
  }, ['from', 'to']);
  return (
    <Sheet title="Custom range" onClose={onClose} footer={<Button label="Apply" onPress={apply.run} />}>
      <DateField label="From" value={from} onChange={setFrom} {...apply.field('from')} />
      <DateField label="To" value={to} onChange={setTo} {...apply.field('to')} />
    </Sheet>
  );
}
