import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/card';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useLayout } from '../state/layout';
import { SPACE } from '../theme/metrics';

interface Props {
  testID: string;
  title: string;
  badge: ReactNode;
  /** At the end of the title's line. */
  aside?: ReactNode;
  /** Keeps a whole row to itself where cards stand two abreast. */
  broad?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  card: { width: '100%', gap: SPACE.sm },
  half: { width: '40%', flexGrow: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
});

export function ChartCard({ testID, title, badge, aside, broad, children }: Props): ReactElement {
  const { wide } = useLayout();
  return (
    <Card testID={testID} style={[styles.card, wide && !broad && styles.half]}>
      <Stack row wrap gap="sm">
        {badge}
        <Text role="heading" aria-level={2} variant="label" style={styles.title}>
          {title}
        </Text>
        {aside}
      </Stack>
      {children}
    </Card>
  );
}
