import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { App } from '../app';
import { KINDS } from '../records/kinds';
import { countRegions } from '../regions/regions';
import { localDate } from '../time/local-time';
import { rangeOfPeriod, type Period } from '../time/period';
import { readAlbum } from '../year/album';
import { readYearReview } from '../year/year-review';
import type { Card, CardSubject, RecordCard, RegionsCard, YearCard } from './cards';
import { blurredDistanceKm, readIsPublic, WEEKEND_ZONE_KM } from './home-privacy';

const YEAR_PHOTOS = 4;

const byName = (a: { region: Region }, b: { region: Region }): number =>
  a.region.name.localeCompare(b.region.name);

async function recordCard(app: App, eventId: string): Promise<RecordCard | null> {
  const event = await app.records.get(eventId);
  if (!event) return null;
  const { kind, spot } = event;
  const card = {
    type: 'record',
    kind,
    current: event.standing === 'current',
    date: localDate(spot),
  } as const;
  const isPublic = await readIsPublic(app);
  // Its latitude or longitude would be home's, and its altitude or its photo a good clue.
  if (!isPublic(spot)) return { ...card, spot: null, value: null, photos: [] };

  const { home, units } = await app.settings.get();
  return {
    ...card,
    spot,
    value: KINDS[kind].measures === 'distance' ? home && blurredDistanceKm(home, spot, units) : event.value,
    photos: await readAlbum(app.photos, [{ fixId: spot.fixId, eventId }], { most: 1, allows: isPublic }),
  };
}

async function regionsCard(app: App, level: RegionLevel, period: Period | null): Promise<RegionsCard | null> {
  const visits = await app.regions.visits(period ? rangeOfPeriod(period) : undefined);
  const regions = visits.sort(byName).flatMap(({ region }) => (region.level === level ? region : []));
  return regions.length > 0
    ? { type: 'regions', level, period, regions, counts: countRegions(visits) }
    : null;
}

async function yearCard(app: App, year: number): Promise<YearCard | null> {
  const review = await readYearReview(app, year);
  if (!review) return null;
  const isPublic = await readIsPublic(app);
  const atHome = review.records.flatMap(({ spot }) => (isPublic(spot) ? [] : spot.fixId));
  const subjects = review.photoSubjects.filter(({ fixId }) => !atHome.includes(fixId));
  return {
    type: 'year',
    year,
    totals: review.totals,
    countries: review.countries.sort(byName).map(({ region, first }) => ({ region, first })),
    destinations: review.trips
      .map(({ centre }) => centre)
      .filter((centre) => isPublic(centre, WEEKEND_ZONE_KM)),
    photos: await readAlbum(app.photos, subjects, { most: YEAR_PHOTOS, allows: isPublic }),
  };
}

/** Null where there is nothing to show. */
export function readCard(app: App, subject: CardSubject): Promise<Card | null> {
  switch (subject.type) {
    case 'record':
      return recordCard(app, subject.eventId);
    case 'regions':
      return regionsCard(app, subject.level, subject.period);
    case 'year':
      return yearCard(app, subject.year);
  }
}
