import { distanceKm } from '@milestones/atlas/distance';
import { openAtlas } from '@milestones/atlas/open-atlas';
import { airliner } from '@milestones/test/histories/airliner';
import { along, at } from '@milestones/test/histories/legs';
import { BERLIN } from '@milestones/test/histories/places';
import { createNodeStorage } from '@milestones/test/node/storage';
import { HOUR_MS, MINUTE_MS } from '../time/local-time';
import { isInDoubt } from '../tracking/doubt';
import { GROUNDED, SPIKE } from './track';
import { CONTEXT, vetTrack } from './vet';

const T = Date.UTC(2026, 3, 1, 21);
const AMS = { lat: 52.3086, lon: 4.7639, elevationM: -3 };
const LHR = { lat: 51.4706, lon: -0.4619, elevationM: 25 };
const DEN = { lat: 39.8617, lon: -104.673, elevationM: 1655 };
const SLC = { lat: 40.7884, lon: -111.978, elevationM: 1288 };
const FRA = { lat: 50.0365, lon: 8.5613, elevationM: 111 };

let borders;
beforeAll(async () => ({ borders } = await openAtlas(createNodeStorage())));

const trackOf = (fixes) => ({
  takenAt: fixes.map(({ time }) => time),
  lat: fixes.map(({ lat }) => lat),
  lon: fixes.map(({ lon }) => lon),
  altitudeM: fixes.map(({ altitudeM }) => altitudeM ?? NaN),
  speedMps: fixes.map(({ speedMps }) => speedMps ?? NaN),
  flight: fixes.map(() => 0),
});
const verdictsOf = (fixes) => [...vetTrack(trackOf(fixes), borders)];
const counted = (fixes) =>
  verdictsOf(fixes).flatMap((verdict, fix) => (verdict === GROUNDED ? fixes[fix] : []));
const endsInDoubt = (fixes) =>
  isInDoubt(trackOf(fixes.slice(-CONTEXT.fixes)), verdictsOf(fixes).slice(-CONTEXT.fixes), borders);

/** As a phone does: a fix at intervals if it has moved 500 m, and in the air only while it sees the sky. */
function sampled(moments, everySeconds, seesSky) {
  const isFlying = ({ speedMps }) => speedMps > 50;
  const [up, down] = [moments.findIndex(isFlying), moments.findLastIndex(isFlying)];
  const fixes = [moments[0]];
  for (let second = 0; second < moments.length; second += everySeconds) {
    const [last, now] = [fixes.at(-1), moments[second]];
    const moved = distanceKm(last.lat, last.lon, now.lat, now.lon) > 0.5;
    if (moved && (!isFlying(now) || seesSky(second - up, down - second))) fixes.push(now);
  }
  return fixes;
}

describe.each([
  ['a short flight after a long wait', AMS, LHR, { waitMinutes: 120, holdLaps: 0 }],
  ['a flight that circles for half an hour', AMS, LHR, { waitMinutes: 60, holdLaps: 6 }],
  ['a flight between high airports', DEN, SLC, { waitMinutes: 150, holdLaps: 2 }],
])('%s', (_, from, to, delays) => {
  const moments = airliner(from, to, T, delays);

  test.each([
    ['every two minutes', 120, () => true],
    ['every five minutes', 300, () => true],
    ['only on the climb', 30, (flown) => flown < 200],
    ['only on the approach', 30, (_, left) => left < 180],
    ['once', 60, (flown) => flown > 600 && flown <= 660],
  ])('seen %s counts the airports, and nothing from the air counts or alerts', (_, everySeconds, seesSky) => {
    const all = sampled(moments, everySeconds, seesSky);
    const isUp = ({ heightM }) => heightM > 150;
    const isDown = ({ heightM }) => heightM === 0;
    for (const fixes of [all, all.map((fix) => ({ ...fix, speedMps: null }))]) {
      expect(counted(fixes).filter(isUp)).toEqual([]);
      expect(counted(fixes).at(0)).toBe(fixes[0]);
      expect(counted(fixes).at(-1)).toBe(fixes.findLast(isDown));
      expect(fixes.filter((fix, index) => isUp(fix) && !endsInDoubt(fixes.slice(0, index + 1)))).toEqual([]);
    }
    expect(endsInDoubt(all)).toBe(false);
  });
});

test('a fast train over hills counts, though it lost the signal for 120 km and ends at a flight', () => {
  const hills = (km) => ({ kmh: 300, altitudeM: 111 + Math.min(km, 35) * 8 });
  const ride = along({ lat: 51.45, lon: 7.01 }, FRA, T, MINUTE_MS, hills).toSpliced(5, 24);
  const onward = airliner(FRA, LHR, ride.at(-1).time + 5 * MINUTE_MS, { waitMinutes: 40, holdLaps: 0 });
  expect(counted([...ride, ...sampled(onward, 120, () => true)]).slice(0, ride.length)).toEqual(ride);
});

test('times rounded to the minute do not make a train fly next to a gap', () => {
  const ride = along(BERLIN, FRA, T, 100_000, () => ({ kmh: 320, altitudeM: 200 })).map((fix) => ({
    ...fix,
    time: Math.round(fix.time / MINUTE_MS) * MINUTE_MS,
  }));
  for (const start of [5, 6, 7]) expect(counted(ride.toSpliced(start, 15))).toHaveLength(ride.length - 15);
});

test('a summit counts, though the fix before it is days and 100 km away', () => {
  const mendoza = (hours) => at({ lat: -32.89, lon: -68.84 }, T + hours * HOUR_MS, { altitudeM: 750 });
  const aconcagua = at({ lat: -32.6532, lon: -70.0109 }, T + 100 * HOUR_MS, { altitudeM: 6961 });
  expect(counted([mendoza(0), aconcagua, mendoza(130)])).toHaveLength(3);
});

test('lone fixes in the cities at both ends of a quick flight count, and the arrival alerts', () => {
  const fixes = [at({ lat: 51.5, lon: -0.12 }, T), at({ lat: 40.71, lon: -74 }, T + 7 * HOUR_MS)];
  expect([counted(fixes), endsInDoubt(fixes)]).toEqual([fixes, false]);
});

test('out and back at 1,200 km/h is a spike, and never alerts', () => {
  const fixes = [BERLIN, { lat: 52.7, lon: 13.405 }, BERLIN].map((place, minute) =>
    at(place, T + minute * MINUTE_MS, { speedMps: 1 }),
  );
  expect(verdictsOf(fixes)).toEqual([GROUNDED, SPIKE, GROUNDED]);
  expect(endsInDoubt(fixes.slice(0, 2))).toBe(true);
});
