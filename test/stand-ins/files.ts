import { fileInMemory } from '@milestones/core/imports/chunks';
import type { Files, PickedFile } from '@milestones/core/ports/files';

export interface FilesStandIn extends Files {
  /** Sets what the user picks next. Without it they cancel. */
  offer(files: PickedFile[]): void;
}

export const fileOf = (name: string, content: Uint8Array | string): PickedFile => ({
  ...fileInMemory(name, typeof content === 'string' ? new TextEncoder().encode(content) : content),
  close: () => Promise.resolve(),
});

export function createFilesStandIn(): FilesStandIn {
  let offered: PickedFile[] = [];
  return {
    offer: (files) => void (offered = [...files]),
    pick: () => Promise.resolve(offered.splice(0)),
  };
}
