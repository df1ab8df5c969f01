import type { RegionLevel } from '@milestones/atlas/atlas';
import type { Journal } from '../journal';
import { links } from '../links';
import { coverPhotoId } from '../photos/cover';
import type { Thumbnails } from '../ports/thumbnails';
import type { WidgetCount, WidgetRecord, WidgetSnapshot } from '../ports/widgets';
import { ALL_KINDS, byKind } from '../records/kinds';
import type { RecordEvent } from '../records/records';
import { countRegions, type RegionCounts } from '../regions/regions';
import { sharedFormat } from '../text/shared-format';

async function readCounts({ regions, atlas }: Journal): Promise<WidgetSnapshot['regions']> {
  const visited = await regions.counts();
  const count = (name: keyof RegionCounts, level: RegionLevel): WidgetCount => ({
    visited: visited[name],
    total: countRegions(atlas.regions.list(level).map((region) => ({ region })))[name],
  });
  return {
    countries: count('countries', 'country'),
    usStates: count('usStates', 'us_state'),
    continents: count('continents', 'continent'),
  };
}

export async function readSnapshot(journal: Journal, thumbnails: Thumbnails): Promise<WidgetSnapshot> {
  const { units } = await journal.settings.get();
  const format = sharedFormat(journal.ports.system.locale(), units);

  async function describe({ id, kind, value, spot }: RecordEvent): Promise<WidgetRecord> {
    const photoId = await coverPhotoId(journal.ledger.db, { fixId: spot.fixId, eventId: id });
    const uri = photoId && (await thumbnails.uri(photoId));
    const place = format.place(spot, journal.atlas.regions);
    return {
      value: format.value(kind, value),
      place: place.title,
      placeInFull: place.line,
      date: format.date(spot),
      link: links.record(id),
      photo: photoId && uri ? { id: photoId, uri } : null,
    };
  }

  const current = await journal.records.current();
  const records = byKind<WidgetRecord | null>(() => null);
  for (const kind of ALL_KINDS) records[kind] = current[kind] && (await describe(current[kind]));
  return { records, regions: await readCounts(journal) };
}
