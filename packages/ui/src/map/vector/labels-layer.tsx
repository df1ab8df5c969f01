import type { Place, Region } from '@milestones/atlas/atlas';
import { useMemo, type ReactElement } from 'react';
import { Circle, G, Text, type TextProps } from 'react-native-svg';
import { useApp } from '../../state/app';
import { useRead } from '../../state/read';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { PIN_SIZE } from '../pin';
import { dotShows, type MapPin, type MapScene } from '../scene';
import { overlap, squareAt, toScreen, visibleBox, type Box, type Point } from './camera';
import { clearingsOf } from './clearings';
import type { Ground } from './ground';
import {
  boxesAlong,
  LETTERING,
  placeLabels,
  widthOf,
  withoutSuburbs,
  type LabelRole,
  type Name,
} from './labels';
import type { Outline } from './plane';
import { pointOf, visibleBounds, withMargin, type Viewport } from './viewport';

interface Props {
  viewport: Viewport;
  /** How much of the viewport, on every side, is out of sight and gets no lettering. */
  margin: number;
  ground: Ground;
  scene: MapScene;
  /** Those in view, where they are drawn. */
  pins: (MapPin & { point: Point })[];
  /** Where the controls lie. */
  covered?: Box[];
}

const FACES: Record<LabelRole, TextProps> = {
  caption: { fontFamily: FONTS.serif },
  stop: { fontFamily: FONTS.serif },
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
/** How far a region's name may move from the middle to clear a route, as shares of the room to spare. */
const ASIDE = [0, 0.2, -0.2, 0.42, -0.42];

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
    .flatMap(({ middle: [x, y], width }) => ASIDE.map((by): Point => [x + by * (width - needed), y]))
    .map((at) => toScreen(withMargin(seen, margin).camera, at));
  return point ? [{ ...name, point, elsewhere }] : [];
}

/** The names that a scene brings: its pins' and its dots'. */
function ownNames({ scene, pins, viewport }: Props): Name[] {
  const captions = pins.flatMap(({ caption, point }): Name[] =>
    caption ? [{ role: 'caption', ...caption, point }] : [],
  );
  const stops = (scene.dots ?? []).flatMap((dot): Name[] => {
    const { name, position } = dot;
    const point = name && dotShows(dot, 1 / viewport.camera.scale) ? pointOf(viewport, position) : null;
    if (!name || !point) return [];
    const over = pins.find((pin) => overlap(squareAt(pin.point, PIN_SIZE / 2), squareAt(point, 0)));
    return [{ role: 'stop', text: name, point: over?.point ?? point, gap: over && LETTERING.caption.gap }];
  });
  return [...captions, ...stops];
}

export function LabelsLayer(props: Props): ReactElement {
  const { viewport, margin, ground, scene, pins, covered = [] } = props;
  const { level = 'country', lines = [] } = scene;
  const own = ownNames(props);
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
  ).filter((town) => !own.some(({ text }) => text === town.text));
  const regionNames = useMemo(() => {
    if (1 / viewport.camera.scale >= NAMED_BELOW.regions) return [];
    const outlinesOf = new Map(ground.regions.map(({ code, outlines }) => [code, outlines]));
    const named = [...regions.list(level), ...(level === 'us_state' ? regions.list('country') : [])];
    return named.flatMap((region) => {
      const outlines = outlinesOf.get(region.code);
      return outlines ? nameOf(region, outlines, withMargin(viewport, -margin), margin) : [];
    });
  }, [ground, regions, level, viewport, margin]);

  // A region's name can move out of a city's way, but not the other way round.
  const names = [
    ...own,
    ...townNames.slice(0, CITIES),
    ...regionNames,
    ...townNames.slice(CITIES, (seen.size.width * seen.size.height) / AREA_PER_NAME),
  ];
  const edge = margin + 4;
  const frame = { left: edge, top: edge, right: size.width - edge, bottom: size.height - edge };
  const obstacles = [
    ...covered,
    ...pins.map(({ point }) => squareAt(point, PIN_SIZE / 2)),
    ...own.map(({ point }) => squareAt(point, 4)),
  ];
  const crossed = lines
    .flatMap(({ points }) => viewport.plane.follow(points, camera, size))
    .flatMap(boxesAlong);
  return (
    <G>
      {placeLabels(names, obstacles, frame, crossed).map((label, index) => {
        const { role, text, point, x, y, anchor } = label;
        const { fontSize } = LETTERING[role];
        const setting = { ...FACES[role], fontSize, x, y: y + fontSize * 0.34, textAnchor: anchor };
        return (
          <G key={index} fill={role === 'town' || role === 'region' ? colors.map.label : colors.ink}>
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
