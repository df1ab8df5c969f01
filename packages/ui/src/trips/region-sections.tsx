import type { Region } from '@milestones/atlas/atlas';
import type { RegionsTravelled } from '@milestones/core/year/regions-travelled';
import { useState, type ReactElement } from 'react';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { RegionEmblem } from '../regions/region-emblem';
import { RegionSheet } from '../regions/region-sheet';
import { useFormat } from '../state/format';

/** Where a trip or a year went, with first visits apart from returns. A row opens its region's sheet. */
export function RegionSections({ countries, otherFirsts }: RegionsTravelled): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState<Region | null>(null);
  const firsts = countries.filter(({ first }) => first);
  const others = (level: Region['level']): { region: Region }[] =>
    otherFirsts.flatMap((region) => (region.level === level ? { region } : []));
  const sections: [string, { region: Region; days?: number }[]][] = [
    ['New countries', firsts],
    [firsts.length > 0 ? 'Other countries' : 'Countries', countries.filter(({ first }) => !first)],
    ['New states', others('us_state')],
    ['New continents', others('continent')],
  ];

  return (
    <>
      {sections.map(
        ([title, rows]) =>
          rows.length > 0 && (
            <Section key={title} title={title}>
              {rows.map(({ region, days }) => (
                <Row
                  key={region.code}
                  testID="region-travelled"
                  leading={<RegionEmblem region={region} visited />}
                  title={region.name}
                  value={days ? format.count(days, 'day') : null}
                  onPress={() => setOpen(region)}
                />
              ))}
            </Section>
          ),
      )}
      {open && <RegionSheet region={open} onClose={() => setOpen(null)} />}
    </>
  );
}
