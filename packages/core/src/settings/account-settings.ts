import type { Position } from '@milestones/atlas/distance';
import { CompiledQuery } from 'kysely';
import { markOfRow } from '../storage/marks';
import type { Database, MarksTable } from '../storage/schema';
import { dayOfDate } from '../time/local-time';
import type { AccountSettings, PastHome } from './settings';

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  home: null,
  thresholdLatDeg: 0.1,
  thresholdLonDeg: 0.1,
  thresholdAltM: 50,
  units: 'metric',
  countFlights: false,
};

/** A database together with the settings that its rules run under. */
export interface Scope extends AccountSettings {
  db: Database;
  /** Oldest first. */
  pastHomes: PastHome[];
  /** Where home was on a local day. Trips are measured from this, and Farthest always from `home`. */
  homeOn(day: number): Position | null;
}

// Nearly every read and write starts with this, and building it costs more than running it.
const SCOPE_MARKS = CompiledQuery.raw("select * from marks where entity in ('settings', 'past_homes')");

export async function readScope(db: Database): Promise<Scope> {
  const { rows } = await db.executeQuery<MarksTable>(SCOPE_MARKS);
  const settings = { ...DEFAULT_ACCOUNT_SETTINGS };
  const pastHomes: PastHome[] = [];
  for (const mark of rows.map(markOfRow)) {
    if (mark.value === null) continue;
    if (mark.entity === 'past_homes') pastHomes.push({ ...mark.value, id: mark.id });
    else Object.assign(settings, { [mark.field]: mark.value });
  }
  pastHomes.sort((a, b) => (a.until + a.id < b.until + b.id ? -1 : 1));
  const lastDays = pastHomes.map(({ until }) => dayOfDate(until));
  return {
    ...settings,
    db,
    pastHomes,
    homeOn: (day) => pastHomes[lastDays.findIndex((last) => day <= last)] ?? settings.home,
  };
}

/** Runs several queries with no write between them. */
export function reading<T>(db: Database, read: (scope: Scope) => Promise<T>): Promise<T> {
  return db.connection().execute(async (connection) => read(await readScope(connection)));
}
