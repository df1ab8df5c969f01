/** Keeps the result of `open`, but not its failure: a full disk may have room on the next try. */
export function onFirstUse<Value>(open: () => Promise<Value>): () => Promise<Value> {
  let opening: Promise<Value> | null = null;
  return () =>
    (opening ??= open().catch((error: unknown) => {
      opening = null;
      throw error;
    }));
}
