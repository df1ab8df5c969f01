import type { RegionLevel } from '@milestones/atlas/atlas';
import type { Source } from '@milestones/protocol/fix';
import type { Entity } from '@milestones/protocol/marks';
import type { Generated, Kysely } from 'kysely';
import type { Kind } from '../records/kinds';

type Flag = 0 | 1;

export interface FixesTable {
  /** The order of arrival. */
  row: Generated<number>;
  id: string;
  lat_e7: number;
  lon_e7: number;
  /** These three hold the user's corrections, where there are any; `uncorrected` then holds them as measured. */
  taken_at: number;
  utc_offset_min: number;
  altitude_cm: number | null;
  uncorrected: string | null;
  sequence: number;
  accuracy_cm: number | null;
  vertical_accuracy_cm: number | null;
  speed_cmps: number | null;
  flight: Flag;
  source: Source;
  track: string;
  import_id: string | null;
  /** "latitude,longitude,altitude". */
  thresholds: string;
  deleted: Flag;
  stamp: string;
  /** When it was written, by this device's clock, while it waits to be pushed. */
  queued_at: number | null;
  /** The local write time, after the row has left the queue. Read it through `getLocalWriteTime`. */
  written_at: number | null;
  /** Derived: "state,country,continent". */
  area: string;
  /** Derived: GROUNDED, SPIKE or AIRBORNE. */
  vetted: number;
  /** Copied from the user's mark. */
  verdict: 'count' | 'never' | null;
  /** Derived: the atlas's [name, city] as JSON, once the fix has been shown. */
  place: string | null;
}

export interface MarksTable {
  entity: Entity;
  field: string;
  id: string;
  /** JSON, or NULL for a tombstone. Photo references are indexed by `value ->> 'fixId'`. */
  value: string | null;
  stamp: string;
  queued_at: number | null;
  written_at: number | null;
}

/** A track's unbroken run of counted fixes in one area, on one local and one UTC day, at home or away. */
export interface SpansTable {
  utc_day: number;
  /** Its place within the UTC day, by first fix. */
  position: number;
  local_day: number;
  track: string;
  area: string;
  first_at: number;
  last_at: number;
  /** Its farthest position from the home of the time. */
  lat_e7: number;
  lon_e7: number;
  away: Flag;
  /** From a device that stayed at home during a trip. */
  left_behind: Flag;
  /** JSON, by kind: the best value, and the least threshold. They let a replay skip the day. */
  bests: string;
  thresholds: string;
}

export interface Tables {
  fixes: FixesTable;
  marks: MarksTable;
  /** `fact` is a fix or a mark as JSON. */
  superseded_writes: { written_at: number; fact: string };
  /** Origins, as JSON, that a merge has discarded and that no `fix_origins` mark records yet. */
  displaced_origins: { fix_id: string; origin: string };
  device_state: { key: string; value: string };
  spans: SpansTable;
  record_events: {
    kind: Kind;
    taken_at: number;
    fix_id: string;
    local_day: number;
    utc_offset_min: number;
    value: number;
  };
  /** `seen_from` and `seen_to` are how far out the fixes reach that decided the stay. */
  dismissed_stays: { event_id: string; from_at: number; to_at: number; seen_from: number; seen_to: number };
  region_visits: { level: RegionLevel; code: string; fix_id: string; taken_at: number; local_day: number };
  crossings: { parallel: string; fix_id: string; taken_at: number; local_day: number };
  trips: {
    started_at: number;
    ended_at: number;
    from_day: number;
    to_day: number;
    /** JSON: country codes, and the [lat, lon, name] of its main stops. */
    countries: string;
    stops: string;
  };
}

/** A feature with tables of its own reaches them through `db.$extendTables()`. */
export type Database = Kysely<Tables>;
