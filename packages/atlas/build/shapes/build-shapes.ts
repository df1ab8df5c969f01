import { merge } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import type * as TopoJSON from 'topojson-specification';
import type { Borders } from '../../src/atlas';
import type { SheetName } from '../../src/shapes-format';
import { signedArea, type Polygon, type Ring } from '../geometry';
import type { Outline } from '../sources/outlines';
import { flatten } from './cut';
import { landPieces } from './land-pieces';

/** In square degrees: the smallest bend and the smallest island that a sheet shows. */
interface Generalisation {
  bend: number;
  island: number;
}

const WORLD_COARSE = { bend: 0.06, island: 0.12 };
const WORLD_FINE = { bend: 0.0003, island: 0.0001 };
const STATES_COARSE = { bend: 0.006, island: 0.02 };
const STATES_FINE = { bend: 0.00003, island: 0.0001 };

/** Thins the pieces along shared lines, so that neighbours still meet, and joins those with the same code. */
function createDraughtsman<Piece extends { polygon: Polygon }>(
  pieces: Piece[],
): (codeOf: (piece: Piece) => string, generalisation: Generalisation) => Outline[] {
  const objects = Object.fromEntries(
    pieces.map(({ polygon }, index) => [index, { type: 'Polygon' as const, coordinates: polygon }]),
  );
  const weighted = presimplify(topology(objects) as TopoJSON.Topology<TopoJSON.Objects>);

  return (codeOf, { bend, island }) => {
    const thinned = simplify(weighted, bend);
    const isVisible = (ring: Ring): boolean => Math.abs(signedArea(ring)) >= island;
    return [...new Set(pieces.map(codeOf))].sort().flatMap((code) => {
      const parts = pieces.flatMap((piece, index) =>
        codeOf(piece) === code ? (thinned.objects[index] as TopoJSON.Polygon) : [],
      );
      const polygons = merge(thinned, parts)
        .coordinates.filter(([outer]) => isVisible(outer))
        .map((polygon) => polygon.filter(isVisible));
      return polygons.length ? { code, polygons } : [];
    });
  };
}

export function buildShapes(states: Outline[], locate: Borders['locate']): Record<SheetName, Outline[]> {
  const drawWorld = createDraughtsman(landPieces(locate));
  const drawStates = createDraughtsman(
    states.flatMap(({ code, polygons }) => polygons.flatMap(flatten).map((polygon) => ({ code, polygon }))),
  );
  return {
    'country coarse': drawWorld(({ country }) => country, WORLD_COARSE),
    'country fine': drawWorld(({ country }) => country, WORLD_FINE),
    'continent coarse': drawWorld(({ continent }) => continent, WORLD_COARSE),
    'continent fine': drawWorld(({ continent }) => continent, WORLD_FINE),
    'us_state coarse': drawStates(({ code }) => code, STATES_COARSE),
    'us_state fine': drawStates(({ code }) => code, STATES_FINE),
  };
}
