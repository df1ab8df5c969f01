import type { Storage } from '@milestones/core/ports/storage';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createSqlConnection } from './sql-connection';

/** The bundler's id of each file of the atlas. */
export type AtlasAssets = Record<'borders' | 'shapes' | 'gazetteer', number>;

// Otherwise a retry would share the first try's connection, which Android frees once that one is collected.
const OWN_CONNECTION = { useNewConnection: true };

const nameOf = ({ name, hash, type }: Asset): string => `${name}-${hash}.${type}`;

export function createStorage(assets: AtlasAssets): Storage {
  /**
   * Android keeps an asset inside the app's archive, and expo-asset reads its copy through at every use to check
   * it. Ours is made once, under a name that changes with its content, in a folder that is not backed up.
   */
  async function unpack(name: keyof AtlasAssets): Promise<File> {
    const folder = new Directory(Paths.cache, 'atlas');
    const asset = Asset.fromModule(assets[name]);
    const file = new File(folder, nameOf(asset));
    if (file.exists) return file;

    folder.create({ idempotent: true });
    for (const old of folder.list()) if (old.name.startsWith(`${asset.name}-`)) old.delete();

    const { localUri, uri } = await asset.downloadAsync();
    const source = new File(localUri ?? uri);
    // It takes its name only when whole, so a copy that was cut short is never opened.
    const partial = new File(folder, `${nameOf(asset)}.partial`);
    await source.copy(partial);
    await partial.move(file);
    if (source.uri.startsWith(Paths.cache.uri)) source.delete();
    return file;
  }

  return {
    openDatabase: async () => createSqlConnection(await openDatabaseAsync('journal.db', OWN_CONNECTION)),
    readAsset: async (name) => (await unpack(name)).bytes(),
    async openGazetteer() {
      const file = await unpack('gazetteer');
      const connection = createSqlConnection(
        await openDatabaseAsync(file.name, OWN_CONNECTION, file.parentDirectory.uri),
      );
      await connection.all('pragma query_only = on', []);
      return connection;
    },
  };
}
