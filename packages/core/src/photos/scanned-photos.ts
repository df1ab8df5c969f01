import { sql, type RawBuilder } from 'kysely';
import type { Refusal } from '../fixes/reading';
import { fixId } from '../ids';
import type { Pace } from '../imports/pace';
import { ROWS_AT_ONCE, anyOf, inChunks, tableOf } from '../storage/bulk';
import { E7, fromHundredths } from '../storage/fix-rows';
import type { Database } from '../storage/schema';
import { withPhotoTables } from './photo-tables';

/** A photo with a place and a time. */
interface PlacedPhoto {
  assetId: string;
  lat: number;
  lon: number;
  takenAt: number;
  /** Until it is, the altitude is unknown rather than absent. */
  headerRead: boolean;
  altitudeM: number | null;
}

export interface PendingPhoto extends PlacedPhoto {
  row: number;
}

export type ScannedPhoto = PlacedPhoto | { assetId: string; refusal: Refusal };

const centimetres = ({ altitudeM }: PlacedPhoto): number | null =>
  altitudeM === null ? null : Math.round(altitudeM * 100);

const valuesOf = (photo: ScannedPhoto): unknown[] =>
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
      ];

/** In one transaction, since each commit waits for the disk. */
async function saveAll<Photo>(
  db: Database,
  photos: readonly Photo[],
  statementOf: (chunk: Photo[]) => RawBuilder<unknown>,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const chunk of inChunks(photos)) await statementOf(chunk).execute(transaction);
  });
}

export const saveScanned = (db: Database, photos: readonly ScannedPhoto[]): Promise<void> =>
  saveAll(
    db,
    photos,
    (chunk) => sql`
      insert into photo_assets (asset_id, header_read, refusal, fix_id, lat_e7, lon_e7, taken_at, altitude_cm)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
      from ${tableOf(chunk.map(valuesOf))}`,
  );

export const saveAltitudes = (db: Database, photos: readonly PendingPhoto[]): Promise<void> =>
  saveAll(
    db,
    photos,
    (chunk) => sql`
      update photo_assets set header_read = 1, altitude_cm = value ->> 1
      from json_each(${JSON.stringify(chunk.map((photo) => [photo.row, centimetres(photo)]))})
      where row = value ->> 0`,
  );

export async function forgetScanned(db: Database, rows: readonly number[]): Promise<void> {
  await withPhotoTables(db).deleteFrom('photo_assets').where('row', 'in', anyOf(rows)).execute();
}

export async function lastScannedRow(db: Database): Promise<number> {
  const { rows } = await sql<{ last: number | null }>`select max(row) as last from photo_assets`.execute(db);
  return rows[0].last ?? 0;
}

/** Goes through the rows after one, a page at a time, each row as the list of some of its columns. */
async function eachRow<Columns>(
  db: Database,
  { columns, afterRow = 0, where = 'true' }: { columns: string; afterRow?: number; where?: string },
  pace: Pace,
  take: (columns: Columns) => void,
): Promise<void> {
  const last = await lastScannedRow(db);
  for (let after = afterRow; after < last; after += ROWS_AT_ONCE) {
    const { rows } = await sql<{ page: string }>`
      select json_group_array(json_array(${sql.raw(columns)})) as page from photo_assets
      where row > ${after} and row <= ${after + ROWS_AT_ONCE} and ${sql.raw(where)}`.execute(db);
    (JSON.parse(rows[0].page) as Columns[]).forEach(take);
    await pace();
  }
}

/** By asset id. */
export async function scannedRows(db: Database, pace: Pace): Promise<Map<string, number>> {
  const rows = new Map<string, number>();
  await eachRow(db, { columns: 'asset_id, row' }, pace, ([id, row]: [string, number]) => rows.set(id, row));
  return rows;
}

/** The photos scanned after a row whose fix is not in the history: never imported, or imported and undone. */
export async function pendingPhotos(db: Database, afterRow: number, pace: Pace): Promise<PendingPhoto[]> {
  const photos: PendingPhoto[] = [];
  await eachRow<[number, string, number, number, number, 0 | 1, number | null]>(
    db,
    {
      columns: 'row, asset_id, lat_e7, lon_e7, taken_at, header_read, altitude_cm',
      afterRow,
      where: 'refusal is null and not exists (select 1 from fixes where fixes.id = fix_id and not deleted)',
    },
    pace,
    ([row, assetId, latE7, lonE7, takenAt, read, altitudeCm]) =>
      photos.push({
        row,
        assetId,
        lat: latE7 / E7,
        lon: lonE7 / E7,
        takenAt,
        headerRead: read === 1,
        altitudeM: fromHundredths(altitudeCm),
      }),
  );
  return photos;
}

/** The photos with a place and a time come under a null `refusal`. */
export function countScanned(
  db: Database,
  afterRow: number,
): Promise<{ refusal: Refusal | null; count: number }[]> {
  return withPhotoTables(db)
    .selectFrom('photo_assets')
    .select(({ fn }) => ['refusal', fn.countAll<number>().as('count')])
    .where('row', '>', afterRow)
    .groupBy('refusal')
    .execute();
}
