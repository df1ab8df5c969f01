import { links } from '@milestones/core/links';
import type { WidgetCount, WidgetSnapshot } from '@milestones/core/ports/widgets';
import type { Size } from '../catalog';
import type { Box, Face } from './drawing';
import { FILL, INK, MUTED, column, face, inkOf, row, text, washOf } from './parts';

const ACCENT = inkOf((colors) => colors.accent);
const MOST_BLOCKS = 20;

interface Tally extends WidgetCount {
  noun: string;
}

/** One visit fills a block, and only the last one fills the bar. */
function gauge({ visited, total }: Tally): Box {
  const blocks = Math.min(total, MOST_BLOCKS);
  const filled = Math.max(Math.sign(visited), Math.floor((visited * blocks) / total));
  return row(
    { width: 'fill', height: 5, gap: 1.5 },
    Array.from({ length: blocks }, (_, block) =>
      row({ ...FILL, background: block < filled ? ACCENT : washOf(ACCENT) }),
    ),
  );
}

const line = (tally: Tally): Box =>
  column({ width: 'fill', gap: 1 }, [
    row({ gap: 5 }, [
      text('figure', 20, String(tally.visited), tally.visited > 0 ? INK : MUTED),
      text('place', 14, tally.noun),
    ]),
    gauge(tally),
  ]);

const pillar = (tally: Tally): Box =>
  column({ width: 'fill', gap: 5 }, [
    column({ width: 'fill' }, [
      text('figure', 40, String(tally.visited), tally.visited > 0 ? INK : MUTED),
      text('place', 15, tally.noun),
    ]),
    gauge(tally),
    text('caption', 11, `of ${tally.total}`, MUTED),
  ]);

export function drawRegions(
  { countries, continents, usStates }: WidgetSnapshot['regions'],
  size: Size,
): Face {
  const tallies = [
    { ...countries, noun: countries.visited === 1 ? 'country' : 'countries' },
    { ...continents, noun: continents.visited === 1 ? 'continent' : 'continents' },
    { ...usStates, noun: usStates.visited === 1 ? 'US state' : 'US states' },
  ];
  return face(
    links.regions(),
    column({ ...FILL, padding: [14, 15] }, [
      text('label', 10, 'Regions visited', ACCENT),
      column(FILL),
      size === 'small'
        ? column({ width: 'fill', gap: 4 }, tallies.map(line))
        : row({ width: 'fill', gap: 14 }, tallies.map(pillar)),
    ]),
  );
}
