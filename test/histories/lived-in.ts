import type { App } from '@milestones/core/app';
import { eventId, fixId } from '@milestones/core/ids';
import { MINUTE_MS } from '@milestones/core/time/local-time';
import type { PhotoLibraryStandIn } from '../stand-ins/photo-library';
import { at, flight } from './legs';

export const AWKWARD_NOTE = '=1+1, <b>"fjord" & fjell</b>\nTromsø 🌌 ]]>';

const HOME = { lat: 40.015, lon: -105.2705, label: 'Boulder' };
const DENVER_AIRPORT = { lat: 39.8561, lon: -104.6737 };
const CHICAGO_AIRPORT = { lat: 41.9786, lon: -87.9048 };
const TROMSO = { name: 'Tromsø', lat: 69.6492, lon: 18.9553, time: Date.UTC(2022, 0, 9, 19), altitudeM: 12 };
const PHOTOS = [
  { name: 'Kathmandu', lat: 27.7172, lon: 85.324, time: Date.UTC(2019, 9, 3, 19), altitudeM: 1400 },
  TROMSO,
  { name: 'A friend in Sydney', lat: -33.8568, lon: 151.2153, time: Date.UTC(2023, 1, 1) },
];

/** A small history, made as a user would make it, that holds every kind of fact. */
export async function liveIn({
  app,
  photoLibrary,
}: {
  app: App;
  photoLibrary: PhotoLibraryStandIn;
}): Promise<void> {
  const thresholds = { thresholdLatDeg: 0.2, thresholdLonDeg: 0.3, thresholdAltM: 25 };
  await app.settings.update({ home: HOME, units: 'imperial', countFlights: true, ...thresholds });
  await app.settings.update({ units: 'metric', countFlights: false });
  await app.settings.savePastHome({ lat: 47.6062, lon: -122.3321, label: 'Seattle', until: '2018-06-30' });

  const departure = Date.UTC(2024, 4, 1, 15);
  const readings = [at(HOME, departure - 120 * MINUTE_MS), at(DENVER_AIRPORT, departure)];
  await app.tracking.deliver({
    readings: [...readings, ...flight(DENVER_AIRPORT, CHICAGO_AIRPORT, departure, 30 * MINUTE_MS)],
  });

  const [undone] = photoLibrary.add([
    { name: 'Undone', lat: -12.05, lon: -77.04, time: Date.UTC(2015, 0, 1) },
  ]);
  await (await app.photos.draft('library')).commit();
  await app.imports.undo((await app.imports.past())[0].id);
  photoLibrary.remove([undone.id]);
  photoLibrary.add(PHOTOS);
  await (await app.photos.draft('library')).commit();

  const [kathmandu, tromso, sydney] = PHOTOS.map(({ time, lat, lon }) => fixId(time, lat, lon));
  await app.records.setNote(eventId(tromso, 'north'), AWKWARD_NOTE);
  await app.fixes.correct(kathmandu, { placeName: '+Thamel <east>', date: '2019-10-05', altitudeM: 2175 });
  await app.records.remove(eventId(sydney, 'south'));
  await app.regions.remove('country', 'AU');
  await app.fixes.neverHere(
    (await app.fixes.addByHand({ lat: 21.3, lon: -157.86, date: '2021-03-04' })).fixId,
  );
  await app.trips.rename((await app.trips.list())[0].id, 'Windy weekend');

  photoLibrary.choose = async () => photoLibrary.add([{ name: 'Aurora' }]);
  const { north } = await app.records.current();
  if (north) await app.photos.attach(north);
  await app.photos.settled();
}
