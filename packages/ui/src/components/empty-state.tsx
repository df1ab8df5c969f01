import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { CompassRose } from './compass-rose';
import { Text } from './text';

interface Props {
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <CompassRose size={112} icon={icon} />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.sm },
});
