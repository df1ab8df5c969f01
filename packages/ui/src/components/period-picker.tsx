import type { Period } from '@milestones/core/time/period';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';
import { useToday } from '../state/today';
import { IconButton } from './icon-button';
import { Segmented } from './segmented';
import { Select } from './select';
import { Stack } from './stack';

interface Props {
  /** Null is all time. */
  value: Period | null;
  onChange: (period: Period | null) => void;
}

/** `length` is how much of a date names a period of that span. */
const SPANS = [
  { value: 'all', label: 'All time', length: 0 },
  { value: 'year', label: 'Year', length: 4 },
  { value: 'month', label: 'Month', length: 7 },
];

const styles = StyleSheet.create({ stepper: { justifyContent: 'space-between' }, select: { flexShrink: 1 } });

export function PeriodPicker({ value, onChange }: Props): ReactElement {
  const format = useFormat();
  const now = useToday();
  const months = useRead(['months'], (app) => app.records.months(), { follows: 'facts' }).data ?? [];
  const span = SPANS.find(({ length }) => length === value?.length) ?? SPANS[0];

  // Newest first: those with a fix in them, the present one and the one on show.
  const periods = [...new Set([now, value ?? now, ...months].map((date) => date.slice(0, span.length)))]
    .sort()
    .reverse();
  const at = periods.indexOf(value ?? '');

  function changeSpan(next: string): void {
    const length = SPANS.find((option) => option.value === next)?.length;
    const latest = months.find((month) => month.startsWith(value ?? '')) ?? now;
    if (next !== span.value) onChange(latest.slice(0, length) || null);
  }

  return (
    <Stack gap="sm">
      <Segmented label="Period" options={SPANS} value={span.value} onChange={changeSpan} />
      {value !== null && (
        <Stack row style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label={`Earlier ${span.value}`}
            disabled={at === periods.length - 1}
            onPress={() => onChange(periods[at + 1])}
          />
          <Stack style={styles.select}>
            <Select
              label={span.label}
              options={periods.map((period) => ({
                value: period,
                // Until the list opens, only one of a hundred months is shown.
                get label() {
                  return format.period(period);
                },
              }))}
              value={value}
              onChange={onChange}
            />
          </Stack>
          <IconButton
            icon={ChevronRight}
            label={`Later ${span.value}`}
            disabled={at === 0}
            onPress={() => onChange(periods[at - 1])}
          />
        </Stack>
      )}
    </Stack>
  );
}
