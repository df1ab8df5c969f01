import type { Source } from '@milestones/protocol/fix';
import type { LocalTime } from '../time/local-time';

/** A fix as the user sees it: located, named, and with their corrections applied. */
export interface Spot extends LocalTime {
  fixId: string;
  lat: number;
  lon: number;
  altitudeM: number | null;
  accuracyM: number | null;
  verticalAccuracyM: number | null;
  source: Source;
  /** Region codes. */
  country: string | null;
  usState: string | null;
  continent: string | null;
  /** The user's name for it, or else the atlas's. Null with nothing in range. */
  placeName: string | null;
  /** The town around a landmark or airport, where that is not `placeName` itself. */
  city: string | null;
}
