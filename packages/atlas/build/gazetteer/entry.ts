import type { PlaceKind } from '../../src/atlas';

/** A place on its way into the gazetteer. */
export interface Entry {
  kind: PlaceKind;
  name: string;
  lat: number;
  lon: number;
  country: string | null;
  usState: string | null;
  state: string | null;
  /** The city that it is part of. A town in its own right has none. */
  city?: string | null;
  elevationM?: number | null;
  /** Only of towns that may label a map. */
  population?: number;
  /** How far from its point a person is still there. Without it, the place never names a point. */
  reachKm?: number;
  wellKnown?: boolean;
  /** How likely it is to be meant: a town scores 10 × log10 of its population. Without it, it is never found. */
  weight?: number;
  /** Count as much as its name. */
  usualNames?: string[];
  /** Count for less, so that a foreign spelling of one town does not hide another's own name. */
  otherNames?: string[];
  /** Match only when typed whole, with this weight. */
  codes?: { values: string[]; weight: number };
}
