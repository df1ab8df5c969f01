import type { ReactElement } from 'react';
import { ProgressBar } from '../components/progress-bar';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';

export function RestoreProgress({ done, total }: { done: number; total: number }): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="xs">
      <ProgressBar label="Restoring your history" fraction={total > 0 ? done / total : 0} />
      <Text variant="caption" tone="muted">
        {total > 0
          ? `${format.number(done)} of about ${format.count(total, 'item')} restored`
          : 'Looking for your history'}
      </Text>
    </Stack>
  );
}
