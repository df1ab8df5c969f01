import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/touchable';
import { RADIUS, TOUCH } from '../../theme/metrics';
import { createStyles, useColors } from '../../theme/theme';
import type { Size } from './camera';

/** They lie in the map's bottom right corner. */
export const ZOOM_BUTTONS: Size = { width: 2 * TOUCH, height: TOUCH };

export function ZoomButtons({ onZoom }: { onZoom(factor: number): void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.pair}>
      <View style={styles.plate} />
      <Touchable aria-label="Zoom out" onPress={() => onZoom(1 / 2)} style={[styles.button, styles.out]}>
        <Minus size={16} color={colors.ink} />
      </Touchable>
      <Touchable aria-label="Zoom in" onPress={() => onZoom(2)} style={[styles.button, styles.in]}>
        <Plus size={16} color={colors.ink} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
  // Smaller than the targets, to cover less of the map.
  plate: {
    position: 'absolute',
    inset: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
  out: { paddingLeft: 8 },
  in: { paddingRight: 8 },
}));
