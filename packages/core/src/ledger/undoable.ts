import type { Entity, Field, MarkValue } from '@milestones/protocol/marks';
import { readMark } from '../storage/marks';
import type { Ledger, Undo, Write } from './ledger';

/** Sets one mark to what `make` gives, and returns the way to put back what it held. */
export async function setUndoably<E extends Entity, F extends Field<E>>(
  ledger: Ledger,
  { entity, id, field }: { entity: E; id: string; field: F },
  make: (write: Write) => MarkValue<E, F> | null | Promise<MarkValue<E, F> | null>,
): Promise<Undo> {
  const { result: previous } = await ledger.write(async (write) => {
    const held = await readMark(write.db, entity, id, field);
    await write.setMark(entity, id, field, await make(write));
    return { held };
  });
  return async () => {
    await ledger.write((write) => write.setMark(entity, id, field, previous.held));
  };
}
