import { InputError } from '../../input-error';
import { DAY_MS, HOUR_MS } from '../../time/local-time';
import { IMPORT_LIMITS } from '../limits';
import { eachPaced, type Pace } from '../pace';
import { emptyPack, pack, unpacker, type PackedFixes } from './packed-fixes';

/** As much of a track as is unpacked at a time: a UTC day, or some whole hours of a dense one. */
export interface Piece {
  from: number;
  /** Not included. */
  to: number;
  packed: PackedFixes;
}

/** Few enough to sort and vet between two frames on a phone. */
const PIECE_FIXES = 5000;

const hourOf = (time: number): number => Math.floor((time % DAY_MS) / HOUR_MS);

async function cut(day: Piece, pace: Pace): Promise<Piece[]> {
  const counts = new Array<number>(24).fill(0);
  let next = unpacker(day.packed);
  await eachPaced(day.packed.count, pace, () => counts[hourOf(next().takenAt)]++);
  if (Math.max(...counts) > IMPORT_LIMITS.pointsAnHour) {
    throw new InputError(
      `A track has more than ${IMPORT_LIMITS.pointsAnHour / 1000} thousand positions in one hour. Check its times.`,
    );
  }

  const byHour: Piece[] = [];
  let held = 0;
  counts.forEach((count, hour) => {
    const from = day.from + hour * HOUR_MS;
    const goesOn = hour > 0 && held + count <= PIECE_FIXES;
    byHour[hour] = goesOn ? byHour[hour - 1] : { from, to: from, packed: emptyPack() };
    byHour[hour].to += HOUR_MS;
    held = goesOn ? held + count : count;
  });
  next = unpacker(day.packed);
  await eachPaced(day.packed.count, pace, () => {
    const fix = next();
    pack(byHour[hourOf(fix.takenAt)].packed, fix);
  });
  return [...new Set(byHour)].filter(({ packed }) => packed.count > 0);
}

/** Takes a track's days out of `days`, and gives them as pieces in order. */
export async function takePieces(days: Map<number, PackedFixes>, pace: Pace): Promise<Piece[]> {
  const pieces: Piece[] = [];
  for (const [day, packed] of days) {
    const whole = { from: day * DAY_MS, to: (day + 1) * DAY_MS, packed };
    pieces.push(...(packed.count > PIECE_FIXES ? await cut(whole, pace) : [whole]));
    days.delete(day);
  }
  return pieces.sort((a, b) => a.from - b.from);
}
