import { setImmediate } from 'node:timers/promises';
import { createDevice } from '@milestones/test/stand-ins/device';
import { startSchedule } from './schedule';

async function start(outcome, setup) {
  const device = createDevice(setup);
  const began = device.clock.now();
  const seconds = [];
  const schedule = startSchedule(device, async (signal) => {
    seconds.push((device.clock.now() - began) / 1000);
    return outcome(signal);
  });
  async function wait(total) {
    await setImmediate();
    for (let passed = 0; passed < total; passed += 10) {
      device.clock.advance(10_000);
      await setImmediate();
    }
  }
  await wait(0);
  return { ...device, schedule, seconds, wait };
}

test('retries wait 30 s and double up to 30 min, and reconnecting starts them over', async () => {
  const { seconds, wait, network } = await start(() => 'failed', { network: { airplaneMode: true } });
  await wait(5500);
  expect(seconds.slice(1).map((time, index) => time - seconds[index])).toEqual([
    30, 60, 120, 240, 480, 960, 1800, 1800,
  ]);
  network.setAirplaneMode(false);
  await wait(100);
  expect(seconds.slice(9)).toEqual([5500, 5530, 5590]);
});

test('it runs on opening and regularly while open, and not in the background', async () => {
  const { seconds, wait, system } = await start(() => 'done', { system: { foreground: false } });
  await wait(100);
  system.setForeground(true);
  await wait(70);
  system.setForeground(false);
  await wait(300);
  expect(seconds).toEqual([100, 130, 160]);
});

test('calls made during an attempt share the next one', async () => {
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const { seconds, schedule } = await start(() => held);
  const calls = [schedule.run(), schedule.run(), schedule.run()];
  finish('done');
  await Promise.all(calls);
  expect(seconds).toHaveLength(2);
});

test('an interruption calls off the attempt in hand and the one behind it, and another follows it', async () => {
  const events = [];
  const { schedule, wait } = await start((signal) => {
    events.push('attempt');
    return new Promise((resolve) => signal.addEventListener('abort', () => resolve('skipped')));
  });
  void schedule.run();
  await schedule.interrupt(async () => events.push('work'));
  await wait(0);
  await schedule.stop();
  await schedule.run();
  await wait(100);
  expect(events).toEqual(['attempt', 'work', 'attempt']);
});
