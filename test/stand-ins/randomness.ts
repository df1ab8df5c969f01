import type { Randomness } from '@milestones/core/ports/randomness';

/** Numbers from 0 up to 1, the same for the same seed on every engine. */
export function seededRandom(seed: number): () => number {
  let counter = seed;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let mixed = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

let devices = 0;

/** Without a seed each one differs from the last, so that two devices in a test never share an id. */
export function createRandomness(seed: number = ++devices): Randomness {
  const random = seededRandom(seed);
  return {
    uuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16)),
  };
}
