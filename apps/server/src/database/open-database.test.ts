import { createTestDatabase } from '@milestones/test/servers/database';
import { idOf, stampOf } from '@milestones/test/sync/facts';
import { changedMarks } from '../sync/mark-tables';
import { openDatabase } from './open-database';

let database;
beforeEach(async () => (database = await createTestDatabase()));
afterEach(() => database.drop());

const ignoreConnectionLoss = () => undefined;

/** Migration 0003 only adds a table, so dropping that table reproduces the schema of 0002. */
async function createSchema0002() {
  await (await openDatabase(database.url, ignoreConnectionLoss)).destroy();
  await database.query(
    `DROP TABLE fix_origins; DELETE FROM kysely_migration WHERE name = '0003-fix-origins'`,
  );
}

test('marks stored under migration 0002 can be pulled after the upgrade', async () => {
  await createSchema0002();
  await database.query(
    `INSERT INTO record_events (user_id, id, version, note, note_stamp) VALUES (1, $1, 1, 'Windy', $2)`,
    [idOf(1), stampOf(1)],
  );

  const db = await openDatabase(database.url, ignoreConnectionLoss);
  const marks = await changedMarks(db, { userId: 1, after: 0, until: 1 });
  await db.destroy();

  expect(marks).toEqual([
    { entity: 'record_events', id: idOf(1), field: 'note', value: 'Windy', stamp: stampOf(1) },
  ]);
});
