import type { Shelf } from './shelf';

/** A shelf that outlasts a reload, in the browser's cache storage. `caches.delete(shelfName)` empties it. */
export function createBrowserShelf(shelfName: string): Shelf {
  const open = (): Promise<Cache> => caches.open(shelfName);
  const pathOf = (name: string): string => `/${encodeURIComponent(name)}`;
  const nameOf = ({ url }: Request): string => decodeURIComponent(new URL(url).pathname.slice(1));
  return {
    names: async () => (await (await open()).keys()).map(nameOf),
    async get(name) {
      const response = await (await open()).match(pathOf(name));
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    put: async (name, bytes) => (await open()).put(pathOf(name), new Response(bytes.slice())),
    remove: async (name) => void (await (await open()).delete(pathOf(name))),
  };
}
