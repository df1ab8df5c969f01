import { createClock } from '@milestones/test/stand-ins/clock';
import { createPace } from './pace';

test('pauses only once a slice is used up, and once for all tasks that overlap', async () => {
  const clock = createClock();
  const after = jest.spyOn(clock, 'after');
  const pace = createPace(clock);
  clock.advance(5);
  await pace();
  expect(after).not.toHaveBeenCalled();

  clock.advance(20);
  const paused = Promise.all([pace(), pace()]);
  clock.advance(0);
  await paused;
  await pace();
  expect(after).toHaveBeenCalledTimes(1);
});
