import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';

/** A ruled panel. `flush` lets a map or rows run to its edges. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
