import type { Period } from '@milestones/core/time/period';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from '../components/segmented';
import { Select } from '../components/select';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { DAYS_NOTE } from './levels';
import type { Order } from './region-list';

interface Props {
  visited: boolean;
  period: Period | null;
  order: Order;
  onOrder(order: Order): void;
}

const ORDERS: Choice<Order>[] = [
  { value: 'date', label: 'Newest first' },
  { value: 'days', label: 'Most days' },
  { value: 'name', label: 'By name' },
];

const styles = StyleSheet.create({
  heading: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  line: { justifyContent: 'space-between' },
});

export function ListHeading({ visited, period, order, onOrder }: Props): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="sm" style={styles.heading}>
      <Stack row wrap gap="sm" style={styles.line}>
        <Text role="heading" aria-level={2} variant="heading">
          {`${visited ? 'Visited' : 'Not visited'}${period ? ` in ${format.period(period)}` : ''}`}
        </Text>
        {visited && <Select label="Sort" options={ORDERS} value={order} onChange={onOrder} />}
      </Stack>
      {visited && (
        <Text variant="caption" tone="muted">
          {DAYS_NOTE}
        </Text>
      )}
    </Stack>
  );
}
