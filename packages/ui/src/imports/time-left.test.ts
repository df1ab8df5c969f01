import { timeLeft } from './time-left';

test.each([
  [400, 10, 90, null],
  [5000, 0, 100, null],
  [9000, 90, 10, 'A few seconds left'],
  [3000, 10, 90, 'About 30 seconds left'],
  [60_000, 50, 50, 'About a minute left'],
  [60_000, 10, 90, 'About 9 minutes left'],
])('after %d ms with %d done and %d to go: %s', (elapsedMs, done, remaining, words) => {
  expect(timeLeft(elapsedMs, done, remaining)).toBe(words);
});
