import type { CandidateFix } from '@milestones/core/imports/imports';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';

/** "Tromsø, Norway · Aug 5, 2010", for a fix that is not in the history. Until its name is found, only the date. */
export function useWhereabouts(fix: CandidateFix, part: 'title' | 'line' = 'line'): string {
  const { borders, regions } = useApp().atlas;
  const format = useFormat();
  const { lat, lon } = fix;
  const place = useRead(['place-at', lat, lon], ({ atlas }) => atlas.places.reverse(lat, lon), {
    follows: 'nothing',
  });
  const named = { ...borders.locate(lat, lon), lat, lon, placeName: place.data?.name ?? null, city: null };
  return place.isPending ? format.date(fix) : `${format.place(named, regions)[part]} · ${format.date(fix)}`;
}
