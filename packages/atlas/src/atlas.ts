import type { LineString, MultiPolygon, Polygon } from 'geojson';

export type RegionLevel = 'us_state' | 'country' | 'continent';

/** Where a point lies. Every field is null in the open ocean. */
export interface Area {
  /** ISO 3166-1, the most specific code, plus XK. */
  readonly country: string | null;
  /** Such as "US-CO". */
  readonly usState: string | null;
  /** AF, AN, AS, EU, NA, OC or SA. */
  readonly continent: string | null;
  readonly timeZone: string | null;
}

export interface Borders {
  /** Changes whenever an answer of the atlas might. */
  readonly version: string;
  /** Allocates nothing: equal answers are the same object. */
  readonly locate: (lat: number, lon: number) => Area;
  /** The airport whose grounds hold the point: the nearest within 4 km. */
  airportAt(lat: number, lon: number): { elevationM: number | null } | null;
  /** Metres of mean sea level above the WGS 84 ellipsoid, by EGM96. */
  geoidHeightM(lat: number, lon: number): number;
}

export interface Region {
  readonly level: RegionLevel;
  readonly code: string;
  readonly name: string;
  /** Shown, but counted apart: a dependent territory or Antarctica among countries, DC among states. */
  readonly countedApart: boolean;
  /** A point that `locate` puts in this region: its capital or main town where it has one. */
  readonly lat: number;
  readonly lon: number;
}

export interface RegionCatalog {
  /** Ordered by name. Holds every code that `locate` can give. */
  list(level: RegionLevel): readonly Region[];
  /** Throws on a code that `list` lacks. */
  get(level: RegionLevel, code: string): Region;
}

export type PlaceKind =
  | 'town'
  | 'airport'
  | 'country'
  | 'us_state'
  | 'landmark'
  | 'park'
  | 'summit'
  | 'pass'
  | 'cape'
  | 'extreme'
  | 'coordinates';

export interface Place {
  lat: number;
  lon: number;
  name: string;
  city: string | null;
  state: string | null;
  country: string | null;
  countryCode: string | null;
  kind: PlaceKind;
  elevationM: number | null;
}

/** `west` exceeds `east` where the box crosses the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface PlaceLookup {
  /** The likeliest first. Pasted coordinates are a result too. */
  search(text: string, limit: number): Promise<Place[]>;
  /** What a person would call the spot, never across a border from it. Null with nothing in range. */
  reverse(lat: number, lon: number): Promise<Place | null>;
  /** The largest towns in a box, to label a map with. */
  townsIn(bounds: Bounds, limit: number): Promise<Place[]>;
  /** Notable places, capitals and great cities: a thousand or two, read once. */
  wellKnown(): Promise<readonly Place[]>;
}

/** One island, lake or river, which a map can skip for being out of view. */
export interface Part {
  readonly bounds: Bounds;
  /** Decoded when first read. */
  readonly geometry: Polygon | LineString;
}

/** A region as drawn: cut at ±180°, and wound as d3-geo expects. */
export interface Shape {
  readonly code: string;
  /** The plain extremes of its coordinates, so Russia's run from −180° to 180°. */
  readonly bounds: Bounds;
  /** Decoded when first read. */
  readonly geometry: MultiPolygon;
  /** The same, a polygon at a time. */
  readonly parts: readonly Part[];
}

/** `coarse` suits a whole-world view and `fine` a close one. */
export type Detail = 'coarse' | 'fine';

/** What makes an inland place recognisable. */
export interface Scenery {
  readonly lakes: readonly Part[];
  readonly rivers: readonly Part[];
  /** Within the United States, Canada, Brazil and Australia. */
  readonly stateLines: readonly Part[];
}

export interface Shapes {
  /** Leaves out regions too small to see at this detail. Decoded on first use, then kept. */
  load(level: RegionLevel, detail: Detail): Promise<readonly Shape[]>;
  scenery(detail: Detail): Promise<Scenery>;
}

/** The bundled files, which each platform reaches in its own way. */
export interface AtlasFiles {
  readAsset(name: 'borders' | 'shapes'): Promise<Uint8Array>;
  /** Read-only. */
  openGazetteer(): Promise<{ all<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]> }>;
}

/** Map shapes are opened apart from this, so that a background wake never loads them. */
export interface Atlas {
  borders: Borders;
  regions: RegionCatalog;
  places: PlaceLookup;
}
