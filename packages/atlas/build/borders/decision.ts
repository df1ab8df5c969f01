import type { Area } from '../../src/atlas';
import type { Ring } from '../geometry';
import { coveredArea, type Cell, type Layer } from './layer';

/** The questions that settle every point of a cell. */
export type Decision = Area | { rings: Ring[]; inside: Decision; outside: Decision };

export const OCEAN: Area = { country: null, usState: null, continent: null, timeZone: null };

/** A gap in a mosaic is a flaw of the source if it is no larger than a strip this wide across the cell. */
const CRACK_WIDTH = 8;

/** Where a mosaic fills the cell, its last layer is whatever the others leave. That halves the points and seals cracks. */
function sealMosaic(layers: Layer[], mosaic: Layer['mosaic'], { size }: Cell): Layer[] {
  const parts = layers.filter((layer) => layer.mosaic === mosaic);
  if (parts.length < 2) return layers;
  const covered = parts.reduce((sum, { rings }) => sum + (rings ? coveredArea(rings) : size * size), 0);
  if (Math.abs(covered - size * size) > CRACK_WIDTH * size) return layers;
  return layers.map((layer) => (layer === parts[parts.length - 1] ? { ...layer, rings: null } : layer));
}

/** Asks only about the layers that could still change the answer. */
export function decide(layersInCell: Layer[], cell: Cell): Decision {
  const layers = sealMosaic(sealMosaic(layersInCell, 'zones', cell), 'states', cell);

  function from(index: number, area: Area): Decision {
    if (index === layers.length) return area;
    const { rings } = layers[index];
    const painted = layers[index].paint(area);
    if (painted === area || !rings) return from(index + 1, painted);
    return { rings, inside: from(index + 1, painted), outside: from(index + 1, area) };
  }
  return from(0, OCEAN);
}

export function pointCount(decision: Decision): number {
  if (!('rings' in decision)) return 0;
  const own = decision.rings.reduce((sum, ring) => sum + ring.length, 0);
  return own + pointCount(decision.inside) + pointCount(decision.outside);
}

export function answersOf(decision: Decision): Area[] {
  return 'rings' in decision ? [...answersOf(decision.inside), ...answersOf(decision.outside)] : [decision];
}
