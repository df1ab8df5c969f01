import type { Region, Shape } from '@milestones/atlas/atlas';
import type { Position } from '@milestones/atlas/distance';
import { wholeFrame, type MapFrame } from '../map/scene';
import { vantageOver } from '../map/vector/viewport';
import { regionFrame } from '../regions/region-frame';

/** One small country still has enough around it to be recognised. */
const SPAN_KM = 2500;

/** Cuts no country short: a globe where they all fit on one side of it, and otherwise the whole world. */
export function travelFrame(
  countries: readonly Region[],
  destinations: readonly Position[],
  shapes: readonly Shape[],
): MapFrame {
  const points = [...destinations, ...countries.flatMap((country) => regionFrame(country, shapes).points)];
  return points.length > 0 && vantageOver(points)
    ? { projection: 'globe', points, spanKm: SPAN_KM, room: 16 }
    : wholeFrame('country');
}
