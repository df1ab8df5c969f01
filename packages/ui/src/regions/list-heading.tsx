import type { Period } from '@milestones/core/time/period';
import type { ReactElement } from 'react';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';

export function ListHeading({ visited, period }: { visited: boolean; period: Period | null }): ReactElement {
  const format = useFormat();
  return (
    <Stack row wrap style={useStyles().heading}>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {`${visited ? 'Visited' : 'Not visited'}${period ? ` in ${format.period(period)}` : ''}`}
      </Text>
      {visited && (
        <Text variant="caption" tone="muted">
          Unrecorded days are not guessed
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  heading: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
