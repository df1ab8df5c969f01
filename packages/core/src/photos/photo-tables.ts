import type { Kysely } from 'kysely';
import type { Refusal } from '../fixes/reading';
import { deviceState } from '../storage/device-state';
import type { Database, Tables } from '../storage/schema';

/** Asset ids mean nothing on another device, so none of this syncs or goes into a backup. */
type PhotoTables = {
  /** Every asset that a scan has read. One that is no fix has a `refusal` and nothing else. */
  photo_assets: {
    /** The order of scanning. */
    row: number;
    asset_id: string;
    refusal: Refusal | null;
    fix_id: string | null;
    lat_e7: number | null;
    lon_e7: number | null;
    taken_at: number | null;
    header_read: 0 | 1;
    altitude_cm: number | null;
  };
  /** The photos that were attached on this device. `picture` is a hash of the thumbnail made then. */
  photo_links: { photo_ref_id: string; asset_id: string | null; picture: string };
};

export const withPhotoTables = (db: Database): Kysely<Tables & PhotoTables> => db.withTables<PhotoTables>();

/** The device whose asset ids the tables hold. */
export const assetOwner = deviceState<string | null>('photos.device', null);
/** Whether a scan has ever reached the end of the library. */
export const libraryScanned = deviceState('photos.scanned', false);
/** The last `row` that the user has imported or turned down. */
export const reviewedThrough = deviceState('photos.reviewedThrough', 0);

export async function forgetAssets(db: Database): Promise<void> {
  await libraryScanned.set(db, false);
  await withPhotoTables(db).deleteFrom('photo_assets').execute();
  await withPhotoTables(db).deleteFrom('photo_links').execute();
}
