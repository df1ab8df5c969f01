/** Where a stand-in keeps bytes by name. */
export interface Shelf {
  names(): Promise<string[]>;
  get(name: string): Promise<Uint8Array | null>;
  put(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

export function createMemoryShelf(): Shelf {
  const kept = new Map<string, Uint8Array>();
  return {
    names: async () => [...kept.keys()],
    get: async (name) => kept.get(name) ?? null,
    put: async (name, bytes) => void kept.set(name, bytes),
    remove: async (name) => void kept.delete(name),
  };
}
