export const journalTables: readonly string[] = [
  `create table fixes (
    row integer primary key,
    id text not null unique,
    taken_at integer not null,
    deleted integer not null,
    vetted integer not null,
    verdict text,
    lat_e7 integer not null,
    lon_e7 integer not null,
    altitude_cm integer,
    utc_offset_min integer not null,
    track text not null,
    area text not null,
    thresholds text not null,
    sequence integer not null,
    accuracy_cm integer,
    vertical_accuracy_cm integer,
    speed_cmps integer,
    flight integer not null,
    source text not null,
    import_id text,
    stamp text not null,
    queued_at integer,
    uncorrected text,
    place text
  )`,
  'create index fixes_by_time on fixes (taken_at, id) where deleted = 0',
  "create index fixes_by_track on fixes (track, taken_at) where deleted = 0 and source in ('tracked', 'file')",
  "create index fixes_from_photos on fixes (taken_at) where deleted = 0 and source = 'photo'",
  'create index fixes_queued on fixes (row) where queued_at is not null',
  "create index fixes_set_aside on fixes (taken_at) where deleted = 0 and (vetted > 0 or verdict = 'never')",

  `create table marks (
    entity text not null,
    id text not null,
    field text not null,
    value text,
    stamp text not null,
    queued_at integer,
    primary key (entity, id, field)
  ) without rowid`,
  'create index marks_queued on marks (queued_at) where queued_at is not null',
  "create index marks_by_photo_fix on marks (value ->> 'fixId') where entity = 'photo_refs' and field = 'photo'",
  "create index marks_by_photo_event on marks (value ->> 'eventId') where entity = 'photo_refs' and field = 'photo'",

  'create table device_state (key text primary key, value text not null) without rowid',

  `create table spans (
    utc_day integer not null,
    position integer not null,
    local_day integer not null,
    track text not null,
    area text not null,
    first_at integer not null,
    last_at integer not null,
    lat_e7 integer not null,
    lon_e7 integer not null,
    away integer not null,
    left_behind integer not null,
    bests text not null,
    thresholds text not null,
    primary key (utc_day, position)
  ) without rowid`,

  `create table record_events (
    kind text not null,
    taken_at integer not null,
    fix_id text not null,
    local_day integer not null,
    utc_offset_min integer not null,
    value real not null,
    primary key (kind, taken_at, fix_id)
  ) without rowid`,
  'create index record_events_by_day on record_events (local_day, kind, value)',

  `create table dismissed_stays (
    event_id text primary key,
    from_at integer not null,
    to_at integer not null,
    seen_from integer not null,
    seen_to integer not null
  ) without rowid`,

  `create table region_visits (
    level text not null,
    code text not null,
    fix_id text not null,
    taken_at integer not null,
    local_day integer not null,
    primary key (level, code)
  ) without rowid`,

  `create table crossings (
    parallel text primary key,
    fix_id text not null,
    taken_at integer not null,
    local_day integer not null
  ) without rowid`,

  `create table trips (
    started_at integer primary key,
    ended_at integer not null,
    from_day integer not null,
    to_day integer not null,
    countries text not null,
    stops text not null
  )`,
];
