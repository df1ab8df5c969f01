import { EDGE_LAT, EDGE_LON, UNITS_PER_LAT, UNITS_PER_LON } from '../../src/borders-format';
import { densify } from '../geometry';
import { indexPositions } from '../position-index';
import type { Outline } from '../sources/outlines';

const SHORE_STEP_DEGREES = 0.01;

/** State outlines stop at the shore, while the country goes on into lakes and the sea. Takes grid units. */
export function createNearestState(states: Outline[]): (x: number, y: number) => string {
  const shore = states.flatMap(({ code, polygons }) =>
    polygons.flatMap(([outer]) =>
      densify(outer, SHORE_STEP_DEGREES).map(([lon, lat]) => ({ code, lat, lon })),
    ),
  );
  const near = indexPositions(shore);
  return (x, y) => near({ lat: y / UNITS_PER_LAT - EDGE_LAT, lon: x / UNITS_PER_LON - EDGE_LON }, 1)[0].code;
}
