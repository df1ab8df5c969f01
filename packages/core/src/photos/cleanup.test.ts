import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { createThumbnails } from '@milestones/test/stand-ins/thumbnails';
import { fixId } from '../ids';
import { startPhotoCleanup } from './cleanup';
import { addPhotoRef, sourcePhotoId } from './photo-refs';

test('a fix lists no thumbnails, and a wipe that was cut short is finished at the next start', async () => {
  const { journal } = await openTestJournal();
  const { ledger } = journal;
  const thumbnails = createThumbnails();
  const kill = startPhotoCleanup(ledger, thumbnails);
  const fix = fixId(0, 1, 2);
  const ref = { id: sourcePhotoId(fix), fixId: fix, eventId: null, takenAt: 0, lat: 1, lon: 2, addedAt: 0 };
  await ledger.write((write) => addPhotoRef(write, thumbnails, ref, Uint8Array.of(1)));
  await ledger.settled();

  const list = jest.spyOn(thumbnails, 'list');
  await journal.fixes.addByHand({ lat: 40, lon: -105, date: '2020-01-01' });
  await ledger.settled();
  expect(list).not.toHaveBeenCalled();

  kill();
  await ledger.write((write) => write.erase());
  await ledger.settled();
  expect(await thumbnails.list()).toEqual([ref.id]);

  startPhotoCleanup(ledger, thumbnails);
  ledger.announce();
  await ledger.settled();
  expect(await thumbnails.list()).toEqual([]);
  await journal.close();
});
