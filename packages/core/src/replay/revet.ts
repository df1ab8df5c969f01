import type { Airports } from '../fixes/flights';
import { fixesOfTrack, readTrack, withNeighbours, type StoredTrack } from '../fixes/stored-track';
import { AIRBORNE, GROUNDED, SPIKE } from '../fixes/track';
import { CONTEXT, isCalm, vetTrack } from '../fixes/vet';
import { anyOf } from '../storage/bulk';
import type { Database } from '../storage/schema';
import { pagesOfDays } from './pages';
import { joined, type Stale, type Stretch } from './stale';

const widened = ({ from, to }: Stretch): Stretch => ({ from: from - CONTEXT.ms, to: to + CONTEXT.ms });

/** Each page of a track whose verdicts some changes could bear on, with as much of the track as those depend on. */
export async function* pagesToVet(
  db: Database,
  name: string,
  changes: Stretch[],
): AsyncGenerator<{ page: Stretch; track: StoredTrack }> {
  const fixes = fixesOfTrack(db, name);
  const affected: Stretch[] = [];
  for (const change of joined(changes)) affected.push(widened(await withNeighbours(fixes, change)));
  for (const stretch of joined(affected)) {
    for await (const page of pagesOfDays(fixes, stretch))
      yield { page, track: await readTrack(db, fixes, await withNeighbours(fixes, widened(page))) };
  }
}

/** Spares an ordinary tracked fix the vetting of its whole day, whose cost would grow with every fix. */
async function isUneventful(db: Database, name: string, [change, ...more]: Stretch[]): Promise<boolean> {
  if (more.length > 0 || change.to - change.from > CONTEXT.ms) return false;
  const fixes = fixesOfTrack(db, name);
  const around = await readTrack(db, fixes, await withNeighbours(fixes, widened(change)));
  return around.vetted.every((verdict) => verdict === GROUNDED) && isCalm(around);
}

/** Vets again every fix whose verdict a change could bear on, and makes stale those whose verdict changes. */
export async function revet(db: Database, stale: Stale, airports: Airports): Promise<void> {
  for (const [name, changes] of stale.tracks) {
    if (await isUneventful(db, name, changes)) continue;
    for await (const { page, track } of pagesToVet(db, name, changes)) {
      const changed: Record<number, number[]> = { [GROUNDED]: [], [SPIKE]: [], [AIRBORNE]: [] };
      vetTrack(track, airports).forEach((verdict, fix) => {
        const time = track.takenAt[fix];
        if (verdict === track.vetted[fix] || time < page.from || time > page.to) return;
        changed[verdict].push(track.row[fix]);
        stale.touch(time);
      });
      for (const [verdict, rows] of Object.entries(changed)) {
        if (rows.length === 0) continue;
        await db
          .updateTable('fixes')
          .set({ vetted: Number(verdict) })
          .where('row', 'in', anyOf(rows))
          .execute();
      }
    }
  }
}
