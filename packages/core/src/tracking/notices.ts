import type { RegionCatalog, RegionLevel } from '@milestones/atlas/atlas';
import { links } from '../links';
import type { Notice } from '../ports/notifications';
import { KINDS } from '../records/kinds';
import type { RecordEvent } from '../records/records';
import type { RegionCounts, Visit } from '../regions/regions';
import type { Format } from '../text/format';

export type NewRecord = Pick<RecordEvent, 'id' | 'kind' | 'value' | 'spot'>;

/** What a region is called, and what it is called when it is counted apart. */
const NOUNS: Record<RegionLevel, [string, string]> = {
  us_state: ['state', 'region'],
  country: ['country', 'territory'],
  continent: ['continent', 'continent'],
};

/** Always under one id, so that each replaces the last: a road trip beats Farthest with every fix. */
export function recordsNotice(
  events: NewRecord[],
  sound: boolean,
  format: Format,
  regions: RegionCatalog,
): Notice {
  const [first] = events;
  const named = events.map(({ kind, value }) => `${KINDS[kind].title}: ${format.value(kind, value)}`);
  const latest = events.reduce((a, b) => (b.spot.takenAt > a.spot.takenAt ? b : a));
  return {
    id: 'records',
    title: events.length === 1 ? 'New record' : `${events.length} new records`,
    body: `${named.join(' · ')}\n${format.place(latest.spot, regions).line}`,
    link: links.record(first.id),
    sound,
  };
}

export function regionNotice(
  { id, region }: Pick<Visit, 'id' | 'region'>,
  counts: RegionCounts,
  format: Format,
): Notice {
  return {
    id,
    title: `New ${NOUNS[region.level][region.countedApart ? 1 : 0]}: ${region.name}`,
    body: `That makes ${format.regionCounts(counts)[region.level]}.`,
    link: links.region(region.level, region.code),
    sound: true,
  };
}
