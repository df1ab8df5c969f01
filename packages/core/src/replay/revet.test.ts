import { along, at, flight } from '@milestones/test/histories/legs';
import { openTestJournal } from '@milestones/test/node/open-test-journal';
import fc from 'fast-check';
import { admit } from '../fixes/reading';
import { fixesOfTrack, readTrack } from '../fixes/stored-track';
import { vetTrack } from '../fixes/vet';
import { HOUR_MS, MINUTE_MS } from '../time/local-time';
import { ALL_TIME } from './stale';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 24);
const [LAHTI, HEL, ARN, GAVLE] = [
  { lat: 60.98, lon: 25.66 },
  { lat: 60.317, lon: 24.963 },
  { lat: 59.652, lon: 17.919 },
  { lat: 60.67, lon: 17.14 },
];

/** Hours of calm driving on either side of a flight. */
function journeyFrom(start, everyMs) {
  const drive = (from, to, time) => along(from, to, time, everyMs, () => ({ kmh: 40, altitudeM: 200 }));
  const out = drive(LAHTI, HEL, start);
  const air = flight(HEL, ARN, out.at(-1).time + HOUR_MS, everyMs);
  return [...out, ...air, ...drive(ARN, GAVLE, air.at(-1).time)];
}

test(
  'a fix added or removed anywhere in a long track leaves the verdicts that vetting all of it gives',
  async () => {
    const late = fc.array(fc.record({ place: fc.noBias(fc.nat()), astray: fc.boolean() }), { minLength: 6 });
    const property = fc.asyncProperty(
      fc.nat(23),
      fc.constantFrom(1, 2, 9),
      late,
      async (hour, minutes, lots) => {
        const { journal, clock } = await openTestJournal();
        const { ledger, atlas } = journal;
        const add = (write, readings, importId) =>
          write.addFixes(
            readings.map((reading) => admit(reading, 'file', atlas.borders, clock.now())),
            { source: 'file', track: 'one', importId },
          );
        async function change(work) {
          await ledger.write(work);
          const track = await readTrack(ledger.db, fixesOfTrack(ledger.db, 'one'), ALL_TIME);
          expect(track.vetted).toEqual([...vetTrack(track, atlas.borders)]);
        }

        const readings = journeyFrom(Date.UTC(2026, 0, 1, hour), minutes * MINUTE_MS);
        const singles = lots.map(({ place, astray }) => {
          const [reading] = readings.splice(place % readings.length, 1);
          return astray ? at({ lat: reading.lat + 3, lon: reading.lon }, reading.time) : reading;
        });
        await change((write) => add(write, readings, null));
        for (const [id, single] of singles.entries()) await change((write) => add(write, [single], `${id}`));
        for (const id of singles.keys()) await change((write) => write.removeImport(`${id}`));
        await journal.close();
      },
    );
    await fc.assert(property, { seed: 4, numRuns: RUNS / 2, endOnFailure: true });
  },
  RUNS * 3000,
);
