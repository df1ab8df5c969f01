import { distanceKm } from '@milestones/atlas/distance';
import { openAtlas } from '@milestones/atlas/open-atlas';
import { openTestJournal } from '@milestones/test/node/open-test-journal';
import { createNodeStorage } from '@milestones/test/node/storage';
import { createPlaceLookup } from '@milestones/test/stand-ins/place-lookup';
import fc from 'fast-check';
import { admit } from '../fixes/reading';
import { importTrack } from '../fixes/track-names';
import { vetTrack } from '../fixes/vet';
import { eventId, visitId } from '../ids';
import { readStays } from '../records/dismissed-stays';
import { isDismissed } from '../records/judge';
import { readScope } from '../settings/account-settings';
import { fixOfRow } from '../storage/fix-rows';
import { markOfRow } from '../storage/marks';
import { DAY_MS, HOUR_MS, MINUTE_MS, dateOfDay, utcDay } from '../time/local-time';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 24);
const START = Date.UTC(2026, 11, 25, 20);
const IMPORTS = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];
const TOWNS = [
  [40, -105],
  [41.1, -104.8],
  [39.1, -94.6],
  [48.57, 7.8],
  [48.85, 2.35],
  [-33.9, 151.2],
  [69.6, 19],
  [-16.8, 179.7],
];

let atlas;
beforeAll(async () => {
  atlas = { ...(await openAtlas(createNodeStorage())), places: createPlaceLookup() };
});

const position = fc
  .tuple(fc.constantFrom(...TOWNS), fc.integer({ min: -5, max: 5 }), fc.integer({ min: -5, max: 5 }))
  .map(([[lat, lon], north, east]) => ({ lat: lat + north * 0.04, lon: lon + east * 0.04 }));
const time = fc.tuple(fc.nat(40), fc.nat(8)).map(([day, hour]) => START + day * DAY_MS + hour * HOUR_MS);
const date = time.map((instant) => dateOfDay(utcDay(instant)));
const altitudeM = fc.constantFrom(null, 0, 30, 60, 90, 1600, 4400);
const pick = fc.nat(1000);

/** A walk, a drive or a flight, with now and then a reading from somewhere else altogether. */
const journey = fc
  .record({
    start: position,
    time,
    altitudeM,
    length: fc.integer({ min: 1, max: 30 }),
    everyMs: fc.constantFrom(0, MINUTE_MS, 10 * MINUTE_MS, 5 * HOUR_MS),
    step: fc.constantFrom(0, 0.01, -0.03, 0.3, -0.6),
    stray: fc.option(fc.tuple(fc.nat(30), position), { freq: 2 }),
  })
  .map(({ start, time, altitudeM, length, everyMs, step, stray }) =>
    Array.from({ length }, (_, index) => ({
      ...(stray?.[0] === index
        ? stray[1]
        : { lat: start.lat + step * index, lon: start.lon - Math.abs(step) * index }),
      time: time + index * everyMs,
      altitudeM: altitudeM === null ? null : altitudeM + Math.abs(step) * index * 900,
      verticalAccuracyM: 10,
      accuracyM: length,
    })),
  );

const action = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('add'), readings: journey, origin: fc.nat(3) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('deleteEvent'), pick }) },
  fc.record({ type: fc.constant('byHand'), position, date, altitudeM }),
  fc.record({ type: fc.constantFrom('deleteVisit', 'undoImport'), pick }),
  fc.record({ type: fc.constantFrom('neverHere', 'countAnyway'), pick }),
  fc.record({ type: fc.constant('undo'), pick }),
  fc.record({
    type: fc.constant('correct'),
    pick,
    correction: fc.record({ date, altitudeM }, { requiredKeys: [] }),
  }),
  fc.record({ type: fc.constant('pastHome'), position, date }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('settings'),
      changes: fc.record(
        {
          home: position.map((home) => ({ ...home, label: 'Home' })),
          thresholdLatDeg: fc.constantFrom(0.01, 0.1, 1),
          thresholdAltM: fc.constantFrom(10, 50),
          countFlights: fc.boolean(),
        },
        { requiredKeys: [] },
      ),
    }),
  },
);
const actions = fc.array(action, { minLength: 8, maxLength: 30 });

async function perform(journal, step, undos) {
  const { ledger, fixes, records, regions, settings } = journal;
  const oneOf = async (query) => {
    const rows = await query.selectAll().execute();
    return rows[step.pick % rows.length];
  };
  const fix = await oneOf(ledger.db.selectFrom('fixes').where('deleted', '=', 0));
  switch (step.type) {
    case 'add': {
      const origin = [
        { source: 'tracked', track: 'phone', importId: null },
        { source: 'tracked', track: 'tablet', importId: null },
        { source: 'file', track: importTrack('0'.repeat(28), 0), importId: IMPORTS[0] },
        { source: 'photo', track: importTrack('0'.repeat(27) + '1', 0), importId: IMPORTS[1] },
      ][step.origin];
      const measured = step.readings.map((reading) => admit(reading, origin.source, atlas.borders, Infinity));
      return ledger.write((write) =>
        write.addFixes(
          measured.filter((each) => typeof each !== 'string'),
          origin,
        ),
      );
    }
    case 'byHand':
      return fixes.addByHand({ ...step.position, date: step.date, altitudeM: step.altitudeM });
    case 'deleteEvent': {
      const event = await oneOf(ledger.db.selectFrom('record_events'));
      return event && undos.push(await records.remove(eventId(event.fix_id, event.kind)));
    }
    case 'deleteVisit': {
      const visit = await oneOf(ledger.db.selectFrom('region_visits'));
      return visit && undos.push(await regions.remove(visit.level, visit.code));
    }
    case 'neverHere':
    case 'countAnyway':
      return fix && undos.push(await fixes[step.type](fix.id));
    case 'correct':
      return fix && fixes.correct(fix.id, step.correction);
    case 'undoImport':
      return ledger.write((write) => write.removeImport(IMPORTS[step.pick % 2]));
    case 'undo':
      return undos[step.pick % undos.length]?.();
    case 'pastHome':
      return settings.savePastHome({ ...step.position, label: 'Before', until: step.date });
    case 'settings':
      return settings.update(step.changes);
  }
}

const all = (journal, table) => journal.ledger.db.selectFrom(table).selectAll().execute();

const factsOf = async (journal) => ({
  fixes: (await all(journal, 'fixes')).map(fixOfRow),
  marks: (await all(journal, 'marks')).map(markOfRow),
});

async function derivedOf(journal) {
  const tables = ['spans', 'record_events', 'dismissed_stays', 'region_visits', 'crossings', 'trips'];
  return Object.fromEntries(
    await Promise.all(tables.map(async (table) => [table, await all(journal, table)])),
  );
}

/** The rules as the manual states them: every fact, one pass, no shortcuts. */
async function replayPlainly(journal) {
  const { fixes, marks } = await factsOf(journal);
  const mark = (entity, id, field) =>
    marks.find((each) => each.entity === entity && each.id === id && each.field === field)?.value;
  const scope = await readScope(journal.ledger.db);
  const stays = await readStays(scope);

  const present = fixes
    .filter((fix) => !fix.deleted)
    .map((fix) => {
      const corrections = { ...mark('fix_edits', fix.id, 'time'), ...mark('fix_edits', fix.id, 'altitude') };
      const measured = ['tracked', 'file'].includes(fix.source) && Object.keys(corrections).length === 0;
      return { ...fix, ...corrections, measured };
    })
    .map((fix) => ({ ...fix, vetted: fix.altitudeM > 8900 ? 2 : 0 }))
    .sort((a, b) => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1));
  for (const name of new Set(present.map((fix) => fix.track))) {
    const track = present.filter((fix) => fix.track === name && fix.measured);
    const columns = ['takenAt', 'lat', 'lon', 'altitudeM', 'speedMps', 'flight'].map((key) => [
      key,
      track.map((fix) => +(fix[key] ?? NaN)),
    ]);
    vetTrack(Object.fromEntries(columns), atlas.borders).forEach(
      (verdict, index) => (track[index].vetted = verdict),
    );
  }

  const [events, visits, best] = [[], new Map(), {}];
  for (const fix of present) {
    const verdict = mark('fix_edits', fix.id, 'verdict');
    if (verdict ? verdict === 'never' : fix.vetted === 1 || (fix.vetted === 2 && !scope.countFlights))
      continue;
    for (const [kind, value, threshold] of [
      ['north', fix.lat, fix.thresholdLatDeg],
      ['south', -fix.lat, fix.thresholdLatDeg],
      ['east', fix.lon, fix.thresholdLonDeg],
      ['west', -fix.lon, fix.thresholdLonDeg],
      ['highest', fix.altitudeM, fix.thresholdAltM],
      ['farthest', scope.home && distanceKm(scope.home.lat, scope.home.lon, fix.lat, fix.lon), 1],
    ]) {
      if (
        value === null ||
        value - (best[kind] ?? -Infinity) < threshold - 1e-9 ||
        isDismissed(stays, kind, fix, value)
      )
        continue;
      best[kind] = value;
      events.push(`${kind} ${fix.id} ${value}`);
    }
    const area = atlas.borders.locate(fix.lat, fix.lon);
    const counts = (level, code) => {
      const dismissal = code && mark('region_visits', visitId(level, code), 'dismissal');
      return (
        code &&
        (!dismissal ||
          fix.takenAt > dismissal.until ||
          (fix.source === 'manual' && fix.stamp > dismissal.stamp))
      );
    };
    for (const [level, code] of [
      ['country', area.country],
      ['us_state', area.usState],
      ['continent', area.continent],
    ]) {
      const key = `${level} ${code}`;
      if (counts('country', area.country) && counts(level, code) && !visits.has(key))
        visits.set(key, `${key} ${fix.id}`);
    }
  }
  return { events: events.sort(), visits: [...visits.values()].sort() };
}

const storedOf = async (journal) => ({
  events: (await all(journal, 'record_events')).map((row) => `${row.kind} ${row.fix_id} ${row.value}`).sort(),
  visits: (await all(journal, 'region_visits')).map((row) => `${row.level} ${row.code} ${row.fix_id}`).sort(),
});

test(
  'after every change, the stored records and visits equal a plain replay of all the facts',
  async () => {
    const property = fc.asyncProperty(actions, async (steps) => {
      const { journal } = await openTestJournal({ atlas });
      const undos = [];
      for (const step of steps) {
        await perform(journal, step, undos);
        expect(await storedOf(journal)).toEqual(await replayPlainly(journal));
      }
      await journal.close();
    });
    await fc.assert(property, { seed: 1, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 3000,
);

test(
  'the same facts give the same tables, whether they come at once or shuffled in pieces',
  async () => {
    const property = fc.asyncProperty(
      actions,
      fc.infiniteStream(fc.noBias(fc.nat(11))),
      async (steps, lots) => {
        const [lived, atOnce, inPieces] = (
          await Promise.all([1, 2, 3].map(() => openTestJournal({ atlas })))
        ).map(({ journal }) => journal);
        const undos = [];
        for (const step of steps) await perform(lived, step, undos);

        const facts = await factsOf(lived);
        await atOnce.ledger.write((write) => write.merge(facts, { queue: false }));
        const pieces = Array.from({ length: 12 }, () => ({ fixes: [], marks: [] }));
        for (const type of ['fixes', 'marks'])
          for (const fact of facts[type]) pieces[lots.next().value][type].push(fact);
        for (const piece of pieces)
          await inPieces.ledger.write((write) => write.merge(piece, { queue: false }));

        const expected = await derivedOf(atOnce);
        expect(await derivedOf(lived)).toEqual(expected);
        expect(await derivedOf(inPieces)).toEqual(expected);
        await Promise.all([lived, atOnce, inPieces].map((journal) => journal.close()));
      },
    );
    await fc.assert(property, { seed: 2, numRuns: RUNS, endOnFailure: true });
  },
  RUNS * 3000,
);

test(
  'fixes delivered singly and as one batch give the same tables',
  async () => {
    const property = fc.asyncProperty(fc.array(journey, { minLength: 1, maxLength: 4 }), async (journeys) => {
      const tablesAfter = async (deliveries) => {
        const { journal } = await openTestJournal({
          atlas,
          ports: { randomness: { uuid: () => IMPORTS[0] } },
        });
        await journal.settings.update({ home: { lat: 40, lon: -105, label: 'Home' } });
        for (const readings of deliveries) await journal.tracking.deliver({ readings });
        return derivedOf(journal).finally(() => journal.close());
      };
      const readings = journeys.flat();
      expect(await tablesAfter(readings.map((reading) => [reading]))).toEqual(await tablesAfter([readings]));
    });
    await fc.assert(property, { seed: 3, numRuns: RUNS / 2, endOnFailure: true });
  },
  RUNS * 3000,
);
