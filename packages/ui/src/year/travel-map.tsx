import type { YearCard } from '@milestones/core/cards/cards';
import { listOf } from '@milestones/core/text/list';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRegionDots } from '../map/region-dots';
import type { MapScene } from '../map/scene';
import { StillMap } from '../map/still-map';
import { useColors } from '../theme/theme';

interface Props extends Pick<YearCard, 'countries' | 'destinations'> {
  style: StyleProp<ViewStyle>;
}

/** A large country is framed by its capital alone, and still has to be recognised. */
const SPAN_KM = 5000;

/** Some countries, the new ones filled strongly, with a dot for each trip. */
export function TravelMap({ countries, destinations, style }: Props): ReactElement {
  const { map, inverse } = useColors();
  const regions = countries.map(({ region }) => region);
  const fills = new Map(
    countries.map(({ region, first }) => [region.code, first ? map.visited : map.earlier]),
  );
  const scene: MapScene = {
    frame: { projection: 'globe', points: [...destinations, ...regions], spanKm: SPAN_KM },
    fills,
    dots: [
      ...useRegionDots('country', fills).filter(({ id }) => fills.has(id)),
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
