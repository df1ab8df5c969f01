import type { Position } from '@milestones/atlas/distance';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useApp } from '../state/app';
import { useColors } from '../theme/theme';
import { homePin } from './kind-pins';
import { alongGreatCircles, meridianThrough, parallelThrough } from './lines';
import { MapView } from './map-view';
import type { MapLine, MapPin } from './scene';

interface Props {
  position: Position;
  kind?: Kind;
  /** The name of the place. */
  label: string;
  /** Draws home and the shortest way to it. */
  home?: Position | null;
  style?: StyleProp<ViewStyle>;
}

/** The way home can span half the world, which in a taller box would leave blank paper beyond the poles. */
const WIDE_ENOUGH = { maxHeight: 380 };

/** A place and its surroundings. A record of latitude or longitude shows the line to cross to beat it. */
export function SpotMap({ position, kind, label, home, style }: Props): ReactElement {
  const colors = useColors();
  const color = kind ? colors.kind[kind] : colors.accent;
  const measures = kind && KINDS[kind].measures;
  const { borders } = useApp().atlas;
  const inTheStates = [position, home ?? position].every(({ lat, lon }) => borders.locate(lat, lon).usState);
  const way = alongGreatCircles(home ? [home, position] : [position]);

  const lines: MapLine[] = home ? [{ id: 'home', points: way, color, width: 2 }] : [];
  if (measures === 'latitude' || measures === 'longitude') {
    const points = measures === 'latitude' ? parallelThrough(position) : meridianThrough(position);
    lines.push({ id: measures, points, color, width: 1.25, dashed: true });
  }
  const pins: MapPin[] = [
    ...(home ? [homePin(home)] : []),
    {
      id: 'spot',
      position,
      look: kind ?? 'place',
      label,
      caption: { text: label, above: measures === 'latitude' },
    },
  ];
  return (
    <MapView
      testID="spot-map"
      label={home ? `Map of ${label} and the way home` : `Map of ${label}`}
      style={[style, home && WIDE_ENOUGH]}
      scene={{
        frame: { projection: 'globe', points: way, spanKm: 320 },
        level: inTheStates ? 'us_state' : 'country',
        lines,
        pins,
      }}
    />
  );
}
