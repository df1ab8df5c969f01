import type { RegionLevel } from '@milestones/atlas/atlas';
import { onFirstUse } from '@milestones/atlas/on-first-use';
import { readSpots } from '../fixes/spots';
import { eventId } from '../ids';
import type { Journal } from '../journal';
import { links } from '../links';
import { coverPhotoId } from '../photos/cover';
import type { Thumbnails } from '../ports/thumbnails';
import type { WidgetCount, WidgetRecord, WidgetSnapshot } from '../ports/widgets';
import { ALL_KINDS, byKind, type Kind } from '../records/kinds';
import { standingEvents, type EventRow } from '../records/stored-events';
import { countRegions, type RegionCounts } from '../regions/regions';
import type { Database } from '../storage/schema';
import type { Format } from '../text/format';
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

/** A reader describes each record once, so it serves only for as long as nothing but fixes change. */
export function createSnapshotReader(
  journal: Journal,
  thumbnails: Thumbnails,
): () => Promise<WidgetSnapshot> {
  const { atlas, ledger } = journal;
  const settings = onFirstUse(() => journal.settings.get());
  const known: Partial<Record<Kind, EventRow & { record: WidgetRecord }>> = {};

  async function describe(db: Database, event: EventRow, format: Format): Promise<WidgetRecord> {
    const { kind, value, fix_id: fixId } = event;
    const id = eventId(fixId, kind);
    const spot = (await readSpots(db, atlas.places, [fixId]))(fixId);
    const photoId = await coverPhotoId(db, { fixId, eventId: id });
    const uri = photoId && (await thumbnails.uri(photoId));
    const place = format.place(spot, atlas.regions);
    return {
      value: format.value(kind, value),
      place: place.title,
      placeInFull: place.line,
      date: format.date(spot),
      link: links.record(id),
      photo: photoId && uri ? { id: photoId, uri } : null,
    };
  }

  async function readRecords(db: Database, format: Format): Promise<WidgetSnapshot['records']> {
    const standing = await standingEvents(db);
    for (const kind of ALL_KINDS) {
      const event = standing[kind];
      if (event?.fix_id === known[kind]?.fix_id && event?.value === known[kind]?.value) continue;
      known[kind] = event && { ...event, record: await describe(db, event, format) };
    }
    return byKind((kind) => known[kind]?.record ?? null);
  }

  return async () => {
    const format = sharedFormat(journal.ports.system.locale(), (await settings()).units);
    // Holding the connection, so that no write can take a fix away from under its event.
    const records = await ledger.db.connection().execute((db) => readRecords(db, format));
    return { records, regions: await readCounts(journal) };
  };
}
