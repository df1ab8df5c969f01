import type { CandidateFix } from '@milestones/core/imports/imports';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';

/** The place over the date, for a fix that is not in the history. The first line is blank until its name is found. */
export function useWhereabouts(fix: CandidateFix, part: 'title' | 'line' = 'line'): string {
  const { borders, regions } = useApp().atlas;
  const format = useFormat();
  const { lat, lon } = fix;
  const place = useRead(['place-at', lat, lon], ({ atlas }) => atlas.places.reverse(lat, lon), {
    follows: 'nothing',
  });
  const named = { ...borders.locate(lat, lon), lat, lon, placeName: place.data?.name ?? null, city: null };
  return `${place.isPending ? ' ' : format.place(named, regions)[part]}\n${format.date(fix)}`;
}
