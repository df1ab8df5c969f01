/** Candidates left unticked. Each is a dismissal, as a deleted record or visit is, that says it was skipped. */
import type { Stamp } from '@milestones/protocol/stamp';
import { eventId, parseEventId, visitId } from '../ids';
import type { Journal } from '../journal';
import type { Undo, Write } from '../ledger/ledger';
import { setUndoably } from '../ledger/undoable';
import { stayOf } from '../records/stay';
import { readScope } from '../settings/account-settings';
import { readMarks } from '../storage/marks';
import { offsetInZone } from '../time/zones';
import type { SkippedItem } from './imports';
import { DRAFT_STAMP } from './job';
import { SKIP_MARGIN_MS } from './review/kind-review';
import { LISTED_LEVELS } from './review/region-review';
import type { Skips } from './review/review';

export async function writeSkips(write: Write, { records, regions }: Skips, stamp: Stamp): Promise<void> {
  for (const stay of records) {
    const dismissal = { ...stay, stamp, track: stay.track.replace(DRAFT_STAMP, stamp) };
    await write.setMark('record_events', eventId(stay.fixId, stay.kind), 'dismissal', dismissal);
  }
  const earlier = await readMarks(write.db, 'region_visits', 'dismissal');
  for (const [id, lastAt] of regions) {
    // A visit that the user once deleted stays deleted, whatever becomes of this.
    const held = earlier.get(id) ?? { stamp, skipped: true, until: lastAt };
    await write.setMark('region_visits', id, 'dismissal', { ...held, until: Math.max(held.until, lastAt) });
  }
}

export async function readSkipped({ ledger: { db }, atlas }: Journal): Promise<SkippedItem[]> {
  const { home } = await readScope(db);
  const records = [...(await readMarks(db, 'record_events', 'dismissal'))].flatMap(([id, dismissal]) => {
    const event = parseEventId(id);
    if (!event || !dismissal.skipped) return [];
    const { kind, value, lat, lon, from, to, fixId } = stayOf(event.fixId, event.kind, dismissal, home);
    const takenAt = Math.min(from + SKIP_MARGIN_MS, to);
    const utcOffsetMin = offsetInZone(atlas.borders.locate(lat, lon).timeZone, lon, takenAt);
    return { id, kind, value, fixId, lat, lon, takenAt, utcOffsetMin };
  });
  const visits = await readMarks(db, 'region_visits', 'dismissal');
  const regions = LISTED_LEVELS.flatMap((level) => atlas.regions.list(level))
    .map((region) => ({ id: visitId(region.level, region.code), region }))
    .filter(({ id }) => visits.get(id)?.skipped);
  return [...records, ...regions];
}

export function includeSkipped({ ledger }: Journal, item: SkippedItem): Promise<Undo> {
  const entity = 'kind' in item ? 'record_events' : 'region_visits';
  return setUndoably(ledger, { entity, id: item.id, field: 'dismissal' }, () => null);
}
