import House from 'lucide-react-native/icons/house';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KIND_ICONS } from '../theme/kind-icons';
import { createStyles, useColors } from '../theme/theme';
import type { MapPin } from './scene';

export const PIN_SIZE = 26;

const ICONS = { ...KIND_ICONS, home: House, place: MapPinIcon };

/** Round, because it marks the spot under its middle. */
export function Pin({ look }: Pick<MapPin, 'look'>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Icon = ICONS[look];
  const backgroundColor = { ...colors.kind, home: colors.ink, place: colors.accent }[look];
  return (
    <View style={[styles.pin, { backgroundColor }]}>
      <Icon size={13} strokeWidth={2.5} color={colors.inverse} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.inverse,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
