import type { Position } from '@milestones/atlas/distance';
import type { Reading } from '../fixes/reading';

/** With `limited`, the library holds only the photos that the user selected. */
export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'full';

/** The longer side of a thumbnail, in pixels. */
export const THUMBNAIL_PX = 400;

export interface Asset {
  /** Valid on this device only. */
  id: string;
  /** Milliseconds since 1970, or null where the library has no date. */
  takenAt: number | null;
}

export interface PickedPhoto {
  /** Null where the picker does not say which asset it was. */
  assetId: string | null;
  /** What the file says of itself, or null where that cannot be read. */
  reading: Reading | null;
  /** Null where the picture cannot be decoded. */
  thumbnail: Uint8Array | null;
}

/** The device's still photos. A call about one asset rejects if that asset is gone or damaged. */
export interface PhotoLibrary {
  access(): Promise<PhotoAccess>;
  request(): Promise<void>;
  /** Lets the user change a limited selection. It may resolve before they finish. */
  chooseMore(): Promise<void>;
  /** In a steady order. A page that is not full is the last. */
  list(page: { offset: number; limit: number }): Promise<Asset[]>;
  /** Both ends included. */
  takenBetween(from: number, to: number): Promise<Asset[]>;
  /** Downloads nothing. */
  locate(assetId: string): Promise<Position | null>;
  /** What the original's header says. Downloads nothing, and so gives `inCloud` where the file is not here. */
  readHeader(assetId: string): Promise<Reading | 'inCloud'>;
  /** An address that an image view can show, or null where the asset is gone. */
  uri(assetId: string): Promise<string | null>;
  /** An upright JPEG with no EXIF. Downloads the original if it has to. */
  thumbnail(assetId: string): Promise<Uint8Array>;
  /** Opens the system's picker, which needs no access. Empty if the user cancels. */
  pick(limit: number): Promise<PickedPhoto[]>;
}

export const canRead = (access: PhotoAccess): boolean => access === 'full' || access === 'limited';
