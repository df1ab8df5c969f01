import { useMemo } from 'react';
import type { MapFrame } from './scene';

/** Equal for frames that open on the same view, whatever else their points carry. */
export const frameKey = (frame: MapFrame): string =>
  JSON.stringify(frame, ['projection', 'spanKm', 'room', 'points', 'lat', 'lon']);

/** The same object while the view is the same, so that no caller has to take care not to redraw a map. */
export function useSteadyFrame(frame: MapFrame): MapFrame {
  const key = frameKey(frame);
  return useMemo(() => JSON.parse(key) as MapFrame, [key]);
}
