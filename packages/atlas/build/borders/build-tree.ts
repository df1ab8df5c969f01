import type { Area } from '../../src/atlas';
import { TILE_SIZE, WORLD_SIZE } from '../../src/borders-format';
import type { Position } from '../../src/distance';
import type { Outline } from '../sources/outlines';
import { readTimeZones, type ZoneNode } from '../sources/time-zones';
import { answersOf, decide, pointCount, type Decision } from './decision';
import { clipLayers, quartersOf, type Cell, type Layer } from './layer';
import { createNearestState } from './nearest-state';
import { overlays } from './overlays';
import { settledGround } from './settled-ground';
import { TreeWriter } from './tree-writer';
import { zoneLayers } from './zone-layers';

/** A cell with more points than this is split, which trades file size for the speed of a lookup. */
const MAX_POINTS = 56;
/** About 150 m. */
const SMALLEST_CELL = 128;

export interface BorderTree {
  words: Int32Array;
  areas: Area[];
}

function lacksState(area: Area): boolean {
  return area.country === 'US' && !area.usState;
}

export function buildBorderTree(states: Outline[], towns: Position[]): BorderTree {
  const isSettled = settledGround(towns);
  const zones = readTimeZones();
  const nearestState = createNearestState(states);
  const writer = new TreeWriter();

  function liesOffTwoStates(decision: Decision, { x, y, size }: Cell): boolean {
    if (!answersOf(decision).some(lacksState)) return false;
    const corners = quartersOf({ x, y, size: size * 2 });
    return new Set(corners.map((corner) => nearestState(corner.x, corner.y))).size > 1;
  }

  function write(decision: Decision, cell: Cell): number {
    if ('rings' in decision) {
      return writer.outline(
        decision.rings,
        cell,
        write(decision.inside, cell),
        write(decision.outside, cell),
      );
    }
    if (!lacksState(decision)) return writer.answer(decision);
    return writer.answer({
      ...decision,
      usState: nearestState(cell.x + cell.size / 2, cell.y + cell.size / 2),
    });
  }

  function compile(layers: Layer[], cell: Cell): number {
    const decision = decide(layers, cell);
    const tooLarge =
      cell.size > SMALLEST_CELL && (pointCount(decision) > MAX_POINTS || liesOffTwoStates(decision, cell));
    if (!tooLarge) return write(decision, cell);
    return writer.split(quartersOf(cell).map((quarter) => compile(clipLayers(layers, quarter), quarter)));
  }

  function descendToTiles(node: ZoneNode, layers: Layer[], cell: Cell): void {
    if (!node && !layers.length) return;
    if (cell.size === TILE_SIZE) {
      writer.setTile(cell, compile([...zoneLayers(zones, node, cell, isSettled), ...layers], cell));
      return;
    }
    const nodes = zones.quartersOf(node);
    quartersOf(cell).forEach((quarter, index) =>
      descendToTiles(nodes[index], clipLayers(layers, quarter), quarter),
    );
  }

  descendToTiles(zones.root, overlays(states), { x: 0, y: 0, size: WORLD_SIZE });
  return { words: Int32Array.from(writer.words), areas: writer.areas };
}
