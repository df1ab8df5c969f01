import type { Bounds } from '@milestones/atlas/atlas';
import { KM_PER_DEGREE, type Position } from '@milestones/atlas/distance';
import type { MultiPolygon } from 'geojson';
import {
  createContext,
  createElement,
  use,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useRead } from '../state/read';
import type { Scheme } from '../theme/colors';
import { SchemeContext, useColors } from '../theme/theme';
import { centreOf, degreesWide } from './bounds';
import { Measured } from './measured';
import { nativeBounds } from './native-bounds';
import { overlayShapes } from './overlay-shapes';
import { Pin } from './pin';
import { dotShows, type MapDot, type MapLine } from './scene';
import { frameKey } from './steady-frame';
import type { Size } from './vector/camera';
import { VectorMap, type MapViewProps } from './vector-map';

export interface NativeArea {
  code: string;
  /** Cut at ±180°. */
  geometry: MultiPolygon;
  fill: string;
  stroke: string;
}

/** The middle of a map, and the degrees that it spans. */
export type NativeView = Position & { latSpan: number; lonSpan: number };

/** A scene in the terms of a platform's map, which brings its own land, sea and names. */
export interface NativeMapProps {
  size: Size;
  opening: NativeView;
  scheme: Scheme;
  label: string;
  areas: readonly NativeArea[];
  lines: readonly MapLine[];
  /** Each view is centred on its position, and lies over those before it. */
  markers: readonly {
    id: string;
    position: Position;
    view: ReactElement;
    label?: string;
    onPress?: () => void;
  }[];
  onPress(position: Position): void;
  onRest(view: NativeView): void;
}

export type NativeMap = ComponentType<NativeMapProps>;

/** An entry point provides the platform's map, where there is one. */
export const NativeMapContext = createContext<NativeMap | null>(null);

/** Alpha that lets the platform's names be read through a fill. */
const SEE_THROUGH = '8C';

function Dot({ radius, color, rim }: MapDot): ReactElement {
  const width = 2 * radius + 2;
  return (
    <View
      style={{
        width,
        height: width,
        borderRadius: width,
        borderWidth: 1,
        borderColor: rim,
        backgroundColor: color,
      }}
    />
  );
}

type PlatformMapProps = MapViewProps & { map: NativeMap; size: Size; bounds: Bounds };

function PlatformMap({ map, scene, label, size, bounds, onPress }: PlatformMapProps): ReactElement {
  const { level = 'country', fills, selected, lines = [], dots = [], pins = [] } = scene;
  const colors = useColors();
  const opening = { ...centreOf(bounds), latSpan: bounds.north - bounds.south, lonSpan: degreesWide(bounds) };
  const [view, onRest] = useState(opening);
  const kmPerPoint = (view.latSpan * KM_PER_DEGREE) / size.height;
  const { data: shapes } = useRead(
    ['overlay shapes', level, bounds],
    (app) => overlayShapes(app.shapes, level, bounds),
    {
      follows: 'nothing',
      enabled: fills !== undefined,
    },
  );
  const areas = useMemo(
    () =>
      (shapes ?? [])
        .filter(({ code }) => fills?.has(code) || code === selected)
        .map(({ code, geometry }) => ({
          code,
          geometry,
          fill: fills?.has(code) ? `${fills.get(code)}${SEE_THROUGH}` : 'transparent',
          stroke: code === selected ? colors.map.selected : colors.accent,
        })),
    [shapes, fills, selected, colors],
  );
  const press = (position: Position): void => onPress?.(position, kmPerPoint);
  const markers = [
    ...dots
      .filter((dot) => dotShows(dot, kmPerPoint))
      .map((dot) => ({ ...dot, view: <Dot {...dot} />, onPress: () => press(dot.position) })),
    ...pins.map((pin) => ({ ...pin, view: <Pin look={pin.look} /> })),
  ];
  const scheme = use(SchemeContext);
  return createElement(map, { size, opening, scheme, label, areas, lines, markers, onPress: press, onRest });
}

/** A map to explore: the platform's where there is one that can show the frame, and otherwise our own. */
export function MapView(props: MapViewProps): ReactElement {
  const map = use(NativeMapContext);
  const { frame } = props.scene;
  const bounds = map && nativeBounds(frame);
  if (!map || !bounds) return <VectorMap {...props} />;

  return (
    <Measured style={props.style} testID={props.testID}>
      {(size) => <PlatformMap key={frameKey(frame)} {...props} {...{ map, size, bounds }} />}
    </Measured>
  );
}
