import type { Position } from '@milestones/atlas/distance';
import type { Kind } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { homePin, kindPin, type Extreme } from './kind-pins';
import { StillMap } from './still-map';

interface Props {
  extremes: readonly Extreme[];
  home?: Position | null;
  onPressKind?(kind: Kind): void;
  style?: StyleProp<ViewStyle>;
}

/** Home and the extremes, over the box of latitude and longitude that the traveller has spanned. */
export function OverviewMap({ extremes, home, onPressKind, style }: Props): ReactElement {
  const pins = [
    ...(home ? [homePin(home)] : []),
    ...extremes.map((extreme) => ({
      ...kindPin(extreme),
      onPress: onPressKind && (() => onPressKind(extreme.kind)),
    })),
  ];
  const lats = extremes.map(({ position }) => position.lat);
  const lons = extremes.map(({ position }) => position.lon);
  // East and west are records of the plain longitude, so the box never crosses the antimeridian.
  const bounds = {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
  const hasArea = Math.min(bounds.north - bounds.south, bounds.east - bounds.west) > 0.01;
  return (
    <StillMap
      testID="overview-map"
      label={home ? 'Map of home and your extremes' : 'Map of your extremes'}
      style={style}
      scene={{
        frame: {
          projection: bounds.east - bounds.west > 100 ? 'world' : 'globe',
          points: pins.map(({ position }) => position),
          spanKm: 300,
        },
        reach: hasArea ? bounds : undefined,
        pins,
      }}
    />
  );
}
