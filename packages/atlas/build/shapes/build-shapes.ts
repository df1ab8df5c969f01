import { merge } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import type * as TopoJSON from 'topojson-specification';
import type { Borders, Detail, RegionLevel } from '../../src/atlas';
import { dropSmallRings, wind, type Polygon, type Ring } from '../geometry';
import type { Outline, SceneryOutlines } from '../sources/outlines';
import { flatten } from '../cut';
import { drawScenery } from './draw-scenery';
import { landPieces } from './land-pieces';

/** All that is drawn at one level of detail. */
export type Sheet = Record<RegionLevel, Outline[]> & SceneryOutlines;

/** In square degrees: the smallest bend and the smallest island that a sheet shows. */
interface Generalisation {
  bend: number;
  island: number;
}

const WORLD = { coarse: { bend: 0.025, island: 0.04 }, fine: { bend: 0.00012, island: 0.00005 } };
const STATES = { coarse: { bend: 0.005, island: 0.02 }, fine: { bend: 0.00001, island: 0.00005 } };

/** Joining leaves a ring open where the source doubles back on itself. */
function close(ring: Ring): Ring {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]];
}

/** Thins the pieces along shared lines, so that neighbours still meet, and joins those with the same code. */
function createDraughtsman<Piece extends { polygon: Polygon }>(
  pieces: Piece[],
): (codeOf: (piece: Piece) => string, generalisation: Generalisation) => Outline[] {
  const objects = Object.fromEntries(
    pieces.map(({ polygon }, index) => [
      index,
      { type: 'Polygon' as const, coordinates: wind(polygon, 'clockwise') },
    ]),
  );
  const weighted = presimplify(topology(objects) as TopoJSON.Topology<TopoJSON.Objects>);

  return (codeOf, { bend, island }) => {
    const thinned = simplify(weighted, bend);
    return [...new Set(pieces.map(codeOf))].sort().flatMap((code) => {
      const parts = pieces.flatMap((piece, index) =>
        codeOf(piece) === code ? (thinned.objects[index] as TopoJSON.Polygon) : [],
      );
      const joined = merge(thinned, parts).coordinates.map((polygon) => polygon.map(close));
      const polygons = dropSmallRings(joined, island);
      return polygons.length ? { code, polygons } : [];
    });
  };
}

export function buildShapes(states: Outline[], locate: Borders['locate']): Record<Detail, Sheet> {
  const drawWorld = createDraughtsman(landPieces(locate));
  const drawStates = createDraughtsman(
    states.flatMap(({ code, polygons }) => polygons.flatMap(flatten).map((polygon) => ({ code, polygon }))),
  );
  const draw = (detail: Detail): Sheet => ({
    country: drawWorld(({ country }) => country, WORLD[detail]),
    continent: drawWorld(({ continent }) => continent, WORLD[detail]),
    us_state: drawStates(({ code }) => code, STATES[detail]),
    ...drawScenery(detail),
  });
  return { coarse: draw('coarse'), fine: draw('fine') };
}
