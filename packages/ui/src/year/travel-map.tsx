import type { YearCard } from '@milestones/core/cards/cards';
import { listOf } from '@milestones/core/text/list';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useRegionDots } from '../map/region-dots';
import type { MapScene } from '../map/scene';
import { StillMap } from '../map/still-map';
import { useRead } from '../state/read';
import { useColors } from '../theme/theme';
import { travelFrame } from './travel-frame';

interface Props extends Pick<YearCard, 'countries' | 'destinations'> {
  style: StyleProp<ViewStyle>;
}

/** Some countries, the new ones filled strongly, with a dot for each trip. */
export function TravelMap({ countries, destinations, style }: Props): ReactElement {
  const { map, inverse } = useColors();
  const regions = countries.map(({ region }) => region);
  const fills = new Map(
    countries.map(({ region, first }) => [region.code, first ? map.visited : map.earlier]),
  );
  const small = useRegionDots('country', fills).filter(({ id }) => fills.has(id));
  const { data: shapes } = useRead(['country shapes'], (app) => app.shapes.load('country', 'coarse'), {
    follows: 'nothing',
  });
  if (!shapes) return <View style={style} />;

  const scene: MapScene = {
    frame: travelFrame(regions, destinations, shapes),
    fills,
    dots: [
      ...small,
      ...destinations.map((position, at) => ({
        id: `trip-${at}`,
        position,
        radius: 6,
        color: map.route,
        rim: inverse,
      })),
    ],
  };
  const label = `Map of ${listOf(regions.map(({ name }) => name)) || 'the sea'}`;
  return <StillMap testID="travel-map" scene={scene} label={label} style={style} />;
}
