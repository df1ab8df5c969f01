/** JPEG thumbnails by photo reference id, kept where the system never clears them. */
export interface Thumbnails {
  list(): Promise<string[]>;
  read(photoRefId: string): Promise<Uint8Array | null>;
  /** Whole or not at all. */
  write(photoRefId: string, jpeg: Uint8Array): Promise<void>;
  /** Safe to call where there is none. */
  remove(photoRefId: string): Promise<void>;
  /** An address that an image view can show, or null where there is no thumbnail. */
  uri(photoRefId: string): Promise<string | null>;
}
