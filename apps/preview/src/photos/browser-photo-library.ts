import {
  createPhotoLibrary,
  type Darkroom,
  type LibraryPhoto,
  type PhotoLibraryStandIn,
  type PhotoLibraryState,
} from '@milestones/test/stand-ins/photo-library';
import type { Shelf } from '@milestones/test/stand-ins/shelf';
import { proxy, ref } from 'valtio';
import { ask } from '../phone/prompts';
import { createDarkroom } from './darkroom';

export interface Choosing {
  purpose: 'attach' | 'allow';
  finish(photos: readonly LibraryPhoto[] | null): void;
}

export interface BrowserPhotoLibrary extends PhotoLibraryStandIn {
  darkroom: Darkroom;
  /** Holds what the system's picker was opened for, while it is open. */
  picker: { choosing: Choosing | null };
}

export function createBrowserPhotoLibrary(
  shelf: Shelf,
  initial: Partial<PhotoLibraryState>,
): BrowserPhotoLibrary {
  const darkroom = createDarkroom(shelf);
  const picker = proxy<BrowserPhotoLibrary['picker']>({ choosing: null });
  const library = createPhotoLibrary(initial, darkroom);
  library.ask = () =>
    ask('Allow access to your photos?', {
      Allow: 'full',
      'Select photos': 'limited',
      'Don’t allow': 'denied',
    } as const);
  library.choose = (purpose) =>
    new Promise<readonly LibraryPhoto[] | null>((finish) => {
      picker.choosing = ref({ purpose, finish });
    }).finally(() => (picker.choosing = null));
  return Object.assign(library, { darkroom, picker });
}

export async function addFiles(
  library: PhotoLibraryStandIn,
  files: readonly File[],
): Promise<LibraryPhoto[]> {
  const added: LibraryPhoto[] = [];
  for (const file of files)
    added.push(await library.addFile(file.name, new Uint8Array(await file.arrayBuffer())));
  return added;
}
