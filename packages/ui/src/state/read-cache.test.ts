import { createSystem } from '@milestones/test/stand-ins/system';
import { QueryObserver } from '@tanstack/react-query';
import { catchUp, createReadCache, followChanges } from './read-cache';

const settle = () => new Promise((resolve) => setTimeout(resolve, 5));

let client, system, change, version;

beforeEach(() => {
  client = createReadCache({ report: () => undefined });
  system = createSystem();
  version = 0;
  const subscribe = (listener) => {
    change = (facts = true, erased = false) => {
      version++;
      listener({ facts, erased });
      return settle();
    };
  };
  followChanges(client, { subscribe }, system);
});
afterEach(() => client.clear());

function screenReading(follows, wait = () => undefined) {
  const reads = [];
  let visible = true;
  const observer = new QueryObserver(client, {
    queryKey: [follows],
    meta: { follows },
    enabled: () => visible,
    async queryFn() {
      const seen = version;
      reads.push(seen);
      await wait();
      return seen;
    },
  });
  observer.subscribe(() => undefined);
  function show() {
    visible = true;
    catchUp(client);
  }
  return { reads, show, hide: () => (visible = false), shown: () => observer.getCurrentResult().data };
}

test('a read is repeated only for the changes that it follows', async () => {
  const screens = ['anything', 'facts', 'nothing'].map((follows) => screenReading(follows));
  await settle();
  await change(false);
  await change(true);
  expect(screens.map(({ reads }) => reads)).toEqual([[0, 1, 2], [0, 2], [0]]);
});

test('a hidden screen reads once when shown, however much changed', async () => {
  const screen = screenReading('facts');
  await settle();
  screen.hide();
  for (let fix = 0; fix < 3; fix++) await change();
  screen.show();
  await settle();
  expect(screen.reads).toEqual([0, 3]);
});

test('a hidden screen forgets what was erased', async () => {
  const screen = screenReading('facts');
  await settle();
  screen.hide();
  await change(true, true);
  screen.show();
  expect(screen.shown()).toBeUndefined();
  await settle();
  expect(screen.shown()).toBe(1);
});

test('nothing is read in the background, and the screen catches up on return', async () => {
  const screen = screenReading('facts');
  await settle();
  system.setForeground(false);
  await change();
  await change();
  system.setForeground(true);
  await settle();
  expect(screen.reads).toEqual([0, 2]);
});

test('changes during a slow read cost one more read, and none is missed', async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const screen = screenReading('facts', () => slow);
  for (let fix = 0; fix < 3; fix++) await change();
  finish();
  await settle();
  expect(screen.reads).toEqual([0, 3]);
  expect(screen.shown()).toBe(3);
});
