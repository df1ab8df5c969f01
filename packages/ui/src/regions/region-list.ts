import type { Region } from '@milestones/atlas/atlas';
import { foldWords } from '@milestones/atlas/fold';
import type { RegionDays, Visit } from '@milestones/core/regions/regions';

export type Order = 'date' | 'days' | 'name';

export type ListItem =
  | { type: 'heading'; key: string; visited: boolean }
  | { type: 'region'; key: string; region: Region; visit: Visit | null; days: number };

interface Source {
  /** By name. */
  regions: readonly Region[];
  visits: readonly Visit[];
  days: readonly RegionDays[];
}

/** What people type for a country that is no part of its name or code. */
const ALSO_CALLED: Partial<Record<string, string>> = {
  AE: 'UAE',
  CD: 'DRC',
  CI: 'Côte d’Ivoire Ivory Coast',
  CV: 'Cabo Cape Verde',
  CZ: 'Czechia Czech Republic',
  GB: 'UK Great Britain England Scotland Wales',
  MM: 'Burma',
  NL: 'Holland',
  SZ: 'Swaziland',
  TL: 'East Timor Leste',
  TR: 'Türkiye Turkey',
  US: 'USA America',
};

function matches({ level, code, name }: Region, typed: readonly string[]): boolean {
  if (typed.length === 0 || typed.join('') === code.slice(-2).toLowerCase()) return true;
  const others = level === 'country' ? (ALSO_CALLED[code] ?? '') : '';
  const words = foldWords(`${name.replace('Saint', 'Saint St')} ${others}`);
  return typed.every((start) => words.some((word) => word.startsWith(start)));
}

/** The visited regions in the chosen order and then the rest by name, each group under its heading. */
export function listRegions({ regions, visits, days }: Source, query: string, order: Order): ListItem[] {
  const typed = foldWords(query);
  const visitOf = new Map(visits.map((visit) => [visit.region.code, visit]));
  const daysOf = new Map(days.map(({ region, total }) => [region.code, total]));
  const rows = regions
    .filter((region) => matches(region, typed))
    .map((region) => ({
      type: 'region' as const,
      key: `${region.level} ${region.code}`,
      region,
      visit: visitOf.get(region.code) ?? null,
      days: daysOf.get(region.code) ?? 0,
    }));
  const rank = (row: (typeof rows)[number]): number =>
    ({ date: row.visit?.spot.takenAt ?? 0, days: row.days, name: 0 })[order];

  return [true, false].flatMap((visited): ListItem[] => {
    const group = rows.filter(({ visit }) => (visit !== null) === visited).sort((a, b) => rank(b) - rank(a));
    return group.length > 0 ? [{ type: 'heading', key: String(visited), visited }, ...group] : [];
  });
}
