import type { Borders } from './atlas';
import { GEOID_COLUMNS, GEOID_ROWS, GEOID_STEPS_PER_DEGREE } from './borders-format';

export function createGeoid(words: Int32Array): Borders['geoidHeightM'] {
  const centimetres = new Int16Array(words.buffer, words.byteOffset, GEOID_ROWS * GEOID_COLUMNS);
  return (lat, lon) => {
    const y = (lat + 90) * GEOID_STEPS_PER_DEGREE;
    const x = (lon + 180) * GEOID_STEPS_PER_DEGREE;
    const row = Math.min(Math.floor(y), GEOID_ROWS - 2);
    const column = Math.min(Math.floor(x), GEOID_COLUMNS - 2);
    const below = row * GEOID_COLUMNS + column;
    const above = below + GEOID_COLUMNS;
    const south = between(centimetres[below], centimetres[below + 1], x - column);
    const north = between(centimetres[above], centimetres[above + 1], x - column);
    return between(south, north, y - row) / 100;
  };
}

function between(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
