import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Card } from './card';
import { Text } from './text';

interface Props {
  title?: string;
  /** A line of explanation underneath. */
  note?: string;
  /** The children are not rows, and get no panel around them. */
  plain?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  title: { marginTop: SPACE.sm },
  // Every row rules a line under itself, and the last one's hides behind the panel's edge.
  rows: { marginBottom: -1 },
});

export function Section({ title, note, plain, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {plain ? (
        children
      ) : (
        <Card flush>
          <View style={styles.rows}>{children}</View>
        </Card>
      )}
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
