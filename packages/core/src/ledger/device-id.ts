import type { Keychain } from '../ports/keychain';
import type { Randomness } from '../ports/randomness';
import { deviceState } from '../storage/device-state';
import type { Database } from '../storage/schema';

const KEY = 'device-id';
const stored = deviceState<string | null>(KEY, null);

/**
 * The id is kept in the keychain and in the database, and holds only while they agree. A phone set up from another's
 * backup has the database alone, and a reinstalled app may have the keychain alone: each takes a new id.
 */
export async function establishDeviceId(
  db: Database,
  keychain: Keychain,
  randomness: Randomness,
): Promise<string> {
  const known = await keychain.get(KEY);
  if (known !== null && known === (await stored.get(db))) return known;
  const id = randomness.uuid().slice(-12);
  await keychain.set(KEY, id);
  await stored.set(db, id);
  return id;
}
