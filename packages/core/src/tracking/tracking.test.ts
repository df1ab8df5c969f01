import { along, at, flight } from '@milestones/test/histories/legs';
import { openTraveller } from '@milestones/test/histories/open-traveller';
import { BERLIN, BOULDER, DXB, HEL, NRT, TOKYO } from '@milestones/test/histories/places';
import { seededRandom } from '@milestones/test/stand-ins/randomness';
import { links } from '../links';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/local-time';

const T = Date.UTC(2027, 2, 1, 15);

async function open(home = BOULDER) {
  const traveller = await openTraveller(home);
  const setAside = () => traveller.journal.fixes.setAside({ offset: 0, limit: 9 });
  return {
    ...traveller,
    sent: traveller.notifications.state.sent,
    countries: traveller.visited,
    reasons: async () => (await setAside()).fixes.map(({ reason }) => reason),
  };
}

const bare = ({ lat, lon, time }) => ({ lat, lon, time });

describe('alerts', () => {
  test('the first fix fills all six kinds and its regions in silence', async () => {
    const { journal, deliver, sent } = await open();
    await deliver(at(BOULDER, T, { altitudeM: 1600 }));
    const values = Object.values(await journal.records.current()).map(({ value }) => value);
    expect(values).toEqual([40, -40, -105, 105, 1600, 0]);
    expect(await journal.regions.counts()).toEqual({
      countries: 1,
      territories: 0,
      usStates: 1,
      continents: 1,
    });
    expect(sent).toHaveLength(0);
  });

  test('the first altitude is silent too, whenever it comes', async () => {
    const { journal, singly, sent } = await open();
    await singly([
      at(BOULDER, T, { verticalAccuracyM: null }),
      at(BOULDER, T + HOUR_MS, { verticalAccuracyM: 101 }),
    ]);
    expect((await journal.records.current()).highest).toBeNull();
    await singly([at(BOULDER, T + 2 * HOUR_MS, { altitudeM: 1600 })]);
    expect((await journal.records.current()).highest.value).toBe(1600);
    expect(sent).toHaveLength(0);
  });

  test('one delivery gives one notice, which replaces the last and sounds once a day for a kind', async () => {
    const { journal, deliver, sent, notifications } = await open();
    const north = (lat, hours) => at({ lat, lon: -105 }, T + hours * HOUR_MS);
    await deliver(north(40, 0));
    await deliver(north(40.3, 2), north(40.15, 1));
    await deliver(north(40.45, 3));
    await deliver(north(40.6, 25));
    expect(sent.map(({ title, sound }) => [title, sound])).toEqual([
      ['2 new records', true],
      ['2 new records', false],
      ['2 new records', true],
    ]);
    expect(sent[0].body).toContain('Northernmost: 40.30° N · Farthest from home: 33.4 km');
    expect(notifications.state.shown.map(({ link }) => link)).toEqual([
      links.record((await journal.records.current()).north.id),
    ]);
  });

  test('a new region has a notice of its own, and the switch silences all', async () => {
    const { journal, singly, sent } = await open();
    await singly([at(BOULDER, T), at({ lat: 41.14, lon: -104.82 }, T + 2 * HOUR_MS)]);
    expect(sent[0]).toMatchObject({
      title: 'New state: Wyoming',
      body: 'That makes 2/50 states.',
      link: links.region('us_state', 'US-WY'),
    });
    await journal.settings.update({ notifyRecords: false });
    await singly([at({ lat: 45.8, lon: -108.5 }, T + DAY_MS)]);
    expect(sent).toHaveLength(2);
  });

  test('a reading that is no fix changes nothing', async () => {
    const { journal, deliver, clock } = await open();
    await deliver(
      at(BOULDER, T, { accuracyM: 501 }),
      at(BOULDER, T, { accuracyM: -1 }),
      at({ lat: 0, lon: 0 }, T),
      at({ lat: 91, lon: 5 }, T),
      at({ lat: NaN, lon: 5 }, T),
      at(BOULDER, '1979-12-31'),
      at(BOULDER, clock.now() + DAY_MS + 1),
    );
    expect((await journal.history.list({})).entries).toEqual([]);
  });

  test('an altitude above the ellipsoid is stored above the sea', async () => {
    const { journal, deliver } = await open();
    await deliver(at({ lat: 64.15, lon: -21.94 }, T, { altitudeM: 100, ellipsoidal: true }));
    expect((await journal.records.current()).highest.value).toBeCloseTo(34, -0.5);
  });
});

describe('flights', () => {
  const cases = [2, 7, 30].flatMap((minutes) => [
    [minutes, 'with', (reading) => reading],
    [minutes, 'without', bare],
  ]);

  test.each(cases)(
    'fix by fix every %i min %s altitude and speed: no alert from the air',
    async (minutes, _, strip) => {
      const { journal, singly, sent, countries } = await open(HEL);
      const readings = [
        at(HEL, T - 20 * MINUTE_MS),
        at(HEL, T),
        ...flight(HEL, NRT, T, minutes * MINUTE_MS),
      ].map(strip);
      const gate = readings.pop();
      await singly(readings);
      expect(sent).toEqual([]);

      await singly([gate, { ...gate, time: gate.time + 20 * MINUTE_MS }]);
      expect(await countries()).toEqual(['FI', 'JP']);
      const { north, highest } = await journal.records.current();
      expect(north.value).toBe(HEL.lat);
      expect(highest?.value ?? 30).toBe(30);
      expect(sent.map(({ title }) => title).sort()).toEqual([
        '3 new records',
        'New continent: Asia',
        'New country: Japan',
      ]);
    },
  );

  test('a lone fix at the airport of a layover counts, with or without fixes from the air', async () => {
    const out = flight(HEL, DXB, T, 10 * MINUTE_MS);
    const on = flight(DXB, NRT, out.at(-1).time + 45 * MINUTE_MS, 10 * MINUTE_MS);
    for (const readings of [
      [...out, ...on],
      [out.at(-1), on.at(-1)],
    ]) {
      const { deliver, countries } = await open(HEL);
      await deliver(...[at(HEL, T), ...readings].map(bare));
      expect(await countries()).toEqual(['FI', 'AE', 'JP']);
    }
  });

  test('with altitudes but no speeds, the last fix of the approach is no Highest', async () => {
    const { deliver, values } = await open(HEL);
    await deliver(at(HEL, T), ...flight(HEL, NRT, T, MINUTE_MS).map((fix) => ({ ...fix, speedMps: null })));
    expect(await values('highest')).toEqual([30]);
  });

  test('an airport flown over does not count', async () => {
    const { deliver, countries } = await open(HEL);
    const cruise = () => ({ kmh: 900, altitudeM: 11_000 });
    const out = along(HEL, DXB, T, 10 * MINUTE_MS, cruise);
    const over = at(DXB, out.at(-1).time + 5 * MINUTE_MS);
    const on = along(DXB, NRT, over.time, 10 * MINUTE_MS, cruise);
    await deliver(...[at(HEL, T), ...out, over, ...on, at(NRT, on.at(-1).time + HOUR_MS)].map(bare));
    expect(await countries()).toEqual(['FI', 'JP']);
  });

  test('"Count flights" brings the air in, and takes it out again', async () => {
    const { journal, deliver, countries } = await open(HEL);
    await deliver(at(HEL, T), ...flight(HEL, NRT, T, 10 * MINUTE_MS));
    await journal.settings.update({ countFlights: true });
    expect(await countries()).toContain('RU');
    expect((await journal.records.current()).highest.value).toBe(11_000);
    await journal.settings.update({ countFlights: false });
    expect(await countries()).toEqual(['FI', 'JP']);
  });

  test('a 320 km/h train counts, though its positions scatter by 150 m every second', async () => {
    const random = seededRandom(1);
    const scatter = () => (random() - 0.5) * 0.0027;
    const { deliver, countries, reasons } = await open();
    const ride = along({ lat: 48.88, lon: 2.36 }, { lat: 50.84, lon: 4.34 }, T, 1000, () => ({
      kmh: 320,
      altitudeM: 80,
    }));
    await deliver(
      ...ride.map((fix) => ({ ...fix, lat: fix.lat + scatter(), lon: fix.lon + scatter(), accuracyM: 150 })),
    );
    expect(await reasons()).toEqual([]);
    expect(new Set(await countries())).toEqual(new Set(['FR', 'BE']));
  });

  test('a level train alerts on its way, and so does the drive up a pass', async () => {
    const train = await open({ lat: 48.88, lon: 2.36 });
    await train.singly(
      along({ lat: 48.88, lon: 2.36 }, { lat: 50.84, lon: 4.34 }, T, 5 * MINUTE_MS, () => ({
        kmh: 300,
        altitudeM: 80,
      })),
    );
    expect(train.sent.map(({ title }) => title)).toContain('New country: Belgium');

    const car = await open();
    await car.singly(
      along({ lat: 34.16, lon: 77.58 }, { lat: 34.6, lon: 77.6 }, T, 5 * MINUTE_MS, (km) => ({
        kmh: 30,
        altitudeM: 3500 + km * 75,
      })),
    );
    expect((await car.journal.records.current()).highest.value).toBeGreaterThan(5200);
    expect(car.sent.some(({ body }) => body.includes('Highest: 5,'))).toBe(true);
  });
});

describe('spikes', () => {
  const walk = (places) =>
    places.map((place, step) => at({ ...place, lat: place.lat + step * 1e-4 }, T + step * MINUTE_MS));

  test('two fixes in Tokyo during a walk in Berlin set nothing and say nothing, until counted by the user', async () => {
    const { journal, singly, sent, countries, reasons } = await open(BERLIN);
    await singly(walk([BERLIN, BERLIN, TOKYO, TOKYO, BERLIN, BERLIN]));
    expect([await countries(), await reasons(), sent]).toEqual([['DE'], ['spike', 'spike'], []]);

    const [spike] = (await journal.fixes.setAside({ offset: 0, limit: 1 })).fixes;
    const undo = await journal.fixes.countAnyway(spike.fixId);
    expect(await countries()).toEqual(['DE', 'JP']);
    await undo();
    expect(await countries()).toEqual(['DE']);
  });

  test('a true fix between two spikes stays', async () => {
    const { deliver, countries, reasons } = await open(BERLIN);
    await deliver(...walk([BERLIN, TOKYO, BERLIN, TOKYO, BERLIN]));
    expect([await countries(), await reasons()]).toEqual([['DE'], ['spike', 'spike']]);
  });

  test('a spike is caught though the night passes before the next fix', async () => {
    const { deliver, countries } = await open(BERLIN);
    await deliver(...walk([BERLIN, BERLIN, { lat: 52.35, lon: 14.6 }]), at(BERLIN, T + 10 * HOUR_MS));
    expect(await countries()).toEqual(['DE']);
  });

  test('a stale position just after landing is the spike, and not the arrival', async () => {
    const { deliver, countries, reasons } = await open(HEL);
    await deliver(at(HEL, T - 11 * HOUR_MS), ...walk([NRT, HEL, NRT]));
    expect([await countries(), await reasons()]).toEqual([['FI', 'JP'], ['spike']]);
  });

  test('two receivers far apart are no spike', async () => {
    const { journal, reasons } = await open(BERLIN);
    await journal.tracking.deliver({ readings: walk([BERLIN, BERLIN, BERLIN]) });
    await journal.tracking.deliver({ readings: [at(TOKYO, T + 30_000)], receiver: 'other' });
    expect(await reasons()).toEqual([]);
  });
});

describe('updates', () => {
  test('they follow the permission and the setting, and the app being open', async () => {
    const { journal, location, system, clock } = await open();
    const northAfterGoingTo = async (lat) => {
      await journal.tracking.refresh();
      clock.advance(HOUR_MS);
      await location.travel([at({ lat, lon: -105 }, clock.now())]);
      await journal.tracking.deliver({ readings: [] });
      return [(await journal.tracking.status()).mode, (await journal.records.current()).north.value];
    };

    system.setForeground(false);
    expect(await northAfterGoingTo(40.2)).toEqual(['background', 40.2]);
    location.state.access = 'foreground';
    expect(await northAfterGoingTo(40.4)).toEqual(['foreground', 40.2]);
    system.setForeground(true);
    expect(await northAfterGoingTo(40.6)).toEqual(['foreground', 40.6]);
    location.state.access = 'denied';
    expect(await northAfterGoingTo(40.8)).toEqual(['off', 40.6]);
    await journal.settings.update({ trackingEnabled: false });
    location.state.access = 'always';
    expect(await northAfterGoingTo(40.9)).toEqual(['off', 40.6]);
  });

  test('they resume by themselves after location was switched off for a while', async () => {
    const { journal, location, system, clock, values } = await open();
    for (const [access, foreground] of [
      ['always', true],
      ['denied', true],
      ['denied', false],
    ]) {
      location.state.access = access;
      system.setForeground(foreground);
      await journal.tracking.refresh();
    }
    location.state.access = 'always';
    await location.travel([at({ lat: 41, lon: -105 }, clock.now())]);
    expect(await values('north')).toEqual([41]);
  });
});
