import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';

const styles = StyleSheet.create({
  bar: { height: 5, borderWidth: 1, flexDirection: 'row', justifyContent: 'space-between' },
});

/** The graduated border of a sea chart. `blocks` counts the filled ones. */
export function Neatline({ color, blocks = 8 }: { color?: string; blocks?: number }): ReactElement {
  const colors = useColors();
  const ink = color ?? colors.neatline;
  return (
    <View aria-hidden style={[styles.bar, { borderColor: ink }]}>
      {Array.from({ length: blocks }, (_, block) => (
        <View key={block} style={{ width: `${100 / (2 * blocks - 1)}%`, backgroundColor: ink }} />
      ))}
    </View>
  );
}
