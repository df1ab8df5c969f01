export interface Sharing {
  /**
   * Offers a file through the share sheet. `produce` writes it piece by piece, so that it never has to fit in
   * memory. If `produce` rejects, nothing is offered and nothing is left behind.
   */
  share(
    file: { name: string; mimeType: string },
    produce: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<void>;
  /** Deletes the app's own copy of whatever it has offered. */
  clear(): void;
}
