export const syncTables: readonly string[] = [
  `create table sync_refusals (
    entity text not null,
    id text not null,
    field text not null,
    stamp text not null,
    queued_at integer not null,
    reason text not null,
    primary key (entity, id, field)
  ) without rowid`,

  `create table sync_writes (
    written_at integer not null,
    stamp text not null,
    first_id text not null,
    last_id text not null,
    primary key (written_at, stamp, first_id, last_id)
  ) without rowid`,

  'create table sync_thumbnails (id text primary key, stamp text not null) without rowid',
  "create index marks_with_thumbnail on marks (stamp) where field = 'thumbUrl' and value is not null",
];
