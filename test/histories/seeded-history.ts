import type { Position } from '@milestones/atlas/distance';
import { admit, type Reading } from '@milestones/core/fixes/reading';
import type { Journal } from '@milestones/core/journal';
import { DAY_MS, HOUR_MS } from '@milestones/core/time/local-time';
import type { Measurement } from '@milestones/protocol/fix';
import { seededRandom } from '../stand-ins/randomness';

export interface HistoryOptions {
  fixes: number;
  seed: number;
}

const DAYS = 3650;
const FIXES_PER_WRITE = 50_000;
/** Short enough that the far side of the Earth can be reached overnight at an airliner's speed. */
const OUTING_MS = 8 * HOUR_MS;

/** Ten years of outings from home, with a trip every two months or so: a stay somewhere, or a drive on from it. */
function* readingsOf(
  places: readonly Position[],
  home: Position,
  endsAt: number,
  { fixes, seed }: HistoryOptions,
): Generator<Reading> {
  const random = seededRandom(seed);
  const around = (size: number): number => (random() - 0.5) * 2 * size;
  let stay = { base: home, daysLeft: 30, drift: { lat: 0, lon: 0 }, altitudeM: 200 };

  for (let day = 0, made = 0; day < DAYS; day++) {
    if (stay.daysLeft-- === 0) {
      const pace = random() < 0.4 ? 1.5 : 0;
      stay =
        stay.base === home
          ? {
              base: places[Math.floor(random() * places.length)],
              daysLeft: 3 + Math.floor(random() * 14),
              drift: { lat: around(pace) / 2, lon: around(pace) },
              altitudeM: random() ** 3 * 4000,
            }
          : {
              base: home,
              daysLeft: 20 + Math.floor(random() * 60),
              drift: { lat: 0, lon: 0 },
              altitudeM: 200,
            };
    }
    const { base, drift } = stay;
    const outing = { lat: around(0.2), lon: around(0.3), altitudeM: random() * 400 };
    const count = Math.round((fixes * (day + 1)) / DAYS) - made;
    for (let step = 1; step <= count; step++, made++) {
      const share = step / (count + 1);
      const out = Math.sin(share * Math.PI);
      yield {
        lat: base.lat + drift.lat * share + outing.lat * out,
        lon: ((base.lon + drift.lon * share + outing.lon * out + 540) % 360) - 180,
        time: endsAt - (DAYS - day) * DAY_MS + share * OUTING_MS,
        altitudeM: stay.altitudeM + outing.altitudeM * out,
        accuracyM: 5 + (made % 60),
        verticalAccuracyM: 3 + (made % 20),
        speedMps: 20 * out,
      };
    }
    if (base !== home) stay.base = { lat: base.lat + drift.lat, lon: base.lon + drift.lon };
  }
}

/** Gives a journal a home and a history of tracked fixes that ends yesterday. One seed is one life, at any density. */
export async function fillWithHistory(journal: Journal, options: HistoryOptions): Promise<void> {
  const { atlas, ledger, settings } = journal;
  const now = journal.ports.clock.now();
  const towns = (await atlas.places.wellKnown()).filter(
    ({ kind, lat }) => kind === 'town' && Math.abs(lat) < 70,
  );
  const home = towns[options.seed % towns.length];
  await settings.update({ home: { lat: home.lat, lon: home.lon, label: home.name }, onboarded: true });

  const batch: Measurement[] = [];
  const save = (): Promise<unknown> =>
    ledger.write((write) =>
      write.addFixes(batch.splice(0), { source: 'tracked', track: ledger.deviceId, importId: null }),
    );
  for (const reading of readingsOf(towns, { lat: home.lat, lon: home.lon }, now, options)) {
    const measured = admit(reading, 'tracked', atlas.borders, now);
    if (typeof measured !== 'string' && batch.push(measured) === FIXES_PER_WRITE) await save();
  }
  await save();
}
