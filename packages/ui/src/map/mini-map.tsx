import type { Position } from '@milestones/atlas/distance';
import type { Kind } from '@milestones/core/records/kinds';
import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import type { MapScene } from './scene';
import { StillMap } from './still-map';

interface Props {
  position: Position;
  kind?: Kind;
  /** Along the shorter side. */
  spanKm?: number;
  style?: StyleProp<ViewStyle>;
}

/** A place's picture on a card or a row, where there is no photo of it. */
export function MiniMap({ position: { lat, lon }, kind, spanKm = 900, style }: Props): ReactElement {
  const colors = useColors();
  // When one record changes, the other cards are read anew but have nothing new to draw.
  const scene = useMemo((): MapScene => {
    const position = { lat, lon };
    const color = kind ? colors.kind[kind] : colors.accent;
    return {
      frame: { projection: 'globe', points: [position], spanKm },
      dots: [
        { id: 'ring', position, radius: 10, color: `${color}26`, rim: color },
        { id: 'spot', position, radius: 4, color, rim: colors.inverse },
      ],
    };
  }, [lat, lon, kind, spanKm, colors]);
  return <StillMap testID="mini-map" style={style} scene={scene} />;
}
