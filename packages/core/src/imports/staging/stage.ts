import type { Borders } from '@milestones/atlas/atlas';
import { admit, type Refusal } from '../../fixes/reading';
import { utcDay } from '../../time/local-time';
import type { ImportSource, Report, SetAsideReason, Stage } from '../imports';
import { IMPORT_LIMITS } from '../limits';
import { faults } from '../parsers/faults';
import { emptyPack, pack, type PackedFixes } from './packed-fixes';

export interface StagedTrack {
  /** By UTC day. */
  days: Map<number, PackedFixes>;
  flights: { from: number; to: number }[];
}

export interface Staged extends Pick<Report, 'points' | 'setAside' | 'leftOut'> {
  tracks: Map<string, StagedTrack>;
}

interface Setting extends Pick<Stage, 'pace' | 'progress'> {
  source: ImportSource['source'];
  borders: Borders;
  now: number;
}

/** The stage for a source to fill, and what it then holds. */
export function createStage({ source, borders, now, pace, progress }: Setting): {
  stage: Stage;
  staged: Staged;
} {
  const staged: Staged = { tracks: new Map(), points: 0, setAside: {}, leftOut: [] };
  const keys: string[] = [];

  function trackOf(key: string): StagedTrack {
    let track = staged.tracks.get(key);
    if (!track) {
      if (keys.push(key) > IMPORT_LIMITS.tracks) throw faults.tooManyTracks();
      staged.tracks.set(key, (track = { days: new Map(), flights: [] }));
    }
    return track;
  }

  function setAside(reason: SetAsideReason, count = 1): void {
    if (count > 0) staged.setAside[reason] = (staged.setAside[reason] ?? 0) + count;
  }

  const stage: Stage = {
    pace,
    progress,
    setAside,
    leaveOut: (why) => void staged.leftOut.push(why),
    add(reading, key = ''): Refusal | null {
      const fix = admit(reading, source, borders, now);
      const isPoint = fix !== 'noPosition' && reading.time !== null;
      if (isPoint && ++staged.points > IMPORT_LIMITS.points) throw faults.tooManyPoints();
      if (typeof fix === 'string') {
        setAside(fix);
        return fix;
      }
      const { days } = trackOf(key);
      const date = utcDay(fix.takenAt);
      let day = days.get(date);
      if (!day) days.set(date, (day = emptyPack()));
      pack(day, fix);
      return null;
    },
    flight: (from, to, key = '') => void trackOf(key).flights.push({ from, to }),
    async attempt<T>(work: () => Promise<T>): Promise<T> {
      const before = { points: staged.points, setAside: { ...staged.setAside } };
      const tracksBefore = keys.length;
      try {
        return await work();
      } catch (error) {
        for (const key of keys.splice(tracksBefore)) staged.tracks.delete(key);
        Object.assign(staged, before);
        throw error;
      }
    },
  };
  return { stage, staged };
}
