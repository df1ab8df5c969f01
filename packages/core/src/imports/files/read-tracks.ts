import { isBackup } from '../../backup/is-backup';
import type { Refusal } from '../../fixes/reading';
import { InputError } from '../../input-error';
import { fileInMemory, type Chunks } from '../chunks';
import type { FileReading, Sink } from '../formats/format';
import { openParser } from '../formats/formats';
import type { Stage } from '../imports';
import { eachPaced } from '../pace';
import { faults } from '../parsers/faults';

type Tally = Record<Refusal | 'misdated' | 'usable', number> & Pick<FileReading, 'unreadable'>;

function whyUnusable({ undated, misdated, inaccurate, noPosition, unreadable }: Tally): Error {
  if (inaccurate > 0)
    return new InputError('has only positions that may be more than 500 m out, which is too inaccurate.');
  if (misdated > 0) return new InputError('has no usable times: its dates lie before 1980 or in the future.');
  if (undated > 0 && unreadable) {
    return new InputError(
      `has times that cannot be read for certain, such as “${unreadable.slice(0, 40)}”. Write them as 2024-12-31 18:30.`,
    );
  }
  if (undated > 0) {
    return new InputError(
      'has positions but no times, as a planned route does. Choose a recorded track instead.',
    );
  }
  return noPosition > 0
    ? new InputError('has no valid latitude and longitude in any entry.')
    : faults.noLocations();
}

/** Two noons prove no speed, so places that have only a date share a track only with those nearby. */
const trackOfPlace = ({ lat, lon }: FileReading): string => `near ${Math.round(lat)} ${Math.round(lon)}`;

/**
 * Stages one unpacked file, whole or not at all, and gives the name of its format.
 * @param key Sets its tracks apart from those of every other file.
 */
export async function readTracks(
  first: Uint8Array,
  rest: Chunks,
  stage: Stage,
  key: number,
): Promise<string> {
  const tally: Tally = { usable: 0, noPosition: 0, undated: 0, misdated: 0, inaccurate: 0 };
  const lines: Parameters<Sink['addEach']>[] = [];
  let latest = { track: '', keyed: `${key} ` };

  function add(reading: FileReading, recording = ''): void {
    const track = reading.dateOnly ? trackOfPlace(reading) : recording;
    if (track !== latest.track) latest = { track, keyed: `${key} ${track}` };
    const refusal = stage.add(reading, latest.keyed);
    if (refusal === null) return void tally.usable++;
    tally[refusal === 'undated' && reading.time !== null ? 'misdated' : refusal]++;
    tally.unreadable ||= reading.unreadable;
  }

  async function addLines(): Promise<void> {
    for (const [count, make, track] of lines.splice(0)) {
      await eachPaced(count, stage.pace, (index) => add(make(index), track));
    }
  }

  if (await isBackup(fileInMemory('', first))) throw faults.backup();
  const parser = openParser(first, {
    add,
    addEach: (...line) => void lines.push(line),
    flight(from, to): void {
      if (from !== null && to !== null) stage.flight(from, to, `${key} `);
    },
  });
  return stage.attempt(async () => {
    for (let chunk: Uint8Array | null = first; chunk; chunk = await rest()) {
      parser.write(chunk);
      await addLines();
      await stage.pace();
    }
    const format = parser.end();
    if (tally.usable === 0) throw whyUnusable(tally);
    return format;
  });
}
