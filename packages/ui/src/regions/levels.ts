import type { Region, RegionCatalog, RegionLevel } from '@milestones/atlas/atlas';

export const LEVELS: readonly { value: RegionLevel; label: string }[] = [
  { value: 'country', label: 'Countries' },
  { value: 'us_state', label: 'US states' },
  { value: 'continent', label: 'Continents' },
];

export const PLURALS: Record<RegionLevel, string> = {
  country: 'countries',
  us_state: 'US states',
  continent: 'continents',
};

export const DAYS_NOTE =
  'Days with no recorded position are not guessed. A day on both sides of a border counts for both.';

/** A link can say anything, so neither part is trusted to be known. */
export function readLink(
  catalog: RegionCatalog,
  link: { level?: string; code?: string } = {},
): { level: RegionLevel; region: Region | null } {
  const { value: level } = LEVELS.find(({ value }) => value === link.level) ?? LEVELS[0];
  return { level, region: catalog.list(level).find(({ code }) => code === link.code) ?? null };
}
