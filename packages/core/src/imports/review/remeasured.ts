import type { StoredTrack } from '../../fixes/stored-track';
import type { Track } from '../../fixes/track';
import { vetTrack } from '../../fixes/vet';
import { pagesToVet } from '../../replay/revet';
import type { Stretch } from '../../replay/stale';
import { anyOf } from '../../storage/bulk';
import { fixOfRow } from '../../storage/fix-rows';
import { addTo, type Job } from '../job';
import { trackOf } from '../staging/vet-pieces';
import type { StoredFix } from '../thinning/additions';

function withMeasurements(stored: StoredTrack, measured: Map<number, StoredFix>): Track {
  const places = stored.row.flatMap((row, at) => (measured.has(row) ? at : []));
  const track = trackOf(stored.row.flatMap((row) => measured.get(row)?.fix ?? []));
  for (const name of Object.keys(track) as (keyof Track)[]) {
    const column = Array.from(stored[name]);
    places.forEach((at, index) => (column[at] = track[name][index]));
    track[name] = column;
  }
  return track;
}

/** The stored fixes that better measurements will change: their own, and neighbours whose verdict hangs on them. */
export async function remeasure(
  better: readonly StoredFix[],
  { db, borders, pace }: Job,
): Promise<StoredFix[]> {
  const changed = new Map<number, StoredFix>();
  const times = new Map<string, Stretch[]>();
  for (const stored of better) {
    changed.set(stored.row, stored);
    addTo(times, stored.track, { from: stored.fix.takenAt, to: stored.fix.takenAt });
  }
  for (const [name, changes] of times) {
    for await (const { page, track } of pagesToVet(db, name, changes)) {
      const verdicts = new Map<number, number>();
      vetTrack(withMeasurements(track, changed), borders).forEach((verdict, at) => {
        const [row, time] = [track.row[at], track.takenAt[at]];
        const differs = verdict !== (changed.get(row)?.vetted ?? track.vetted[at]);
        if (differs && time >= page.from && time <= page.to) verdicts.set(row, verdict);
      });
      const rows = db
        .selectFrom('fixes')
        .selectAll()
        .where('row', 'in', anyOf([...verdicts.keys()]));
      for (const held of await rows.execute()) {
        const { row, thresholds } = held;
        const fix = changed.get(row)?.fix ?? fixOfRow(held);
        changed.set(row, { fix, row, track: name, thresholds, vetted: verdicts.get(row) ?? held.vetted });
      }
      await pace();
    }
  }
  return [...changed.values()];
}
