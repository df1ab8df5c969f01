import type { RegionCatalog, RegionLevel } from '@milestones/atlas/atlas';
import type { CountedFix } from '../../fixes/counted';
import { visitId } from '../../ids';
import { readRegionsSeen, type RegionKey } from '../../regions/sightings';
import type { Database } from '../../storage/schema';
import type { RegionCandidate } from '../imports';
import { candidateFix } from './candidate-fix';

/** The regions that the import would be the first to visit, under the user's ticks. */
export interface RegionReview {
  /** Takes the new fixes in the order of replay. */
  see(fix: CountedFix): void;
  preview(): RegionCandidate[];
  setTicked(id: string, ticked: boolean): void;
  setAllTicked(ticked: boolean): void;
  /** By visit id, the time of the region's last fix. */
  skips(): Map<string, number>;
}

/** A region as seen from one country: unticking the country takes its states and its share of a continent along. */
interface Sighting {
  region: RegionKey;
  countryId: string;
  first: CountedFix;
  lastAt: number;
}

export const LISTED_LEVELS: readonly RegionLevel[] = ['country', 'us_state', 'continent'];

export async function reviewRegions(db: Database, catalog: RegionCatalog): Promise<RegionReview> {
  const seen = await readRegionsSeen(db);
  const visits = await db.selectFrom('region_visits').select(['level', 'code']).execute();
  const visited = new Set(visits.map(({ level, code }) => visitId(level, code)));
  // Each area has its own keys, even for a region that it shares.
  const sightings = new Map<RegionKey, Sighting>();
  const unticked = new Set<string>();

  const stands = ({ region, countryId }: Sighting): boolean =>
    !unticked.has(region.id) && !unticked.has(countryId);

  /** By visit id: the first sighting that stands, or else the first. */
  function firsts(): Map<string, Sighting> {
    const found = new Map<string, Sighting>();
    for (const sighting of sightings.values()) {
      const earlier = found.get(sighting.region.id);
      if (!earlier || (stands(sighting) && !stands(earlier))) found.set(sighting.region.id, sighting);
    }
    return found;
  }

  function candidateOf(sighting: Sighting): RegionCandidate {
    const { id, level, code } = sighting.region;
    return {
      id,
      region: catalog.get(level, code),
      ticked: stands(sighting),
      ...candidateFix(sighting.first),
    };
  }

  return {
    see(fix): void {
      const regions = seen(fix.area, fix.track, fix.takenAt);
      for (const region of regions) {
        const known = sightings.get(region);
        if (known) known.lastAt = fix.takenAt;
        else if (!visited.has(region.id)) {
          const countryId = (regions.find(({ level }) => level === 'country') ?? region).id;
          sightings.set(region, { region, countryId, first: fix, lastAt: fix.takenAt });
        }
      }
    },
    preview(): RegionCandidate[] {
      const candidates = [...firsts().values()].map(candidateOf);
      return LISTED_LEVELS.flatMap((level) => candidates.filter(({ region }) => region.level === level));
    },
    setTicked(id, ticked): void {
      if (!ticked) return void unticked.add(id);
      unticked.delete(id);
      unticked.delete(firsts().get(id)?.countryId ?? id);
    },
    setAllTicked(ticked): void {
      unticked.clear();
      if (!ticked) for (const { id } of sightings.keys()) unticked.add(id);
    },
    skips(): Map<string, number> {
      const skipped = [...sightings.values()].filter(({ region }) => unticked.has(region.id));
      return new Map(
        skipped.sort((a, b) => a.lastAt - b.lastAt).map(({ region, lastAt }) => [region.id, lastAt]),
      );
    },
  };
}
