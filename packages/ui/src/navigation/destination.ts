import type { RegionCatalog, RegionLevel } from '@milestones/atlas/atlas';
import { LINK_PREFIX } from '@milestones/core/links';
import { rangeOfPeriod } from '@milestones/core/time/period';
import type { StackRoutes } from './routes';

export type Destination = { [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] } }[
  'Tabs' | 'Record' | 'Year'];

const tab = (params: StackRoutes['Tabs']): Destination => ({ name: 'Tabs', params });

const PATHS: [RegExp, (parts: string[], regions: RegionCatalog) => Destination][] = [
  [/^records$/, () => tab({ screen: 'Records', params: {} })],
  [/^record\/([0-9a-f-]{36})$/, ([eventId]) => ({ name: 'Record', params: { eventId } })],
  [/^regions$/, () => tab({ screen: 'Regions', params: {} })],
  [
    /^regions\?level=(us_state|country|continent)&code=(.+)$/,
    ([level, code], regions) => {
      const region = regions.list(level as RegionLevel).find((known) => known.code === code);
      return tab({ screen: 'Regions', params: { level: region?.level, code: region?.code } });
    },
  ],
  [
    /^history\?period=([12]\d{3}(?:-(?:0[1-9]|1[0-2]))?)$/,
    ([period]) => tab({ screen: 'History', params: { time: rangeOfPeriod(period) } }),
  ],
  [/^year\/([12]\d{3})$/, ([year]) => ({ name: 'Year', params: { year: Number(year) } })],
];

/** Where one of the core's `links` leads. Any app can send a link, so whatever is not one of them leads nowhere. */
export function destinationOf(link: string, regions: RegionCatalog): Destination | null {
  if (!link.startsWith(LINK_PREFIX)) return null;
  for (const [pattern, lead] of PATHS) {
    const match = pattern.exec(link.slice(LINK_PREFIX.length));
    if (match) return lead(match.slice(1), regions);
  }
  return null;
}
