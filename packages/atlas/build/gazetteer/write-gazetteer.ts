import Database from 'better-sqlite3';
import {
  bandOf,
  ID_SLACK,
  IDS_PER_BAND,
  PLACE_KINDS,
  stepOf,
  UNITS_PER_DEGREE,
} from '../../src/gazetteer-format';
import type { Entry } from './entry';
import { SCHEMA } from './schema';
import { qualifierTerms, searchKeys } from './search-keys';
import { shortlists, type NameRow } from './shortlists';

function numberByPosition(entries: Entry[]): { id: number; entry: Entry }[] {
  let id = -1;
  return entries
    .map((entry) => ({ entry, wanted: bandOf(entry.lat) * IDS_PER_BAND + stepOf(entry.lon) }))
    .sort((a, b) => a.wanted - b.wanted)
    .map(({ entry, wanted }) => {
      id = Math.max(wanted, id + 1);
      if (id - wanted > ID_SLACK)
        throw new Error(`Too many places crowd around ${entry.name}. Raise ID_SLACK.`);
      return { id, entry };
    });
}

function tablesOf(entries: Entry[]): Record<string, unknown[][]> {
  const numbered = numberByPosition(entries);
  const localities = new Map<string, [id: number, ...unknown[]]>();
  const names: NameRow[] = [];

  function localityOf(entry: Entry): number {
    const fields = [entry.city ?? null, entry.state, entry.country, entry.usState];
    const row = localities.get(fields.join('|')) ?? [localities.size, ...fields, qualifierTerms(entry)];
    localities.set(fields.join('|'), row);
    return row[0];
  }

  const places = numbered.map(({ id, entry }) => [
    id,
    Math.round((entry.reachKm ?? 0) * 1000),
    localityOf(entry),
    Math.round(entry.lat * UNITS_PER_DEGREE),
    Math.round(entry.lon * UNITS_PER_DEGREE),
    entry.population ?? 0,
    PLACE_KINDS.indexOf(entry.kind),
    entry.elevationM ?? null,
    entry.name,
  ]);
  for (const { id, entry } of numbered) {
    for (const [key, score] of searchKeys(entry)) names.push([key, id, score]);
  }
  return {
    places,
    localities: [...localities.values()],
    well_known: numbered.filter(({ entry }) => entry.wellKnown).map(({ id }) => [id]),
    names,
    shortlists: shortlists(names),
  };
}

/** The bytes of gazetteer.db. */
export function writeGazetteer(entries: Entry[]): Uint8Array {
  const database = new Database(':memory:');
  database.exec(SCHEMA);
  database.transaction(() => {
    for (const [table, rows] of Object.entries(tablesOf(entries))) {
      const insert = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`);
      for (const row of rows) insert.run(row);
    }
  })();
  database.exec('VACUUM');
  const bytes = database.serialize();
  database.close();
  return bytes;
}
