import { SPIKE, kmAtMost, kmBetween, kmhBetween, type Track } from './track';

const JUMP_KM = 5;
// An airliner in a strong jet stream passes 1,300 km/h over the ground.
const IMPOSSIBLE_KMH = 1400;
// No wind helps it both out and back.
const STILL_AIR_KMH = 1000;
const LONGEST_SPIKE = 8;
// Where only one leg is impossible the evidence is weaker, so fewer fixes are given up on it.
const LONGEST_ONE_SIDED_SPIKE = 2;

/** Impossible if the way back is as fast. */
export const isStrayJump = (track: Track, a: number, b: number): boolean =>
  kmAtMost(track, a, b) > JUMP_KM &&
  kmBetween(track, a, b) > JUMP_KM &&
  kmhBetween(track, a, b) > STILL_AIR_KMH;

export const isImpossibleJump = (track: Track, a: number, b: number): boolean =>
  isStrayJump(track, a, b) && kmhBetween(track, a, b) > IMPOSSIBLE_KMH;

/** The fixes between `before` and `after` all lie far from both, while those two agree with each other. */
function isOutAndBack(track: Track, order: Int32Array, before: number, after: number): boolean {
  const [a, b] = [order[before], order[after]];
  const far = Math.max(JUMP_KM, 2 * kmBetween(track, a, b));
  for (let at = before + 1; at < after; at++) {
    if (kmBetween(track, a, order[at]) <= far || kmBetween(track, order[at], b) <= far) return false;
  }
  return !isImpossibleJump(track, a, b);
}

/**
 * Marks the spikes in `verdicts`, and gives the indexes of the other fixes. Jumps that are impossible both ways go
 * first: one stale position just after a real flight must not make the arrival look like the spike.
 */
export function markSpikes(track: Track, verdicts: Uint8Array): Int32Array {
  let order = new Int32Array(verdicts.length).map((_, index) => index);
  const jumpsAt = (at: number): boolean => isStrayJump(track, order[at], order[at + 1]);
  const mark = (before: number, after: number): boolean => {
    if (before < 0 || after >= order.length || verdicts[order[before]] === SPIKE) return false;
    if (!isOutAndBack(track, order, before, after)) return false;
    for (let at = before + 1; at < after; at++) verdicts[order[at]] = SPIKE;
    return true;
  };
  const pass = (longest: number, marks: (at: number, length: number) => boolean): boolean => {
    let jumped = false;
    for (let at = 0; at + 1 < order.length; at++) {
      if (verdicts[order[at]] === SPIKE || !jumpsAt(at)) continue;
      jumped = true;
      for (let length = 1; length <= longest; length++) if (marks(at, length)) break;
    }
    if (jumped) order = order.filter((fix) => verdicts[fix] !== SPIKE);
    return jumped;
  };

  const bothWays = (at: number, length: number): boolean =>
    at + length + 1 < order.length && jumpsAt(at + length) && mark(at, at + length + 1);
  const oneWay = (at: number, length: number): boolean =>
    isImpossibleJump(track, order[at], order[at + 1]) &&
    (mark(at, at + length + 1) || mark(at - length, at + 1));
  if (pass(LONGEST_SPIKE, bothWays)) pass(LONGEST_ONE_SIDED_SPIKE, oneWay);
  return order;
}
