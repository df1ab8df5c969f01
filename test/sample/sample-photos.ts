import type { Shot } from '../stand-ins/photo-library';
import { tenYears } from './ten-years';

/**
 * The sample traveller's library: a photo on first reaching each place that is no airport, and the few of every
 * library that an import has to set aside.
 */
export function samplePhotos(now: number): Shot[] {
  const moments = tenYears(now);
  const shots = new Map<string, Shot>();
  for (const { arrival, ...moment } of moments) {
    const name = arrival?.[1];
    if (name && !/Airport|Home|Office/.test(name) && !shots.has(name)) shots.set(name, { name, ...moment });
  }
  const windowSeat = moments.find(({ altitudeM, lat }) => altitudeM > 10_000 && lat > 60);
  return [
    ...shots.values(),
    { name: 'From the window seat', ...windowSeat },
    { name: 'Sent by a friend', time: moments[0]?.time },
    { name: 'Scanned print', lat: 46.02, lon: 7.75, altitudeM: 1608 },
  ];
}
