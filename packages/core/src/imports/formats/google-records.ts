import { positionE7, readingAt } from '../values/google';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import type { JsonFormat } from './format';

/** Takeout's Records.json, earlier named Location History.json. */
export const googleRecords: JsonFormat = {
  name: 'Google Takeout Records',
  recognises: (entry) => entry.latitudeE7 !== undefined,
  read(entry, sink): void {
    const reading = readingAt(positionE7(entry), readTime(entry.timestamp ?? entry.timestampMs), {
      accuracy: entry.accuracy,
      altitude: entry.altitude,
      verticalAccuracy: entry.verticalAccuracy,
      speed: entry.velocity,
    });
    sink.add(reading, String(readNumber(entry.deviceTag)));
  },
};
