import { sql } from 'kysely';
import type { Refusal } from '../fixes/reading';
import { fixId } from '../ids';
import type { Pace } from '../imports/pace';
import { ROWS_AT_ONCE, anyOf } from '../storage/bulk';
import { E7, fromHundredths } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { withPhotoTables } from './photo-tables';

/** A photo with a place and a time. */
export interface PlacedPhoto {
  assetId: string;
  lat: number;
  lon: number;
  takenAt: number;
  /** Until it is, the altitude is unknown rather than absent. */
  headerRead: boolean;
  altitudeM: number | null;
}

export type ScannedPhoto = PlacedPhoto | { assetId: string; refusal: Refusal };

const centimetres = ({ altitudeM }: PlacedPhoto): number | null =>
  altitudeM === null ? null : Math.round(altitudeM * 100);

export async function saveScanned(db: Database, photos: readonly ScannedPhoto[]): Promise<void> {
  const rows = photos.map((photo) =>
    'refusal' in photo
      ? [photo.assetId, false, photo.refusal]
      : [
          photo.assetId,
          photo.headerRead,
          null,
          fixId(photo.takenAt, photo.lat, photo.lon),
          Math.round(photo.lat * E7),
          Math.round(photo.lon * E7),
          photo.takenAt,
          centimetres(photo),
        ],
  );
  await sql`
    insert or ignore into photo_assets (asset_id, header_read, refusal, fix_id, lat_e7, lon_e7, taken_at, altitude_cm)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
    from json_each(${JSON.stringify(rows)})`.execute(db);
}

export async function saveAltitudes(db: Database, photos: readonly PlacedPhoto[]): Promise<void> {
  const altitudes = Object.fromEntries(photos.map((photo) => [photo.assetId, centimetres(photo)]));
  await sql`
    update photo_assets set header_read = 1, altitude_cm = read.value
    from json_each(${JSON.stringify(altitudes)}) as read where asset_id = read.key`.execute(db);
}

export async function forgetScanned(db: Database, assetIds: readonly string[]): Promise<void> {
  await withPhotoTables(db).deleteFrom('photo_assets').where('asset_id', 'in', anyOf(assetIds)).execute();
}

export async function lastScannedRow(db: Database): Promise<number> {
  const { rows } = await sql<{ last: number | null }>`select max(row) as last from photo_assets`.execute(db);
  return rows[0].last ?? 0;
}

export async function scannedIds(db: Database, pace: Pace): Promise<Set<string>> {
  const ids = new Set<string>();
  const last = await lastScannedRow(db);
  for (let after = 0; after < last; after += ROWS_AT_ONCE) {
    const { rows } = await sql<{ page: string }>`
      select json_group_array(asset_id) as page from photo_assets
      where row > ${after} and row <= ${after + ROWS_AT_ONCE}`.execute(db);
    for (const id of JSON.parse(rows[0].page) as string[]) ids.add(id);
    await pace();
  }
  return ids;
}

type PendingRow = [
  assetId: string,
  latE7: number,
  lonE7: number,
  takenAt: number,
  read: 0 | 1,
  altitudeCm: number | null,
];

/** The photos scanned after a row whose fix is not in the history: never imported, or imported and undone. */
export async function pendingPhotos(db: Database, afterRow: number, pace: Pace): Promise<PlacedPhoto[]> {
  const photos: PlacedPhoto[] = [];
  const last = await lastScannedRow(db);
  for (let after = afterRow; after < last; after += ROWS_AT_ONCE) {
    const { rows } = await sql<{ page: string }>`
      select json_group_array(json_array(asset_id, lat_e7, lon_e7, taken_at, header_read, altitude_cm)) as page
      from photo_assets
      where row > ${after} and row <= ${after + ROWS_AT_ONCE} and refusal is null
        and not exists (select 1 from fixes where fixes.id = fix_id and not deleted)`.execute(db);
    for (const [assetId, latE7, lonE7, takenAt, read, altitudeCm] of JSON.parse(
      rows[0].page,
    ) as PendingRow[]) {
      photos.push({
        assetId,
        lat: latE7 / E7,
        lon: lonE7 / E7,
        takenAt,
        headerRead: read === 1,
        altitudeM: fromHundredths(altitudeCm),
      });
    }
    await pace();
  }
  return photos;
}

export function countRefusals(
  db: Database,
  afterRow: number,
): Promise<{ refusal: Refusal; count: number }[]> {
  return withPhotoTables(db)
    .selectFrom('photo_assets')
    .select(({ fn }) => ['refusal', fn.countAll<number>().as('count')])
    .where('row', '>', afterRow)
    .where('refusal', 'is not', null)
    .groupBy('refusal')
    .$narrowType<{ refusal: Refusal }>()
    .execute();
}
