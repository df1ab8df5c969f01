import type { Sharing } from '@milestones/core/ports/sharing';

export interface SharingStandIn extends Sharing {
  /** Every file offered since the last `clear`, oldest first. */
  readonly shared: File[];
}

/** @param offer Takes the place of the share sheet. */
export function createSharing(offer?: (file: File) => void): SharingStandIn {
  const shared: File[] = [];
  return {
    shared,
    clear: () => void shared.splice(0),
    async share({ name, mimeType }, produce) {
      const pieces: Blob[] = [];
      await produce(async (bytes) => void pieces.push(new Blob([bytes.slice()])));
      const file = new File(pieces, name, { type: mimeType });
      shared.push(file);
      offer?.(file);
    },
  };
}
