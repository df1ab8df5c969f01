import { FOREVER } from '../fixes/counted';
import { parseEventId } from '../ids';
import { ALL_TIME, type Stale, type Stretch } from '../replay/stale';
import type { Scope } from '../settings/account-settings';
import { readMarks } from '../storage/marks';
import type { Tables } from '../storage/schema';
import { findStayEdge, stayOf, type Stay } from './stay';

type Extent = Tables['dismissed_stays'];

/** By event id, as the user's marks have them: before they are grown over the fixes that have arrived since. */
async function markedStays({ db, home }: Scope): Promise<Map<string, Stay>> {
  const stays = new Map<string, Stay>();
  for (const [id, dismissal] of await readMarks(db, 'record_events', 'dismissal')) {
    const event = parseEventId(id);
    if (event) stays.set(id, stayOf(event.fixId, event.kind, dismissal, home));
  }
  return stays;
}

async function storedExtents({ db }: Scope): Promise<Map<string, Extent>> {
  const rows = await db.selectFrom('dismissed_stays').selectAll().execute();
  return new Map(rows.map((row) => [row.event_id, row]));
}

const grown = (marked: Map<string, Stay>, extents: Map<string, Extent>): Stay[] =>
  [...marked].map(([id, stay]) => {
    const extent = extents.get(id);
    return extent ? { ...stay, from: extent.from_at, to: extent.to_at } : stay;
  });

export const readStays = async (scope: Scope): Promise<Stay[]> =>
  grown(await markedStays(scope), await storedExtents(scope));

/** `known` holds where every change lies after it: a stay that goes on is followed from where it had got to. */
async function findExtent(scope: Scope, id: string, stay: Stay, known: Extent | undefined): Promise<Extent> {
  if (stay.skipped)
    return { event_id: id, from_at: stay.from, to_at: stay.to, seen_from: FOREVER, seen_to: -FOREVER };
  const start = known
    ? { at: known.from_at, endedBy: known.seen_from }
    : await findStayEdge(scope, stay, 'from');
  const end = await findStayEdge(scope, known ? { ...stay, to: known.to_at } : stay, 'to');
  return {
    event_id: id,
    from_at: start.at,
    to_at: end.at,
    seen_from: start.endedBy ?? -FOREVER,
    seen_to: end.endedBy ?? FOREVER,
  };
}

/** Brings the stays up to date, and gives them with the times at which what they dismiss has changed. */
export async function regrowStays(
  scope: Scope,
  stale: Stale,
): Promise<{ stays: Stay[]; changed: Stretch[] }> {
  const [marked, extents] = [await markedStays(scope), await storedExtents(scope)];
  const changed: Stretch[] = [];
  const moved = (a: number, b: number): void => {
    if (a !== b) changed.push({ from: Math.min(a, b), to: Math.max(a, b) });
  };

  for (const id of stale.dismissedEvents) {
    const old = extents.get(id);
    // A skip can cover a whole import, wherever in time that lies.
    if (old?.seen_from === FOREVER || marked.get(id)?.skipped) changed.push(ALL_TIME);
    if (old) changed.push({ from: old.from_at, to: old.to_at });
    extents.delete(id);
    await scope.db.deleteFrom('dismissed_stays').where('event_id', '=', id).execute();
    // A corrected date may have moved the event's own fix out of its stay.
    const own = scope.db
      .selectFrom('fixes')
      .select('taken_at')
      .where('id', '=', parseEventId(id)?.fixId ?? '');
    for (const { taken_at: time } of await own.execute()) changed.push({ from: time, to: time });
  }

  for (const [id, stay] of marked) {
    const old = extents.get(id);
    const near = old ? stale.fixes.filter(({ from, to }) => from <= old.seen_to && to >= old.seen_from) : [];
    if (old && near.length === 0) continue;
    const known = old && near.every(({ from }) => from > old.to_at) ? old : undefined;
    const extent = await findExtent(scope, id, stay, known);
    if (old) {
      moved(old.from_at, extent.from_at);
      moved(old.to_at, extent.to_at);
    } else {
      changed.push({ from: extent.from_at, to: extent.to_at });
    }
    extents.set(id, extent);
    await scope.db.replaceInto('dismissed_stays').values(extent).execute();
  }
  return { stays: grown(marked, extents), changed };
}
