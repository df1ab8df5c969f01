import type { Detail } from '../../src/atlas';
import { dropSmallRings, simplifyLine } from '../geometry';
import { readScenery, type SceneryOutlines } from '../sources/outlines';

/** In degrees, and square degrees. The source's waters lie on a grid of 0.036°, whose steps the tolerance smooths. */
const GENERALISATION = {
  coarse: { water: 0.09, stateLine: 0.04, smallestLake: 0.35 },
  fine: { water: 0.015, stateLine: 0.003, smallestLake: 0.002 },
};

export function drawScenery(detail: Detail): SceneryOutlines {
  const { water, stateLine, smallestLake } = GENERALISATION[detail];
  const { lakes, rivers, stateLines } = readScenery();
  const shores = lakes.map((lake) => lake.map((ring) => simplifyLine(ring, water / 2)));
  return {
    lakes: dropSmallRings(shores, smallestLake),
    rivers: rivers.map((river) => simplifyLine(river, water)),
    stateLines: stateLines.map((line) => simplifyLine(line, stateLine)),
  };
}
