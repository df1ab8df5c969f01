import { positionE7, readingAt } from '../values/google';
import { readNumber } from '../values/numbers';
import { readTime } from '../values/times';
import type { JsonFormat } from './format';

/** Takeout's Timeline Edits.json, of which only the raw signals hold a position and a time. */
export const googleEdits: JsonFormat = {
  name: 'Google Timeline Edits',
  recognises: (_entry, list) => list === 'timelineEdits',
  read(entry, sink): void {
    const position = entry.rawSignal?.signal?.position;
    if (!position) return;
    const reading = readingAt(positionE7(position.point), readTime(position.timestamp), {
      accuracy: readNumber(position.accuracyMm) / 1000,
      altitude: position.altitudeMeters,
      speed: position.speedMetersPerSecond,
    });
    sink.add(reading, JSON.stringify(entry.deviceId));
  },
};
