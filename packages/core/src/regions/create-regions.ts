import type { Atlas } from '@milestones/atlas/atlas';
import type { Fixes } from '../fixes/fixes';
import { visitId } from '../ids';
import type { Ledger } from '../ledger/ledger';
import { setUndoably } from '../ledger/undoable';
import type { Clock } from '../ports/clock';
import { daysOf } from '../replay/spans';
import { reading } from '../settings/account-settings';
import type { Database } from '../storage/schema';
import { DAY_MS } from '../time/local-time';
import { readRegionDays, visitsOfRows } from './read-visits';
import { countRegions, type RegionDays, type Regions } from './regions';
import { regionsOfArea } from './sightings';

function byYear(days: Iterable<number>): RegionDays['years'] {
  const years: RegionDays['years'] = [];
  let newYear = Infinity;
  for (const day of [...days].sort((a, b) => b - a)) {
    if (day < newYear) {
      const year = new Date(day * DAY_MS).getUTCFullYear();
      newYear = Date.UTC(year, 0) / DAY_MS;
      years.push({ year, days: 0 });
    }
    years[years.length - 1].days++;
  }
  return years;
}

/** A fix can be dated a little ahead of this device's clock, and deleting its visit must still take it. */
async function lastSeen(db: Database, id: string): Promise<number> {
  const areas = await db
    .selectFrom('spans')
    .select(({ fn }) => ['area', fn.max('last_at').as('last_at')])
    .groupBy('area')
    .execute();
  const within = areas.filter(({ area }) => regionsOfArea(area).some((region) => region.id === id));
  return Math.max(...within.map((row) => row.last_at));
}

export function createRegions(ledger: Ledger, atlas: Atlas, fixes: Fixes, clock: Clock): Regions {
  return {
    visits: (range) =>
      reading(ledger.db, async ({ db }) => {
        const rows = await db
          .selectFrom('region_visits')
          .selectAll()
          .orderBy('taken_at')
          .orderBy('level')
          .orderBy('code')
          .execute();
        const within = (range?.from ?? range?.to) ? await readRegionDays(db, daysOf(range)) : null;
        return visitsOfRows(
          db,
          atlas,
          rows.filter(({ level, code }) => within?.has(visitId(level, code)) ?? true),
        );
      }),

    async counts() {
      const rows = await ledger.db.selectFrom('region_visits').select(['level', 'code']).execute();
      return countRegions(rows.map(({ level, code }) => ({ region: atlas.regions.get(level, code) })));
    },

    remove(level, code) {
      const id = visitId(level, code);
      return setUndoably(ledger, { entity: 'region_visits', id, field: 'dismissal' }, async (write) => ({
        stamp: write.stamp(),
        skipped: false,
        until: Math.max(clock.now(), await lastSeen(write.db, id)),
      }));
    },

    addByHand(level, code, date) {
      const { lat, lon } = atlas.regions.get(level, code);
      return fixes.addByHand({ lat, lon, date });
    },

    async days(level, range) {
      const regions = await reading(ledger.db, ({ db }) => readRegionDays(db, daysOf(range)));
      return [...regions.values()]
        .filter((region) => level === 'all' || region.level === level)
        .map(({ days, ...key }) => ({
          region: atlas.regions.get(key.level, key.code),
          total: days.size,
          years: byYear(days),
        }))
        .sort((a, b) => b.total - a.total || (a.region.name < b.region.name ? -1 : 1));
    },
  };
}
