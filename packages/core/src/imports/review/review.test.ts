import { at } from '@milestones/test/histories/legs';
import { openImporter } from '@milestones/test/node/open-importer';
import fc from 'fast-check';
import { admit } from '../../fixes/reading';
import { parseEventId } from '../../ids';
import { ALL_KINDS } from '../../records/kinds';
import { DAY_MS, HOUR_MS } from '../../time/local-time';

const PLACES = {
  paris: { lat: 48.85, lon: 2.35 },
  oslo: { lat: 59.91, lon: 10.75 },
  tromso: { lat: 69.65, lon: 18.96 },
  denver: { lat: 39.74, lon: -104.99 },
  toronto: { lat: 43.7, lon: -79.4 },
};
const START = Date.UTC(2024, 0, 1);

const sourceOf = (readings, source = 'photo') => ({
  source,
  label: 'Photos',
  read: async (stage) => readings.forEach((reading) => stage.add(reading)),
});

async function stateOf({ records, regions }) {
  const current = await records.current();
  const steps = await Promise.all(ALL_KINDS.map((kind) => records.steps(kind)));
  return {
    current: Object.fromEntries(ALL_KINDS.map((kind) => [kind, current[kind]?.id ?? null])),
    events: steps.flat().map(({ eventId }) => eventId),
    visits: (await regions.visits()).map(({ id, spot }) => ({ id, fixId: spot.fixId })),
  };
}

const candidatesOf = ({ records, regions }) => [
  ...records.flatMap(({ candidates }) => candidates),
  ...regions,
];

const readings = fc.array(
  fc
    .tuple(fc.constantFrom(...Object.values(PLACES)), fc.nat(4), fc.nat(30), fc.nat(8))
    .map(([{ lat, lon }, step, hours, height]) =>
      at({ lat: lat + step * 0.04, lon: lon + step * 0.004 }, START + hours * 3 * HOUR_MS, {
        altitudeM: hours % 9 === 8 ? 11_000 : height * 30,
      }),
    ),
  { maxLength: 14, size: 'max' },
);
const tap = fc.oneof({ weight: 6, arbitrary: fc.nat() }, { weight: 1, arbitrary: fc.boolean() });
const round = fc.record({
  readings,
  source: fc.constantFrom('photo', 'file'),
  taps: fc.array(tap, { maxLength: 6 }),
  then: fc.nat(),
});

test('Import gives what the preview shows, and unticking takes nothing away that was there before', async () => {
  const { atlas } = (await openImporter()).journal;
  const agrees = fc.asyncProperty(
    readings,
    fc.array(round, { minLength: 2, maxLength: 3 }),
    async (tracked, rounds) => {
      const { journal, imports, clock } = await openImporter({ atlas });
      await journal.settings.update({ home: { ...PLACES.paris, label: 'Home' } });
      const fixes = tracked.map((reading) => admit(reading, 'tracked', atlas.borders, clock.now()));
      await journal.ledger.write((write) =>
        write.addFixes(fixes, { source: 'tracked', track: 'phone', importId: null }),
      );

      const deletedKinds = new Set();
      for (const { readings: read, source, taps, then } of [...rounds, rounds[0]]) {
        const before = await stateOf(journal);
        const held = await journal.ledger.db
          .selectFrom('fixes')
          .select('id')
          .where('deleted', '=', 0)
          .execute();
        const draft = await imports.draft(sourceOf(read, source));
        for (const choice of taps) {
          const listed = candidatesOf(draft.preview());
          if (typeof choice === 'boolean') draft.setAllTicked(choice);
          else if (listed.length > 0)
            draft.setTicked(listed[choice % listed.length], !listed[choice % listed.length].ticked);
        }
        const preview = draft.preview();
        const { importId } = await draft.commit();
        const after = await stateOf(journal);

        const ticked = candidatesOf(preview).filter((candidate) => candidate.ticked);
        const newEvents = after.events.filter(
          (event) => !held.some(({ id }) => id.slice(0, -2) === event.slice(0, -2)),
        );
        const newVisits = after.visits.filter((visit) => !before.visits.some(({ id }) => id === visit.id));
        expect(newEvents.sort()).toEqual(ticked.flatMap(({ id, kind }) => (kind ? id : [])).sort());
        expect(new Set(newVisits)).toEqual(
          new Set(ticked.flatMap(({ id, fixId, region }) => (region ? { id, fixId } : []))),
        );
        for (const { kind, record, candidates } of preview.records) {
          expect(after.current[kind]).toBe(record?.id ?? null);
          // New fixes can break the stay around a deleted record, ticked or not.
          const undisturbed = draft.report.betterFixes === 0 && !deletedKinds.has(kind);
          if (undisturbed && !candidates.some((each) => each.ticked))
            expect(after.current[kind]).toBe(before.current[kind]);
        }
        expect(after.visits).toHaveLength(before.visits.length + newVisits.length);

        const [event, visit] = [
          after.events[then % after.events.length],
          after.visits[then % after.visits.length],
        ];
        if (event && then % 2 === 0) {
          await journal.records.remove(event);
          deletedKinds.add(parseEventId(event).kind);
        }
        if (visit && then % 3 === 0) await journal.fixes.neverHere(visit.fixId);
        if (visit && then % 7 === 0)
          await journal.fixes.correct(visit.fixId, { date: '2024-01-03', altitudeM: 500 });
        if (importId && then % 5 < 2) await imports.undo(importId);
      }
    },
  );
  await fc.assert(agrees, { seed: 1, numRuns: Number(process.env.RUNS ?? 30), endOnFailure: true });
});

describe('a friend’s photos from Tromsø among mine', () => {
  const mine = [at(PLACES.paris, START), at(PLACES.oslo, START + 9 * DAY_MS)];
  const friends = [0, 1, 2].map((hour) =>
    at({ lat: 69.65 + hour / 100, lon: 18.96 }, START + DAY_MS + hour * HOUR_MS),
  );
  const north = ({ records }) => records.find(({ kind }) => kind === 'north');
  const ticks = (candidates) => candidates.map(({ value, region, ticked }) => [value ?? region.code, ticked]);

  test('unticking shows the runner-up, and holds through later imports until it is included', async () => {
    const { imports, journal } = await openImporter();
    const draft = await imports.draft(sourceOf([...mine, ...friends]));
    const preview = north(draft.setTicked(north(draft.preview()).candidates[0], false));
    expect(ticks(preview.candidates)).toEqual([
      [69.65, false],
      [59.91, true],
      [48.85, true],
    ]);
    expect(preview.record.value).toBe(59.91);
    await draft.commit();

    const later = await imports.draft(sourceOf([at(PLACES.tromso, friends[2].time + 60_000)]));
    expect(north(later.preview())).toBeUndefined();
    await later.commit();
    await journal.settings.update({ home: { ...PLACES.oslo, label: 'Home' } });
    expect((await journal.records.current()).north.value).toBe(59.91);

    const skipped = await imports.skipped();
    expect(skipped).toMatchObject([{ kind: 'north', value: 69.65, takenAt: friends[0].time }]);
    await imports.include(skipped[0]);
    expect((await journal.records.current()).north.value).toBe(69.65);
    expect(await imports.skipped()).toEqual([]);
  });

  test('with nothing selected, ticking a continent brings back a country for it', async () => {
    const { imports, journal, countries } = await openImporter();
    const draft = await imports.draft(sourceOf([...mine, ...friends]));
    const [, , europe] = draft.setAllTicked(false).regions;
    expect(ticks(draft.setTicked(europe, true).regions)).toEqual([
      ['FR', true],
      ['NO', false],
      ['EU', true],
    ]);
    await draft.commit();
    expect(await countries()).toEqual(['FR']);
    expect((await stateOf(journal)).events).toEqual([]);

    for (const item of await imports.skipped()) await imports.include(item);
    expect(await countries()).toEqual(['FR', 'NO']);
    expect((await journal.records.steps('north')).map(({ value }) => value)).toEqual([48.85, 69.65]);
  });
});
