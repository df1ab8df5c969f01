import type { Receipt } from '@milestones/protocol/api/sync';
import type { Link } from './link';

export type Position = Pick<Link, 'since' | 'seen'>;

export const headsOf = ({ seen }: Position): string[] => seen?.split(',') ?? [];

/**
 * Gives a function that moves the device's position past a receipt. Pushes overlap, so the server can take them in
 * one order and their receipts arrive in another.
 */
export function followReceipts(): (position: Position, asked: Position, receipt: Receipt) => Position {
  // What this device's own pushes led from and to. It need not pull those stretches.
  const steps = new Map<string | null, string>();

  return (position, asked, { before, head }) => {
    if (before !== head) steps.set(before, head);
    // A head is let go only for one that is known to come after it, or a backup could lose its push unnoticed.
    const unchecked = headsOf(position).filter((held) => !headsOf(asked).includes(held));
    const heads = new Set([...unchecked, head].filter((held) => !steps.has(held)));

    let { since } = position;
    for (let next = steps.get(since); next; next = steps.get(since)) {
      steps.delete(since);
      since = next;
    }
    return { since, seen: [...heads].join() };
  };
}
