import { setTimeout } from 'node:timers/promises';
import { openTestApp } from '@milestones/test/node/open-test-app';
import { HOUR_MS } from './time/local-time';
import { createWake } from './wake';

const at = (lat, time) => ({ readings: [{ lat, lon: -105, accuracyM: 10, time }] });

test('fixes wait while the journal cannot be opened, and the user is told once', async () => {
  const { app, clock, errors, notifications } = await openTestApp({ system: { foreground: false } });
  const open = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  const wake = createWake(open, app.ports);

  await wake(at(40.5, clock.now() - 2 * HOUR_MS));
  await wake(at(39.5, clock.now() - HOUR_MS));
  expect(errors.reported).toHaveLength(2);
  expect(notifications.state.sent).toMatchObject([{ title: 'Your travels are not being saved' }]);

  open.mockResolvedValue(app);
  await wake(at(40, clock.now()));

  expect(await app.records.current()).toMatchObject({ north: { value: 40.5 }, south: { value: -39.5 } });
  expect(notifications.state.shown.map(({ id }) => id)).toEqual(['records']);
});

test('a wake ends only when what its sync brought is on the widgets', async () => {
  const { app, clock, widgets } = await openTestApp({ system: { foreground: false } });
  const { show } = widgets;
  widgets.show = (...parameters) => setTimeout(5).then(() => show(...parameters));
  const syncNow = () => app.fixes.addByHand({ lat: 64.15, lon: -21.94, date: '2020-08-01' });

  await createWake(async () => ({ ...app, sync: { syncNow } }), app.ports)(at(40, clock.now()));

  expect(widgets.state.snapshot.records.north.value).toBe('64.15° N');
});
