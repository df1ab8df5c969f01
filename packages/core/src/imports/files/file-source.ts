import { LIMITS } from '@milestones/protocol/limits';
import { InputError } from '../../input-error';
import type { ReadableFile } from '../../ports/files';
import { listOf } from '../../text/list';
import type { ImportSource, Stage } from '../imports';
import { faults } from '../parsers/faults';
import { readFile, type Outcome } from './read-file';
import { readTracks } from './read-tracks';

const MOST_FAULTS_NAMED = 5;

function labelOf([first, ...others]: readonly ReadableFile[]): string {
  const name = Array.from(first.name)
    .slice(0, LIMITS.nameLength / 2 - 20)
    .join('');
  return others.length > 0 ? `${name} and ${others.length} more` : name;
}

function describeFaults(outcomes: readonly Outcome[]): string[] {
  const messages = outcomes.flatMap((outcome) =>
    'fault' in outcome ? `${outcome.name} ${outcome.fault.message}` : [],
  );
  if (messages.length <= MOST_FAULTS_NAMED + 1) return messages;
  return [
    ...messages.slice(0, MOST_FAULTS_NAMED),
    `${messages.length - MOST_FAULTS_NAMED} more files could not be used.`,
  ];
}

async function readAll(files: readonly ReadableFile[], stage: Stage): Promise<Outcome[]> {
  const total = files.reduce((sum, file) => sum + file.size, 0);
  const outcomes: Outcome[][] = [];
  let before = 0;
  let key = 0;
  for (const file of files) {
    let taken = 0;
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      stage.progress({ step: 'Reading', done: before + Math.min(taken, file.size), total });
      taken += length;
      return file.read(offset, length).catch(() => Promise.reject(faults.unreadable()));
    };
    const watched = { name: file.name, size: file.size, read };
    outcomes.push(
      await readFile(watched, (first, rest) => readTracks(first, rest, stage, key++), stage.pace),
    );
    before += file.size;
  }
  return outcomes.flat();
}

/** One or more files as one import. A file that cannot be used is left out whole, and a remark says why. */
export function fileSource(files: readonly ReadableFile[]): ImportSource {
  return {
    source: 'file',
    label: labelOf(files),
    async read(stage): Promise<string[]> {
      const outcomes = await readAll(files, stage);
      const formats = outcomes.flatMap((outcome) => ('format' in outcome ? outcome.format : []));
      const problems = describeFaults(outcomes);
      if (formats.length === 0) throw new InputError(problems.join('\n'));
      const count = formats.length === 1 ? '1 file' : `${formats.length} files`;
      for (const problem of problems) stage.leaveOut(problem);
      return [`From ${count}: ${listOf([...new Set(formats)])}.`];
    },
  };
}
