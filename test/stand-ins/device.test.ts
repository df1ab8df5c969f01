import { DAY_MS, HOUR_MS } from '@milestones/core/time/local-time';
import { createDevice } from './device';

const notice = (id, title = id) => ({ id, title, body: '', link: `milestones://${id}`, sound: true });

describe('the clock', () => {
  test('fires timers in order, each at its own time, those that they set included', () => {
    const { clock } = createDevice({ clock: { stoppedAt: 0 } });
    const fired = [];
    const note = () => fired.push(clock.now());
    clock.after(30, note);
    clock.after(10, () => clock.after(5, note));
    clock.after(20, note)();
    clock.after(101, note);

    clock.advance(100);

    expect([fired, clock.now()]).toEqual([[15, 30], 100]);
  });

  test('leaves a timer its delay when it is set back', () => {
    const { clock } = createDevice();
    const callback = jest.fn();
    clock.after(HOUR_MS, callback);

    clock.advance(-DAY_MS);
    clock.advance(HOUR_MS - 1);
    expect(callback).not.toHaveBeenCalled();
    clock.advance(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('runs on from where it stood', async () => {
    const { clock } = createDevice({ clock: { stoppedAt: 1000 } });
    const fired = new Promise((resolve) => clock.after(5, () => resolve(clock.now())));

    clock.setRunning(true);

    expect(await fired).toBeGreaterThanOrEqual(1005);
    expect(clock.now()).toBeLessThan(HOUR_MS);
  });
});

test('a scheduled notice outlasts a restart, follows the zone, and shows once', async () => {
  const before = createDevice();
  await before.notifications.schedule(notice('june', 'Old'), { year: 2027, month: 7, day: 1, hour: 9 });
  await before.notifications.schedule(notice('june', 'New'), { year: 2027, month: 7, day: 1, hour: 9 });
  const { clock, notifications } = createDevice({
    notifications: JSON.parse(JSON.stringify(before.notifications.state)),
  });

  clock.setTimeZone('Asia/Tokyo');
  for (const days of [30, -30, 30]) clock.advance(days * DAY_MS);

  expect(notifications.state.sent).toEqual([{ ...notice('june', 'New'), shownAt: Date.UTC(2027, 6, 1) }]);
  expect(await notifications.pending()).toEqual([]);
});

describe('location', () => {
  test('puts each question to the user once', async () => {
    const { location } = createDevice({ location: { access: 'undetermined' } });
    location.ask = jest.fn(async (access) => access === 'foreground');

    for (let round = 0; round < 2; round++) {
      await location.requestForeground();
      await location.requestAlways();
    }

    expect(location.ask.mock.calls).toEqual([['foreground'], ['always']]);
    expect(await location.permission()).toEqual({ access: 'foreground', precise: true });
  });

  test.each([
    ['always', false, true],
    ['foreground', true, true],
    ['foreground', false, false],
    ['denied', true, false],
  ])('with access "%s" and the app open: %s, tells it of a move: %s', async (access, foreground, told) => {
    const { location } = createDevice({ system: { foreground } });
    const take = jest.fn();
    location.backgroundTask = take;
    await location.watch(take);
    await location.startBackground();
    location.state.access = access;

    expect(await location.jumpTo({ lat: 40, lon: -105 })).toBe(told);
    expect(take).toHaveBeenCalledTimes(Number(told));
  });
});
