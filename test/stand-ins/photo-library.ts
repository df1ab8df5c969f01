import type { Reading } from '@milestones/core/fixes/reading';
import { readPhotoFile } from '@milestones/core/photos/exif';
import {
  canRead,
  type Asset,
  type PhotoAccess,
  type PhotoLibrary,
} from '@milestones/core/ports/photo-library';
import { proxy, ref } from 'valtio/vanilla';

/** A photo as its EXIF describes it. */
export interface Shot {
  name: string;
  lat?: number;
  lon?: number;
  time?: number;
  zoneless?: boolean;
  altitudeM?: number;
  /** Its original is not on the device. */
  inCloud?: boolean;
  /** The library lists it, and fails to open it. */
  damaged?: boolean;
}

export interface LibraryPhoto extends Shot {
  id: string;
}

export interface PhotoLibraryState {
  access: PhotoAccess;
  photos: readonly LibraryPhoto[];
  /** The ids of the photos that limited access shows. */
  selection: readonly string[];
  /** Like a phone, it never gives an id twice. */
  nextId: number;
}

/** Makes the pictures, which takes a browser. */
export interface Darkroom {
  keep(photo: LibraryPhoto, file: Uint8Array): Promise<void>;
  uri(photo: LibraryPhoto): Promise<string>;
  thumbnail(photo: LibraryPhoto): Promise<Uint8Array>;
}

export interface PhotoLibraryStandIn extends PhotoLibrary {
  readonly state: PhotoLibraryState;
  /** The user's answer to a permission request. */
  ask: () => Promise<Exclude<PhotoAccess, 'undetermined'>>;
  /** The photos that the user chooses to attach or to allow, or null if they cancel. */
  choose: (purpose: 'attach' | 'allow') => Promise<readonly LibraryPhoto[] | null>;
  add(shots: readonly Shot[]): LibraryPhoto[];
  /** Takes a real image file. */
  addFile(name: string, bytes: Uint8Array): Promise<LibraryPhoto>;
  /** Without ids, removes them all. */
  remove(ids?: readonly string[]): void;
}

/** Its thumbnails are a JPEG's first and last markers around a comment, which names the photo. */
const NO_PICTURES: Darkroom = {
  keep: async () => undefined,
  uri: async ({ name }) => `original:${name}`,
  async thumbnail({ name }) {
    const comment = new TextEncoder().encode(name);
    return Uint8Array.of(0xff, 0xd8, 0xff, 0xfe, 0, comment.length + 2, ...comment, 0xff, 0xd9);
  },
};

function shotOf(name: string, bytes: Uint8Array): Shot {
  try {
    const { lat, lon, time, zoneless, altitudeM } = readPhotoFile(bytes);
    const position = Number.isFinite(lat + lon) && { lat, lon };
    return { name, ...position, time: time ?? undefined, zoneless, altitudeM: altitudeM ?? undefined };
  } catch {
    return { name, damaged: true };
  }
}

const readingOf = ({ lat = NaN, lon = NaN, time, zoneless, altitudeM }: Shot): Reading => ({
  lat,
  lon,
  time: time ?? null,
  zoneless,
  altitudeM,
});

// As on Android, a time that names no zone is not listed.
const assetOf = ({ id, time, zoneless }: LibraryPhoto): Asset => ({
  id,
  takenAt: zoneless ? null : (time ?? null),
});

/** By default it is empty, and wholly open to the app. */
export function createPhotoLibrary(
  initial: Partial<PhotoLibraryState> = {},
  darkroom: Darkroom = NO_PICTURES,
): PhotoLibraryStandIn {
  const photos = ref([...(initial.photos ?? [])]);
  const state = proxy<PhotoLibraryState>({ access: 'full', selection: [], nextId: 1, ...initial, photos });
  const byId = new Map(photos.map((photo) => [photo.id, photo]));

  const isShown = (id: string): boolean =>
    state.access === 'full' || (state.access === 'limited' && state.selection.includes(id));

  function shownPhotos(): readonly LibraryPhoto[] {
    if (!canRead(state.access)) throw new Error('The app may not read the photo library.');
    return state.access === 'full' ? state.photos : state.photos.filter(({ id }) => isShown(id));
  }

  function open(id: string): LibraryPhoto {
    const photo = byId.get(id);
    if (!photo || photo.damaged || !isShown(id)) throw new Error('The photo could not be opened.');
    return photo;
  }

  const library: PhotoLibraryStandIn = {
    state,
    ask: async () => 'full',
    choose: async () => null,
    add(shots) {
      const { nextId } = state;
      const added = shots.map((shot, index) => ({ id: `asset-${nextId + index}`, ...shot }));
      added.forEach((photo) => byId.set(photo.id, photo));
      state.nextId += added.length;
      state.photos = ref([...byId.values()]);
      return added;
    },
    async addFile(name, bytes) {
      const [photo] = library.add([shotOf(name, bytes)]);
      await darkroom.keep(photo, bytes);
      return photo;
    },
    remove(ids = [...byId.keys()]) {
      ids.forEach((id) => byId.delete(id));
      state.photos = ref([...byId.values()]);
    },

    access: async () => state.access,
    async request() {
      if (state.access !== 'undetermined') return;
      state.access = await library.ask();
      if (state.access === 'limited') await library.chooseMore();
    },
    async chooseMore() {
      state.selection = (await library.choose('allow'))?.map(({ id }) => id) ?? state.selection;
    },
    list: async ({ offset, limit }) =>
      shownPhotos()
        .slice(offset, offset + limit)
        .map(assetOf),
    takenBetween: async (from, to) =>
      shownPhotos()
        .filter(({ time = NaN, zoneless }) => !zoneless && time >= from && time <= to)
        .map(assetOf),
    async locate(id) {
      const { lat, lon } = open(id);
      return lat === undefined || lon === undefined ? null : { lat, lon };
    },
    readHeader: async (id) => (open(id).inCloud ? 'inCloud' : readingOf(open(id))),
    async uri(id) {
      const photo = byId.get(id);
      return photo && isShown(id) ? darkroom.uri(photo) : null;
    },
    thumbnail: async (id) => darkroom.thumbnail(open(id)),
    pick: async (limit) =>
      Promise.all(
        ((await library.choose('attach')) ?? []).slice(0, limit).map(async (photo) => ({
          assetId: photo.id,
          reading: photo.damaged ? null : readingOf(photo),
          thumbnail: photo.damaged ? null : await darkroom.thumbnail(photo).catch(() => null),
        })),
      ),
  };
  return library;
}
