/** The pace of less work than this says little about the rest. */
const SETTLING_MS = 1000;

/** "About 3 minutes left", from how much was done in some time and how much remains. Null while it is too soon to say. */
export function timeLeft(elapsedMs: number, done: number, remaining: number): string | null {
  if (elapsedMs < SETTLING_MS || done <= 0) return null;
  const seconds = (elapsedMs / done) * (remaining / 1000);
  if (seconds < 8) return 'A few seconds left';
  if (seconds < 55) return `About ${Math.round(seconds / 10) * 10} seconds left`;
  return seconds < 90 ? 'About a minute left' : `About ${Math.round(seconds / 60)} minutes left`;
}
