import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';

export function TrackingQuestion({ onAnswered }: { onAnswered?: () => void }): ReactElement {
  const { sync } = useApp();
  const answer = useAction(async (track: boolean) => {
    await sync.answerTracking(track);
    onAnswered?.();
  });
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" aria-level={3} variant="strong">
          Should this device track your location?
        </Text>
        <Text variant="caption" tone="muted">
          Track with the phone that you carry. A device that stays at home still shows everything.
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button label="Track on this device" onPress={() => answer.run(true)} />
        <Button label="Don’t track here" variant="secondary" onPress={() => answer.run(false)} />
      </Stack>
    </Card>
  );
}
