import type { Report, SetAsideReason } from './imports';

const WORDS: Record<SetAsideReason, { label: string; why?: string }> = {
  noPosition: { label: 'No position' },
  undated: { label: 'No usable date', why: 'Missing, unclear, before 1980 or in the future' },
  unreadable: { label: 'Unreadable' },
  inaccurate: { label: 'Too inaccurate', why: 'Only a rough guess, as from a phone mast' },
  spike: { label: 'Impossible jumps', why: 'Far out and back again, faster than an airliner' },
  airborne: { label: 'In the air', why: 'These count only with “Count flights” on' },
};

/** What an import set aside, each reason with its words for the user. */
export const setAsideOf = ({
  setAside,
}: Report): { reason: SetAsideReason; count: number; label: string; why?: string }[] =>
  (Object.keys(WORDS) as SetAsideReason[])
    .map((reason) => ({ reason, count: setAside[reason] ?? 0, ...WORDS[reason] }))
    .filter(({ count }) => count > 0);
