import type { Draft, DraftOptions, Gains } from '../imports/imports';
import type { Undo } from '../ledger/ledger';
import type { PhotoLibrary } from '../ports/photo-library';
import type { Thumbnails } from '../ports/thumbnails';
import type { RecordEvent } from '../records/records';
import type { PhotoRef, PhotoSubject } from './cover';

export interface PhotoPorts {
  photoLibrary: PhotoLibrary;
  thumbnails: Thumbnails;
}

/** The whole `library`, or the photos that are `new` since the last import or dismissed prompt. */
export type PhotoScope = 'library' | 'new';

export interface ShownPhoto {
  ref: PhotoRef;
  /** Addresses for an image view, each null where this device lacks it. */
  original: string | null;
  thumbnail: string | null;
}

export interface AttachResult {
  added: number;
  alreadyThere: number;
  unreadable: number;
}

export interface Photos {
  /**
   * Scans the photos not seen before, and drafts an import of those not yet in the history. What was scanned
   * is kept even if the call is aborted. Without access to the library it rejects with an `InputError`.
   */
  draft(scope: PhotoScope, options?: DraftOptions): Promise<Draft>;
  /** What importing the new photos would add. It is looked for whenever the app opens. The ledger announces a change. */
  catchUp(): Promise<Gains | null>;
  /** Those photos are not offered again unasked. A scan of the library still finds them. */
  dismissCatchUp(): Promise<void>;
  /** The address of the one picture that stands for a record or a fix. */
  cover(subject: PhotoSubject): Promise<string | null>;
  /** The cover first. */
  list(subject: PhotoSubject): Promise<ShownPhoto[]>;
  /** Opens the picker. */
  attach(event: RecordEvent): Promise<AttachResult>;
  /** Takes a photo off its record. The original and the fix stay. */
  remove(ref: PhotoRef): Promise<Undo>;
  /** Resolves when no catch-up is running and no thumbnail waits to be made. */
  settled(): Promise<void>;
  close(): Promise<void>;
}
