import type { Place, RegionLevel } from '@milestones/atlas/atlas';
import type { ReactElement } from 'react';
import { Circle, G, Text, type TextProps } from 'react-native-svg';
import { useApp } from '../../state/app';
import { useRead } from '../../state/read';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { toScreen, type Box } from './camera';
import type { Ground } from './ground';
import { clearingOf, LETTERING, placeLabels, widthOf, type LabelRole, type Name } from './labels';
import { pointOf, visibleBounds, withMargin, type Viewport } from './viewport';

interface Props {
  viewport: Viewport;
  /** How much of the viewport, on every side, is out of sight and gets no lettering. */
  margin: number;
  ground: Ground;
  level: RegionLevel;
  captions: Name[];
  obstacles: Box[];
}

const FACES: Record<LabelRole, TextProps> = {
  caption: { fontFamily: FONTS.serif },
  town: { fontFamily: FONTS.italic },
  region: { fontFamily: FONTS.serif, letterSpacing: 1.2 },
};

/** Kilometres to the point below which each is named. */
const NAMED_BELOW = { towns: 7, regions: 30 };
/** Square points of map to each town that is asked for. Many turn out to be suburbs, and get no label. */
const AREA_PER_TOWN = 2500;

function useTowns(viewport: Viewport, enabled: boolean): Place[] {
  const bounds = enabled ? visibleBounds(viewport) : null;
  const limit = Math.round((viewport.size.width * viewport.size.height) / AREA_PER_TOWN);
  const { data } = useRead(
    ['towns', bounds, limit],
    ({ atlas }) => (bounds ? atlas.places.townsIn(bounds, limit) : []),
    {
      follows: 'nothing',
      keepPrevious: true,
      enabled,
    },
  );
  return (enabled && data) || [];
}

export function LabelsLayer({ viewport, margin, ground, level, captions, obstacles }: Props): ReactElement {
  const { regions } = useApp().atlas;
  const colors = useColors();
  const { camera, size } = viewport;
  const towns = useTowns(
    withMargin(viewport, -margin),
    level === 'country' && 1 / camera.scale < NAMED_BELOW.towns,
  );

  const townNames = towns.flatMap((town): Name[] => {
    const point = pointOf(viewport, town);
    return point ? [{ role: 'town', text: town.name, point }] : [];
  });
  const regionNames = (1 / camera.scale < NAMED_BELOW.regions ? ground.regions : []).flatMap(
    ({ code, outlines }): Name[] => {
      const name = { role: 'region', text: regions.get(level, code).name.toUpperCase() } as const;
      const areaOf = (box: Box): number => (box.right - box.left) * (box.bottom - box.top);
      const mainland = outlines.reduce((a, b) => (areaOf(b) > areaOf(a) ? b : a));
      const { middle, width } = clearingOf(mainland);
      return width * camera.scale > widthOf(name) ? [{ ...name, point: toScreen(camera, middle) }] : [];
    },
  );

  const edge = margin + 4;
  const frame = { left: edge, top: edge, right: size.width - edge, bottom: size.height - edge };
  return (
    <G>
      {placeLabels([...captions, ...regionNames, ...townNames], obstacles, frame).map((label, index) => {
        const { role, text, point, x, y, anchor } = label;
        const { fontSize } = LETTERING[role];
        const setting = { ...FACES[role], fontSize, x, y: y + fontSize * 0.34, textAnchor: anchor };
        return (
          <G key={index} fill={role === 'caption' ? colors.ink : colors.map.label}>
            {role === 'town' && <Circle cx={point[0]} cy={point[1]} r={1.8} />}
            <Text
              {...setting}
              fill="none"
              stroke={colors.map.land}
              strokeOpacity={0.75}
              strokeWidth={2.5}
              strokeLinejoin="round"
            >
              {text}
            </Text>
            <Text {...setting} testID={`${role}-label`}>
              {text}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
