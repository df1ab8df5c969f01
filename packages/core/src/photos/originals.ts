import { distanceKm } from '@milestones/atlas/distance';
import { canRead, type PhotoLibrary } from '../ports/photo-library';
import type { Database } from '../storage/schema';
import type { PhotoRef } from './cover';
import { withPhotoTables } from './photo-tables';

/** Libraries and files differ in how they round a position. */
const SAME_PLACE_KM = 0.02;

async function knownAssets(db: Database, ref: PhotoRef): Promise<string[]> {
  const tables = withPhotoTables(db);
  const rows = await (
    ref.eventId === null
      ? tables.selectFrom('photo_assets').select('asset_id').where('fix_id', '=', ref.fixId)
      : tables.selectFrom('photo_links').select('asset_id').where('photo_ref_id', '=', ref.id)
  ).execute();
  return rows.flatMap((row) => row.asset_id ?? []);
}

async function searchLibrary(library: PhotoLibrary, { takenAt, lat, lon }: PhotoRef): Promise<string | null> {
  if (takenAt === null) return null;
  // Only some libraries keep fractions of a second.
  const second = Math.floor(takenAt / 1000) * 1000;
  const assets = await library.takenBetween(second, second + 999);
  const gap = (time: number | null): number => Math.abs((time ?? takenAt) - takenAt);
  for (const { id } of assets.sort((a, b) => gap(a.takenAt) - gap(b.takenAt))) {
    // Android's picker hides a photo's position, so an attachment may have only its time to go by.
    if (lat === null || lon === null) return id;
    const position = await library.locate(id).catch(() => null);
    if (position && distanceKm(lat, lon, position.lat, position.lon) <= SAME_PLACE_KM) return id;
  }
  return null;
}

export interface Original {
  assetId: string;
  uri: string;
}

/** By the asset id where this device has one that still holds, and otherwise by capture time and position. */
export async function findOriginal(
  db: Database,
  library: PhotoLibrary,
  ref: PhotoRef,
): Promise<Original | null> {
  if (!canRead(await library.access())) return null;
  for (const assetId of await knownAssets(db, ref)) {
    const uri = await library.uri(assetId);
    if (uri) return { assetId, uri };
  }
  // A library that will not answer must not keep the thumbnail from showing.
  const assetId = await searchLibrary(library, ref).catch(() => null);
  const uri = assetId && (await library.uri(assetId));
  return uri ? { assetId, uri } : null;
}
