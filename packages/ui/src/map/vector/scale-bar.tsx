import { UNITS } from '@milestones/core/text/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { useFormat } from '../../state/format';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

/** In the user's units. A map that needs a longer bar shows so much of the globe that no one scale holds. */
const LENGTHS = [5, 10, 20, 50, 100, 200, 500];
const LEAST_WIDTH = 36;

/** The most that it covers of the map's bottom left corner. */
export const SCALE_BAR = { width: 108, height: 32 };

export function ScaleBar({ kmPerPoint }: { kmPerPoint: number }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { size, symbol } = UNITS[format.units].distance;
  const widthOf = (length: number): number => (length * size) / kmPerPoint;
  const length = LENGTHS.find((each) => widthOf(each) >= LEAST_WIDTH);
  if (!length) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <Text allowFontScaling={false} style={styles.length}>{`${length} ${symbol}`}</Text>
      <View style={[styles.bar, { width: widthOf(length) }]}>
        <View style={styles.half} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  corner: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: SPACE.sm,
    padding: SPACE.xs,
    paddingTop: 1,
    borderRadius: RADIUS,
    // A coast behind the figure would make it hard to read.
    backgroundColor: `${colors.surface}D9`,
    pointerEvents: 'none',
  },
  length: { fontSize: 10, lineHeight: 14, fontWeight: '600' },
  bar: { height: 4, borderWidth: 1, borderColor: colors.ink, backgroundColor: colors.surface },
  half: { width: '50%', flex: 1, backgroundColor: colors.ink },
}));
