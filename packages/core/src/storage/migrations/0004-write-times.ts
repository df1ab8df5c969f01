export const writeTimeTables: readonly string[] = [
  'alter table fixes add column written_at integer',
  // Each id range must be a search of the id index, or the cost is quadratic. `materialized` and `cross join` fix the
  // join order, and the unary `+` stops SQLite from building an index on `stamp`, which a whole import can share.
  `with pushed as materialized (
    select fixes.row, sync_writes.written_at from sync_writes cross join fixes
    where sync_writes.written_at > 0 and id between first_id and last_id and +fixes.stamp = sync_writes.stamp
  )
  update fixes set written_at = pushed.written_at from pushed where fixes.row = pushed.row`,

  'alter table marks add column written_at integer',
  'create index sync_writes_by_stamp on sync_writes (stamp)',
  `update marks set written_at = (
    select max(written_at) from sync_writes
    where written_at > 0 and stamp = marks.stamp and marks.id between first_id and last_id
  )`,
  'drop table sync_writes',

  'create table superseded_writes (written_at integer not null, fact text not null)',
  'create index superseded_writes_by_time on superseded_writes (written_at)',
];
