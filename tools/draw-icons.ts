// Draws the app's icons and splash pictures into apps/phone/assets/. Run it after changing the mark or the colours.
import { writeFileSync } from 'node:fs';
import { COLORS, type Colors } from '@milestones/ui/theme/colors';
import { Resvg } from '@resvg/resvg-js';

type Inks = Pick<Colors, 'ink' | 'accent' | 'surface'>;

const RING_RADIUS = 45;
const RING_BLOCKS = 32;

/** One point of the star, lit from the side. */
const point = (degrees: number, length: number, ink: string, shade: string): string => {
  const waist = length / 5.6;
  return `<g transform="rotate(${degrees})" stroke="${ink}" stroke-width="1.1" stroke-linejoin="round">
    <path d="M0 0V${-length}L${-waist} ${-waist}Z" fill="${shade}"/>
    <path d="M0 0V${-length}L${waist} ${-waist}Z" fill="${ink}"/></g>`;
};

/** A compass star in the graduated border of a chart. */
function mark({ ink, accent, surface }: Inks): string {
  const block = (2 * Math.PI * RING_RADIUS) / RING_BLOCKS;
  return `<g fill="none" stroke="${ink}">
    <circle r="${RING_RADIUS + 2}"/><circle r="${RING_RADIUS - 2}"/>
    <circle r="${RING_RADIUS}" stroke-width="4" stroke-dasharray="${block}"/></g>
    ${[45, 135, 225, 315].map((degrees) => point(degrees, 25, ink, ink)).join('')}
    ${[90, 180, 270].map((degrees) => point(degrees, 39, ink, surface)).join('')}
    ${point(0, 39, accent, surface)}`;
}

/** `share` is how much of the picture's width the mark takes. */
function draw(name: string, pixels: number, share: number, drawing: string, background?: string): void {
  const side = 96 / share;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${drawing}</svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels }, background }).render();
  writeFileSync(new URL(`../apps/phone/assets/${name}.png`, import.meta.url), picture.asPng());
}

const onInk = mark({ ...COLORS.dark, surface: COLORS.light.ink });
const star = [0, 90, 180, 270].map((degrees) => point(degrees, 47, 'white', 'white')).join('');

draw('icon', 1024, 0.8, onInk, COLORS.light.ink);
// Android shows only the middle two thirds of these two, and only the outline of the second.
draw('adaptive-icon', 1024, 0.54, onInk);
draw('monochrome-icon', 1024, 0.54, mark({ ink: 'white', accent: 'white', surface: 'none' }));
draw('notification-icon', 96, 0.95, star);
draw('splash-light', 1024, 0.9, mark(COLORS.light));
draw('splash-dark', 1024, 0.9, mark(COLORS.dark));
