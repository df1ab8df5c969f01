import { byTime, FOREVER, scanCounted } from '../../fixes/counted';
import { eventId } from '../../ids';
import { readContenders } from '../../records/contenders';
import { readStays } from '../../records/dismissed-stays';
import { byKind } from '../../records/kinds';
import { followStay, type Stay } from '../../records/stay';
import { readMarks } from '../../storage/marks';
import type { Job } from '../job';
import type { Standing } from '../thinning/record-steps';
import { walkFrom, type NewFixes } from './new-fixes';

/** All that is needed where there is no new fix to judge. */
export const NO_STANDING: Standing = { stays: [], contenders: byKind(() => []) };

export async function readStanding(job: Job): Promise<Standing> {
  const stays = await readStays(job);
  return { stays, contenders: await readContenders(job, stays, new Set()) };
}

/** Follows one end of a stay through the stored fixes and the new ones together. */
async function edgeOf(stay: Stay, end: 'from' | 'to', fixes: NewFixes, job: Job): Promise<number> {
  const step = end === 'to' ? 1 : -1;
  const edge = followStay(stay, end, job.home);
  const added = walkFrom(fixes, stay[end], step);
  let next = added.next().value;
  for await (const page of scanCounted(job, stay[end], step * FOREVER)) {
    for (const stored of page.filter(({ id }) => !fixes.remeasured.has(id))) {
      for (; next && byTime(next, stored) * step < 0; next = added.next().value)
        if (!edge.take(next)) return edge.at;
      if (!edge.take(stored)) return edge.at;
    }
    await job.pace();
  }
  while (next && edge.take(next)) next = added.next().value;
  return edge.at;
}

/** The standing once the new fixes are in: the stay around a record that the user deleted takes in its near twins. */
export async function standingWith(fixes: NewFixes, before: Standing, job: Job): Promise<Standing> {
  const marks = await readMarks(job.db, 'record_events', 'dismissal');
  const stays: Stay[] = [];
  for (const stay of before.stays) {
    const marked = { ...stay, ...marks.get(eventId(stay.fixId, stay.kind)) };
    if (stay.skipped) stays.push(stay);
    else
      stays.push({
        ...stay,
        from: await edgeOf(marked, 'from', fixes, job),
        to: await edgeOf(marked, 'to', fixes, job),
      });
  }
  const moved = stays.some(
    ({ from, to }, at) => from !== before.stays[at].from || to !== before.stays[at].to,
  );
  if (!moved && fixes.remeasured.size === 0) return before;
  return { stays, contenders: await readContenders(job, stays, new Set(fixes.remeasured.keys())) };
}
