/** A fix as a row. Its numbers are stored as integers: they are smaller, and they survive JSON exactly. */
import type { Area, Borders } from '@milestones/atlas/atlas';
import type { Fix } from '@milestones/protocol/fix';
import type { Field, MarkValue } from '@milestones/protocol/marks';
import type { Selectable } from 'kysely';
import { vetAlone } from '../fixes/vet';
import type { Thresholds } from '../records/kinds';
import type { FixesTable } from './schema';

export type FixRow = Selectable<FixesTable>;
export type FixEdits = { [F in Field<'fix_edits'>]?: MarkValue<'fix_edits', F> | null };
export type AreaCodes = Omit<Area, 'timeZone'>;

/** A fix with the values of its `queued_at` and `written_at` columns. */
export interface FixVersion {
  fix: Fix;
  queuedAt: number | null;
  writtenAt: number | null;
}

type Correctable = Pick<Fix, 'takenAt' | 'utcOffsetMin' | 'altitudeM'>;

export const E7 = 1e7;

const toHundredths = (value: number | null): number | null =>
  value === null ? null : Math.round(value * 100);

export const fromHundredths = (value: number | null): number | null => (value === null ? null : value / 100);

/** For columns that hold few distinct values in very many rows. */
function remembering<Key, Value>(convert: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = convert(key)));
    return value;
  };
}

export const areaText = remembering((area: AreaCodes): string =>
  [area.usState, area.country, area.continent].join(),
);

export const areaOfText = remembering((text: string): AreaCodes => {
  const [usState, country, continent] = text.split(',').map((code) => code || null);
  return { usState, country, continent };
});

export const thresholdsOfText = remembering((text: string): Thresholds => {
  const [thresholdLatDeg, thresholdLonDeg, thresholdAltM] = text.split(',').map(Number);
  return { thresholdLatDeg, thresholdLonDeg, thresholdAltM };
});

/** The fact itself, as it syncs: without the user's corrections, which are marks. */
export function fixOfRow(row: FixRow): Fix {
  const { thresholdLatDeg, thresholdLonDeg, thresholdAltM } = thresholdsOfText(row.thresholds);
  const fix: Fix = {
    id: row.id,
    lat: row.lat_e7 / E7,
    lon: row.lon_e7 / E7,
    takenAt: row.taken_at,
    utcOffsetMin: row.utc_offset_min,
    sequence: row.sequence,
    altitudeM: fromHundredths(row.altitude_cm),
    accuracyM: fromHundredths(row.accuracy_cm),
    verticalAccuracyM: fromHundredths(row.vertical_accuracy_cm),
    speedMps: fromHundredths(row.speed_cmps),
    flight: row.flight === 1,
    source: row.source,
    track: row.track,
    importId: row.import_id,
    thresholdLatDeg,
    thresholdLonDeg,
    thresholdAltM,
    deleted: row.deleted === 1,
    stamp: row.stamp,
  };
  return row.uncorrected === null ? fix : { ...fix, ...(JSON.parse(row.uncorrected) as Correctable) };
}

export function createFixRow(
  { fix, queuedAt, writtenAt }: FixVersion,
  edits: FixEdits | undefined,
  borders: Borders,
): Omit<FixRow, 'row' | 'place'> {
  const { takenAt, utcOffsetMin } = edits?.time ?? fix;
  const { altitudeM } = edits?.altitude ?? fix;
  const corrected = edits?.time ?? edits?.altitude;
  return {
    id: fix.id,
    lat_e7: Math.round(fix.lat * E7),
    lon_e7: Math.round(fix.lon * E7),
    taken_at: takenAt,
    utc_offset_min: utcOffsetMin,
    altitude_cm: toHundredths(altitudeM),
    uncorrected: corrected ? JSON.stringify(fix, ['takenAt', 'utcOffsetMin', 'altitudeM']) : null,
    sequence: fix.sequence,
    accuracy_cm: toHundredths(fix.accuracyM),
    vertical_accuracy_cm: toHundredths(fix.verticalAccuracyM),
    speed_cmps: toHundredths(fix.speedMps),
    flight: fix.flight ? 1 : 0,
    source: fix.source,
    track: fix.track,
    import_id: fix.importId,
    thresholds: `${fix.thresholdLatDeg},${fix.thresholdLonDeg},${fix.thresholdAltM}`,
    deleted: fix.deleted ? 1 : 0,
    stamp: fix.stamp,
    queued_at: queuedAt,
    written_at: writtenAt,
    area: areaText(borders.locate(fix.lat, fix.lon)),
    vetted: vetAlone(altitudeM, fix.flight),
    verdict: edits?.verdict ?? null,
  };
}
