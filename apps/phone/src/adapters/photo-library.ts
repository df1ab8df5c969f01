import type { Position } from '@milestones/atlas/distance';
import type { Asset, PhotoLibrary, PickedPhoto } from '@milestones/core/ports/photo-library';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Asset as NativeAsset, AssetField, MediaType, Query } from 'expo-media-library';
import {
  getAssetInfoAsync,
  getPermissionsAsync,
  presentPermissionsPickerAsync,
  requestPermissionsAsync,
  type AssetInfo,
} from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { makeThumbnail, readExif } from './photo-files';

// A query's ids are addresses that an image view can load. The picker gives only what follows this.
const idPrefix = (): string => (Platform.OS === 'ios' ? 'ph://' : 'content://media/external/images/media/');

const photos = (): Query =>
  new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE).orderBy(AssetField.CREATION_TIME);

const assetsOf = async (query: Query): Promise<Asset[]> =>
  (await query.exeForMetadata()).map(({ id, creationTime }) => ({ id, takenAt: creationTime ?? null }));

const positionOf = (location?: { latitude: number; longitude: number } | null): Position | null =>
  location ? { lat: location.latitude, lon: location.longitude } : null;

type Reader = Pick<PhotoLibrary, 'locate' | 'readHeader'>;

// The legacy call for an asset's details would copy the video of every Live Photo to a temporary file.
const iosReader: Reader = {
  locate: async (assetId) => positionOf(await new NativeAsset(assetId).getLocation()),
  // `getUri` downloads an original that is not here, and `getIsInCloud` does not.
  async readHeader(assetId) {
    const asset = new NativeAsset(assetId);
    return (await asset.getIsInCloud()) ? 'inCloud' : readExif(await asset.getUri());
  },
};

/** Only the legacy call asks Android for the original, from which the position has not been removed. */
async function openOnAndroid(assetId: string): Promise<AssetInfo & { localUri: string }> {
  const info: AssetInfo | null = await getAssetInfoAsync(assetId.slice(assetId.lastIndexOf('/') + 1));
  if (!info?.localUri) throw new Error('The photo could not be opened.');
  return { ...info, localUri: info.localUri };
}

/** The library puts a bare path after `file://`, in which `#`, `%` or `[` would be misread. */
const escaped = (localUri: string): string =>
  `file://${localUri.slice('file://'.length).split('/').map(encodeURIComponent).join('/')}`;

const androidReader: Reader = {
  locate: async (assetId) => positionOf((await openOnAndroid(assetId)).location),
  readHeader: async (assetId) => readExif(escaped((await openOnAndroid(assetId)).localUri)),
};

const takePicked = async ({ assetId, uri }: ImagePickerAsset): Promise<PickedPhoto> => ({
  assetId: assetId ? idPrefix() + assetId : null,
  reading: await readExif(uri).catch(() => null),
  thumbnail: await makeThumbnail(uri).catch(() => null),
});

/** Each of these libraries writes copies of photos to a folder of its own, and never deletes them. */
function deleteCopies(library: 'ImagePicker' | 'ImageManipulator'): void {
  const folder = new Directory(Paths.cache, library);
  if (folder.exists) folder.delete();
}

async function pick(limit: number): Promise<PickedPhoto[]> {
  // At full quality the picker copies the file as it is, EXIF included.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
    quality: 1,
  });
  const picked: PickedPhoto[] = [];
  for (const asset of assets ?? []) picked.push(await takePicked(asset));
  return picked;
}

export function createPhotoLibrary(): PhotoLibrary {
  // In case the app was killed while it held some.
  deleteCopies('ImagePicker');
  deleteCopies('ImageManipulator');
  return {
    async access() {
      const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync(false, ['photo']);
      if (accessPrivileges === 'limited') return 'limited';
      if (granted) return 'full';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    request: async () => void (await requestPermissionsAsync(false, ['photo'])),
    chooseMore: () => presentPermissionsPickerAsync(['photo']),
    list: ({ offset, limit }) => assetsOf(photos().offset(offset).limit(limit)),
    takenBetween: (from, to) =>
      assetsOf(photos().gte(AssetField.CREATION_TIME, from).lte(AssetField.CREATION_TIME, to)),
    ...(Platform.OS === 'ios' ? iosReader : androidReader),
    uri: (assetId) =>
      new NativeAsset(assetId).getFilename().then(
        () => assetId,
        () => null,
      ),
    thumbnail: makeThumbnail,
    pick: (limit) => pick(limit).finally(() => deleteCopies('ImagePicker')),
  };
}
