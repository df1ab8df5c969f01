import type { Report, SetAsideReason } from './imports';

const LABELS: Record<SetAsideReason, string> = {
  noPosition: 'No position',
  undated: 'No usable date',
  unreadable: 'Unreadable',
  inaccurate: 'Too inaccurate',
  spike: 'Impossible jumps',
  airborne: 'In the air',
};

/** What an import set aside, each reason with its words for the user. */
export const setAsideOf = ({
  setAside,
}: Report): { reason: SetAsideReason; label: string; count: number }[] =>
  (Object.keys(LABELS) as SetAsideReason[])
    .map((reason) => ({ reason, label: LABELS[reason], count: setAside[reason] ?? 0 }))
    .filter(({ count }) => count > 0);
