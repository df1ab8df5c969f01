import type { Position } from '@milestones/atlas/distance';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme/theme';
import { kindPin, type Extreme } from './kind-pins';
import { alongGreatCircles } from './lines';
import { MapView } from './map-view';
import type { MapDot, MapScene } from './scene';

interface Props {
  route: readonly Position[];
  /** What it opens on, with the pins. The route may run on out of view. */
  focus: readonly Position[];
  pins: readonly Extreme[];
  /** What the map shows, for screen readers. */
  label: string;

  style?: StyleProp<ViewStyle>;
}

/** A journey, from an open ring at its start to a solid dot at its end. */
export function RouteMap({ route, focus, pins, ...rest }: Props): ReactElement {
  const { map, inverse } = useColors();
  const points = alongGreatCircles(route);
  const ends: MapDot[] = [
    { id: 'start', position: route[0], radius: 4.5, color: inverse, rim: map.route },
    { id: 'end', position: route[route.length - 1], radius: 5, color: map.route, rim: inverse },
  ];
  const scene: MapScene = {
    frame: { projection: 'globe', points: [...focus, ...pins.map(({ position }) => position)], spanKm: 200 },
    lines: route.length > 1 ? [{ id: 'route', points, color: map.route, width: 2.25 }] : [],
    dots: route.length > 0 ? ends : [],
    pins: pins.map(kindPin),
  };

  return <MapView testID="route-map" scene={scene} {...rest} />;
}
