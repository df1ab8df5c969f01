import type { Position } from '@milestones/atlas/distance';
import type { Kind } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { StillMap } from './still-map';

interface Props {
  position: Position;
  kind?: Kind;
  /** Along the shorter side. */
  spanKm?: number;
  style?: StyleProp<ViewStyle>;
}

/** A place's picture on a card or a row, where there is no photo of it. */
export function MiniMap({ position, kind, spanKm = 900, style }: Props): ReactElement {
  const colors = useColors();
  const color = kind ? colors.kind[kind] : colors.accent;
  return (
    <StillMap
      testID="mini-map"
      style={style}
      scene={{
        frame: { projection: 'globe', points: [position], spanKm },
        dots: [
          { id: 'ring', position, radius: 10, color: `${color}26`, rim: color },
          { id: 'spot', position, radius: 4, color, rim: colors.inverse },
        ],
      }}
    />
  );
}
