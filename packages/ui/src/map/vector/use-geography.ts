import type { Detail, RegionLevel, Shapes } from '@milestones/atlas/atlas';
import { useRead } from '../../state/read';
import type { Geography } from './ground';

/** Closer than this many kilometres to the point, the corners of the coarse shapes show. */
const FINE_BELOW = 6.5;
const NOT_YET: Geography = { shapes: [], scenery: null };

/** With Alaska and Hawaii moved into insets, the states can have no neighbours or rivers around them. */
type Sheet = RegionLevel | 'states alone';

async function load(shapes: Shapes, sheet: Sheet, detail: Detail): Promise<Geography> {
  if (sheet === 'states alone') return { shapes: await shapes.load('us_state', detail), scenery: null };
  if (sheet === 'continent') return { shapes: await shapes.load(sheet, detail), scenery: null };
  const countries = await shapes.load('country', detail);
  const scenery = await shapes.scenery(detail);
  if (sheet === 'country') return { shapes: countries, scenery };
  return {
    shapes: [...countries.filter(({ code }) => code !== 'US'), ...(await shapes.load(sheet, detail))],
    scenery,
  };
}

export function useGeography(sheet: Sheet, kmPerPoint: number): Geography {
  const detail = kmPerPoint < FINE_BELOW ? 'fine' : 'coarse';
  const { data = NOT_YET } = useRead(['geography', sheet, detail], (app) => load(app.shapes, sheet, detail), {
    follows: 'nothing',
    keepPrevious: true,
  });
  return data;
}
