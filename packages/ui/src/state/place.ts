import type { Spot } from '@milestones/core/fixes/spot';
import type { Format } from '@milestones/core/text/format';
import { useApp } from './app';
import { useFormat } from './format';

export function usePlace(spot: Spot): ReturnType<Format['place']> {
  return useFormat().place(spot, useApp().atlas.regions);
}
