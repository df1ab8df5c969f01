import type { SkippedItem } from '@milestones/core/imports/imports';
import { KINDS } from '@milestones/core/records/kinds';
import type { ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Row, type RowProps } from '../components/row';
import { Section } from '../components/section';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useToast } from '../state/overlays';
import { useRead } from '../state/read';
import { Emblem } from './candidate-row';
import { useWhereabouts } from './use-whereabouts';

const useSkipped = (): SkippedItem[] =>
  useRead(['skipped'], (app) => app.imports.skipped(), { follows: 'facts' }).data ?? [];

function SkippedRow({ item, ...row }: RowProps & { item: SkippedItem }): ReactElement {
  const { imports } = useApp();
  const toast = useToast();
  const include = useAction(async () => toast.show(`${row.title} included`, await imports.include(item)));
  const button = (
    <Button
      label="Include"
      spokenLabel={`Include ${row.title}`}
      variant="quiet"
      busy={include.busy}
      onPress={include.run}
    />
  );
  return <Row {...row} leading={<Emblem of={item} />} trailing={button} />;
}

function SkippedRecord({ item }: { item: Extract<SkippedItem, { kind: unknown }> }): ReactElement {
  const value = useFormat().value(item.kind, item.value);
  const detail = useWhereabouts(item);
  return <SkippedRow item={item} title={KINDS[item.kind].title} value={value} detail={detail} />;
}

export function SkippedSection(): ReactElement | null {
  const items = useSkipped();
  if (items.length === 0) return null;
  return (
    <Section
      title="Skipped items"
      note="You unticked these. They stay out of later imports too, until you include them."
    >
      {items.map((item) =>
        'kind' in item ? (
          <SkippedRecord key={item.id} item={item} />
        ) : (
          <SkippedRow key={item.id} item={item} title={item.region.name} />
        ),
      )}
    </Section>
  );
}

/** Explains why an import does not offer something again. */
export function SkippedNote(): ReactElement | null {
  const { length } = useSkipped();
  const format = useFormat();
  const navigation = useNav();
  if (length === 0) return null;
  return (
    <Banner
      message={`Earlier you unticked ${format.count(length, 'item')}, which imports leave out.`}
      action={{ label: 'See skipped items', onPress: () => navigation.navigate('PastImports') }}
    />
  );
}
