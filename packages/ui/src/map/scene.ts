import type { Bounds, RegionLevel } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import type { Kind } from '@milestones/core/records/kinds';

/** What a map opens on. */
export interface MapFrame {
  /** How our own map flattens the Earth. A globe gives way to the world if the points don't fit on one side. */
  projection: 'world' | 'globe' | 'usa';
  /** What has to be in view. With none, everything is. */
  points: readonly Position[];
  /** The least that the shorter side of the map spans, however close together the points are. */
  spanKm?: number;
  /** Points of the screen to leave around them: enough for a pin, unless given. */
  room?: number;
}

/** Every region of a level. */
export const wholeFrame = (level: RegionLevel): MapFrame => ({
  projection: level === 'us_state' ? 'usa' : 'world',
  points: [],
});

export interface MapPin {
  id: string;
  position: Position;
  look: Kind | 'home' | 'place';
  /** For screen readers. */
  label: string;
  /** Written by it on our own map: `above`, where a line runs through the place beside it. */
  caption?: { text: string; above: boolean };
  onPress?: () => void;
}

/** Runs along great circles from point to point. */
export interface MapLine {
  id: string;
  points: readonly Position[];
  color: string;
  width: number;
  /** On our own map. */
  dashed?: boolean;
}

export interface MapDot {
  id: string;
  position: Position;
  color: string;
  rim: string;
  radius: number;
  /** Written by it on our own map, if there is room. */
  name?: string | null;
  /** The width of the land that it stands in for. It gives way once that is large enough to see. */
  standsForKm?: number;
}

/** All that a map shows, whichever map draws it. */
export interface MapScene {
  frame: MapFrame;
  /** Whose borders are drawn: countries', unless given. */
  level?: RegionLevel;
  /** The colour of each filled region, by code. */
  fills?: ReadonlyMap<string, string>;
  /** The code of the region to outline. */
  selected?: string | null;
  /** A box of latitude and longitude to outline on our own map, with all beyond it faded. */
  reach?: Bounds;
  lines?: readonly MapLine[];
  dots?: readonly MapDot[];
  pins?: readonly MapPin[];
}

/** `kmPerPoint` is the map's scale there, which says how much ground a fingertip covers. */
export type MapPress = (position: Position, kmPerPoint: number) => void;

/** Land narrower than this many points is too small to see or to aim at. */
const SMALLEST_SHAPE = 10;

export const dotShows = (dot: MapDot, kmPerPoint: number): boolean =>
  (dot.standsForKm ?? 0) < SMALLEST_SHAPE * kmPerPoint;
