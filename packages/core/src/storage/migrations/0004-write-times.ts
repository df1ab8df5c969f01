export const writeTimeTables: readonly string[] = [
  ...['fixes', 'marks'].flatMap((table) => [
    `alter table ${table} add column written_at integer`,
    `update ${table} set written_at = sync_writes.written_at from sync_writes
      where sync_writes.written_at > 0 and ${table}.id between first_id and last_id
        and ${table}.stamp = sync_writes.stamp`,
  ]),
  'drop table sync_writes',

  'create table superseded_writes (written_at integer not null, fact text not null)',
  'create index superseded_writes_by_time on superseded_writes (written_at)',
];
