import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Side by side and centred on one line, rather than one above the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

export function Stack({ gap, row, wrap, fill, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[gap && { gap: SPACE[gap] }, row && styles.row, wrap && styles.wrap, fill && styles.fill, style]}
      {...rest}
    />
  );
}
