import type { TripReview } from '@milestones/core/year/trip-review';
import { memo, type ReactElement } from 'react';
import { useColors } from '../theme/theme';
import { kindPin } from './kind-pins';
import { MapView } from './map-view';
import { routeLines } from './route-lines';
import type { MapScene } from './scene';
import { ZOOM_BUTTONS } from './vector/zoom-buttons';

/** A trip's route through its stops, with a pin for each record that it set. */
export const RouteMap = memo(function RouteMap(props: { review: TripReview; height: number }): ReactElement {
  const { trip, focus, stops } = props.review;
  const { map, inverse } = useColors();
  const pins = trip.records.map(({ kind, spot }) => kindPin({ kind, position: spot }));
  const ends = [...trip.route.slice(0, 1), ...trip.route.slice(-1)];
  const ink = { color: map.route, rim: inverse };
  const scene: MapScene = {
    frame: {
      projection: 'globe',
      points: [...focus, ...pins.map(({ position }) => position)],
      spanKm: 120,
      room: ZOOM_BUTTONS.height + 4,
    },
    level: trip.countries.includes('US') ? 'us_state' : 'country',
    lines: routeLines(trip.route, map.route),
    dots: [
      ...ends.map((position, index) => ({ id: `end-${index}`, position, radius: 3, ...ink })),
      ...stops.map(({ name, ...position }, index) => ({
        id: `stop-${index}`,
        position,
        name,
        radius: 4.5,
        ...ink,
      })),
    ],
    pins,
  };
  return (
    <MapView
      testID="route-map"
      label={`Route of ${trip.name}`}
      scene={scene}
      style={{ height: props.height }}
    />
  );
});
