import { fixId } from '@milestones/core/ids';
import type { Fix, Measurement } from '@milestones/protocol/fix';
import type { Mark, MarkValue } from '@milestones/protocol/marks';

export const stampOf = (count: number): string => count.toString(16).padStart(16, '0') + 'a'.repeat(12);

export const idOf = (count: number): string =>
  `00000000-0000-4000-8000-${count.toString(16).padStart(12, '0')}`;

export const jpegOf = (...content: number[]): Uint8Array => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...content);

/** The steps of a slow journey north from Boulder, an hour apart. */
export const measurementOf = (step: number, changes?: Partial<Measurement>): Measurement => ({
  lat: (40_000 + step) / 1000,
  lon: -105.2705456,
  takenAt: Date.UTC(2020, 0, 1, step),
  utcOffsetMin: -420,
  sequence: 0,
  altitudeM: 1655.25,
  accuracyM: 12.5,
  verticalAccuracyM: 4,
  speedMps: null,
  flight: false,
  ...changes,
});

export function fixOf(step: number, changes?: Partial<Fix>): Fix {
  const measured = measurementOf(step);
  return {
    id: fixId(measured.takenAt, measured.lat, measured.lon),
    ...measured,
    source: 'tracked',
    track: 'phone',
    importId: null,
    thresholdLatDeg: 0.1,
    thresholdLonDeg: 0.1,
    thresholdAltM: 50,
    deleted: false,
    stamp: stampOf(1),
    ...changes,
  };
}

export const noteOf = (id: number, value: string | null, stamp = 1): Mark => ({
  entity: 'record_events',
  id: idOf(id),
  field: 'note',
  value,
  stamp: stampOf(stamp),
});

export const PHOTO: MarkValue<'photo_refs', 'photo'> = {
  fixId: fixOf(0).id,
  eventId: null,
  takenAt: null,
  lat: 40.0149856,
  lon: null,
  addedAt: Date.UTC(2020, 0, 2),
};

export const photoOf = (id: number, value: typeof PHOTO | null = PHOTO, stamp = 1): Mark => ({
  entity: 'photo_refs',
  id: idOf(id),
  field: 'photo',
  value,
  stamp: stampOf(stamp),
});
