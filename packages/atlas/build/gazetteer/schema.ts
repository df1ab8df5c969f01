import { LARGE_TOWN } from '../../src/gazetteer-format';

/** B-trees only: SQLite has no R*Tree on the phone, and no full-text search in the browser. */
export const SCHEMA = `
  -- What the places of one city or state have in common. "terms" are the words that qualify a search.
  CREATE TABLE localities (id INTEGER PRIMARY KEY, city TEXT, state TEXT, country TEXT, us_state TEXT, terms TEXT);

  -- Ids, kinds and coordinates are coded as gazetteer-format.ts says. Reach and elevation are in metres.
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, reach INTEGER, locality INTEGER, lat INTEGER, lon INTEGER,
    population INTEGER, kind INTEGER, elevation INTEGER, name TEXT
  );
  CREATE INDEX large_towns ON places (population DESC, lat, lon) WHERE population >= ${LARGE_TOWN};
  CREATE TABLE well_known (place INTEGER PRIMARY KEY);

  CREATE TABLE names (key TEXT, place INTEGER, score INTEGER, PRIMARY KEY (key, place)) WITHOUT ROWID;
  CREATE TABLE shortlists (prefix TEXT, place INTEGER, score INTEGER, PRIMARY KEY (prefix, place)) WITHOUT ROWID;`;
