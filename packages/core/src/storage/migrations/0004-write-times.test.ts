import { connectTo } from '@milestones/test/node/storage';
import { fixOf, idOf, stampOf } from '@milestones/test/sync/facts';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '../open-database';
import { getLocalWriteTime } from '../write-time';
import { journalTables } from './0001-journal';
import { photoTables } from './0002-photos';
import { syncTables } from './0003-sync';

const PUSHED_WRITE_TIME = 1000;
const QUEUED_WRITE_TIME = 2000;

/** Each table has a pushed local write, a pulled row and a queued local write, in id order. */
function createVersion3Database() {
  const sqlite = new Sqlite(':memory:');
  sqlite.exec([...journalTables, ...photoTables, ...syncTables, 'pragma user_version = 3'].join(';'));
  const insertFix = sqlite.prepare(`
    insert into fixes (id, stamp, queued_at, taken_at, deleted, vetted, lat_e7, lon_e7, utc_offset_min, track, area,
      thresholds, sequence, flight, source)
    values (?, ?, ?, 1577836800000, 0, 0, 400000000, -1050000000, -420, 'phone', 'US-CO,US,NA', '0.1,0.1,50', 0, 0,
      'tracked')`);
  const insertMark = sqlite.prepare(`insert into marks values ('record_events', ?, 'note', '"Windy"', ?, ?)`);
  for (const [index, queuedAt] of [null, null, QUEUED_WRITE_TIME].entries()) {
    insertFix.run(fixOf(index).id, stampOf(index), queuedAt);
    insertMark.run(idOf(index), stampOf(index), queuedAt);
  }
  const insertSyncWrite = sqlite.prepare('insert into sync_writes values (?, ?, ?, ?)');
  insertSyncWrite.run(PUSHED_WRITE_TIME, stampOf(0), idOf(0), fixOf(2).id);
  return sqlite;
}

const readRows = (sqlite, table) => sqlite.prepare(`select * from ${table} order by id`).all();

describe.each(['fixes', 'marks'])('migrating %s from version 3', (table) => {
  test('preserves every column of every row', async () => {
    const sqlite = createVersion3Database();
    const expectedRows = readRows(sqlite, table);

    await openDatabase(connectTo(sqlite));

    expect(readRows(sqlite, table)).toMatchObject(expectedRows);
  });

  test('preserves the local write times', async () => {
    const sqlite = createVersion3Database();

    await openDatabase(connectTo(sqlite));

    expect(readRows(sqlite, table).map(getLocalWriteTime)).toEqual([
      PUSHED_WRITE_TIME,
      null,
      QUEUED_WRITE_TIME,
    ]);
  });
});
