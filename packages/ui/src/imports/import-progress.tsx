import type { Progress } from '@milestones/core/imports/imports';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { ProgressBar } from '../components/progress-bar';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { timeLeft } from './time-left';

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between' } });

/** Shows one step. Give each step a key of its own, since the time left is measured from the first render. */
export function ImportProgress({
  progress,
  onCancel,
}: {
  progress: Progress;
  onCancel: () => void;
}): ReactElement {
  const { step, done, total, unit } = progress;
  const { clock } = useApp().ports;
  const format = useFormat();
  const [start] = useState(() => ({ at: clock.now(), done }));
  const fraction = total > 0 ? done / total : 0;
  const amount = unit
    ? `${format.number(done)} of ${format.number(total)} ${unit}`
    : `${Math.floor(fraction * 100)}%`;
  return (
    <EmptyState title={step} message="Keep the app open. Nothing in your history has changed yet.">
      <ProgressBar fraction={fraction} label={step} />
      <Stack row wrap gap="sm" style={styles.figures}>
        <Text variant="caption">{total > 0 && amount}</Text>
        <Text variant="caption" tone="muted">
          {timeLeft(clock.now() - start.at, done - start.done, total - done)}
        </Text>
      </Stack>
      <Button label="Cancel" variant="quiet" onPress={onCancel} />
    </EmptyState>
  );
}
