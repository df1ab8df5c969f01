import type { Region, RegionCatalog, RegionLevel } from './atlas';
import type { BordersHeader } from './borders-format';

interface Level {
  list: Region[];
  byCode: Map<string, Region>;
}

export function createRegionCatalog(rows: BordersHeader['regions']): RegionCatalog {
  function read(level: RegionLevel): Level {
    const list = rows[level].map(([code, name, countedApart, lat, lon]) => ({
      level,
      code,
      name,
      countedApart,
      lat,
      lon,
    }));
    return { list, byCode: new Map(list.map((region) => [region.code, region])) };
  }

  const levels: Partial<Record<RegionLevel, Level>> = {};
  const open = (level: RegionLevel): Level => (levels[level] ??= read(level));

  return {
    list: (level) => open(level).list,
    get(level, code): Region {
      const region = open(level).byCode.get(code);
      if (!region) throw new Error(`The atlas has no ${level} with the code ${code}.`);
      return region;
    },
  };
}
