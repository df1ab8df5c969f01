/**
 * These tables have no foreign key to `users`, which would be checked once for every fix. Whatever writes or
 * deletes them holds the lock on the user's row instead.
 */
const factTable = (name: string, columns: string): string => `
  CREATE TABLE ${name} (
    user_id bigint NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    ${columns},
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX ON ${name} (user_id, version);
`;

export const markTable = (name: string, fields: Record<string, string>): string =>
  factTable(
    name,
    Object.entries(fields)
      .map(([field, type]) => `"${field}" ${type}, ${field}_stamp text COLLATE "C"`)
      .join(', '),
  );

export const facts = [
  `CREATE TABLE pushes (
    user_id bigint NOT NULL,
    version bigint NOT NULL,
    token bigint NOT NULL,
    PRIMARY KEY (user_id, version)
  );`,
  factTable(
    'fixes',
    `lat float8 NOT NULL,
    lon float8 NOT NULL,
    taken_at bigint NOT NULL,
    altitude_m float8,
    accuracy_m float8,
    vertical_accuracy_m float8,
    speed_mps float8,
    threshold_lat_deg float8 NOT NULL,
    threshold_lon_deg float8 NOT NULL,
    threshold_alt_m float8 NOT NULL,
    sequence integer NOT NULL,
    utc_offset_min smallint NOT NULL,
    flight boolean NOT NULL,
    deleted boolean NOT NULL,
    import_id uuid,
    source text NOT NULL,
    track text NOT NULL,
    stamp text COLLATE "C" NOT NULL`,
  ),
  markTable('settings', {
    home: 'jsonb',
    threshold_lat_deg: 'float8',
    threshold_lon_deg: 'float8',
    threshold_alt_m: 'float8',
    units: 'text',
    count_flights: 'boolean',
  }),
  markTable('past_homes', { home: 'jsonb' }),
  markTable('fix_edits', { verdict: 'text', time: 'jsonb', altitude: 'jsonb', place_name: 'text' }),
  markTable('record_events', { note: 'text', dismissal: 'jsonb' }),
  markTable('region_visits', { dismissal: 'jsonb' }),
  markTable('photo_refs', { photo: 'jsonb', thumb_url: 'text' }),
  markTable('trips', { title: 'jsonb' }),
  markTable('imports', { summary: 'jsonb' }),
  `CREATE TABLE thumbnails (
    user_id bigint NOT NULL,
    id uuid NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now(),
    jpeg bytea NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, id) REFERENCES photo_refs ON DELETE CASCADE
  );`,
].join('\n');
