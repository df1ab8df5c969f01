import type { Place, Region, RegionLevel } from '@milestones/atlas/atlas';
import type { ReactElement } from 'react';
import { Circle, G, Text, type TextProps } from 'react-native-svg';
import { useApp } from '../../state/app';
import { useRead } from '../../state/read';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { overlap, toScreen, visibleBox, type Box } from './camera';
import { clearingsOf } from './clearings';
import type { Ground } from './ground';
import { LETTERING, placeLabels, widthOf, withoutSuburbs, type LabelRole, type Name } from './labels';
import type { Outline } from './plane';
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
const NAMED_BELOW = { towns: 5, regions: 36, statesInFull: 5 };
/** Square points of map to each town that is asked for. Many turn out to be suburbs, and get no label. */
const AREA_PER_TOWN = 1200;
/** And to each that is named. */
const AREA_PER_NAME = 6000;
const CITIES = 4;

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

/** Nothing where the name would not fit on the region's own land. */
function nameOf(region: Region, outlines: readonly Outline[], seen: Viewport, margin: number): Name[] {
  const { scale } = seen.camera;
  const view = visibleBox(seen.camera, seen.size);
  const shorten = region.level === 'us_state' && 1 / scale > NAMED_BELOW.statesInFull;
  const name = { role: 'region', text: shorten ? region.code.slice(-2) : region.name.toUpperCase() } as const;
  const needed = (widthOf(name) - 4) / scale;
  const [point, ...elsewhere] = outlines
    .filter((ring) => ring.right - ring.left > needed && overlap(ring, view))
    .sort((a, b) => b.points.length - a.points.length)
    .flatMap((ring) => clearingsOf(ring, view, (LETTERING.region.fontSize * 0.8) / scale))
    .filter(({ width }) => width > needed)
    .map(({ middle }) => toScreen(withMargin(seen, margin).camera, middle));
  return point ? [{ ...name, point, elsewhere }] : [];
}

export function LabelsLayer({ viewport, margin, ground, level, captions, obstacles }: Props): ReactElement {
  const { regions } = useApp().atlas;
  const colors = useColors();
  const { camera, size } = viewport;
  const seen = withMargin(viewport, -margin);
  const towns = useTowns(seen, 1 / camera.scale < NAMED_BELOW.towns);

  const townNames = withoutSuburbs(
    towns.flatMap((town): Name[] => {
      const point = pointOf(viewport, town);
      return point ? [{ role: 'town', text: town.name, point }] : [];
    }),
  );
  const outlinesOf = new Map(ground.regions.map(({ code, outlines }) => [code, outlines]));
  const named = [...regions.list(level), ...(level === 'us_state' ? regions.list('country') : [])];
  const regionNames = (1 / camera.scale < NAMED_BELOW.regions ? named : []).flatMap((region) => {
    const outlines = outlinesOf.get(region.code);
    return outlines ? nameOf(region, outlines, seen, margin) : [];
  });

  // A region's name can move out of a city's way, but not the other way round.
  const names = [
    ...captions,
    ...townNames.slice(0, CITIES),
    ...regionNames,
    ...townNames.slice(CITIES, (seen.size.width * seen.size.height) / AREA_PER_NAME),
  ];
  const edge = margin + 4;
  const frame = { left: edge, top: edge, right: size.width - edge, bottom: size.height - edge };
  return (
    <G>
      {placeLabels(names, obstacles, frame).map((label, index) => {
        const { role, text, point, x, y, anchor } = label;
        const { fontSize } = LETTERING[role];
        const setting = { ...FACES[role], fontSize, x, y: y + fontSize * 0.34, textAnchor: anchor };
        return (
          <G key={index} fill={role === 'caption' ? colors.ink : colors.map.label}>
            {role === 'town' && <Circle cx={point[0]} cy={point[1]} r={1.8} />}
            {/* A region's name lies on open land, but the others may cross a coast. */}
            {role !== 'region' && (
              <Text
                {...setting}
                fill="none"
                stroke={colors.surface}
                strokeOpacity={0.55}
                strokeWidth={2.5}
                strokeLinejoin="round"
              >
                {text}
              </Text>
            )}
            <Text {...setting} testID={`${role}-label`}>
              {text}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
