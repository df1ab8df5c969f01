import type { ImportResult, Report } from '@milestones/core/imports/imports';
import { listOf } from '@milestones/core/text/list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Flag } from '../components/flag';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { CandidateRow } from './candidate-row';
import { describeGains } from './gains';
import { LeftOut, ReportSection } from './report-section';
import { SkippedNote } from './skipped-items';
import { useUndoImport } from './use-undo-import';

interface Props {
  title: string;
  notes: ReactNode;
}

const MOST_FLAGS = 48;

const styles = StyleSheet.create({ done: { flex: 1 }, flags: { justifyContent: 'center' } });

function Buttons({ other }: { other: { label: string; onPress: () => void } | null }): ReactElement {
  const navigation = useNav();
  return (
    <Stack row gap="sm">
      {other && <Button {...other} variant="secondary" />}
      <Button
        label="Done"
        onPress={() => navigation.popTo('Tabs', { screen: 'Records' })}
        style={styles.done}
      />
    </Stack>
  );
}

export function ImportDone({
  title,
  result,
  notes,
  onUndone,
}: Props & { result: ImportResult; onUndone: () => void }): ReactElement {
  const { importId, report, records, regions } = result;
  const gains = describeGains(result, useFormat());
  const { undo, sheet } = useUndoImport(onUndone);
  const countries = regions
    .flatMap(({ region }) => (region.level === 'country' ? region : []))
    .slice(0, MOST_FLAGS);
  return (
    <Screen
      title={title}
      footer={<Buttons other={importId ? { label: 'Undo import', onPress: () => undo(importId) } : null} />}
    >
      <EmptyState
        icon={Check}
        title="Import complete"
        message={gains ? `It brought you ${gains}.` : 'It added to your history.'}
      >
        {countries.length > 0 && (
          <Stack
            row
            wrap
            gap="sm"
            accessible
            role="img"
            aria-label={listOf(countries.map(({ name }) => name))}
            style={styles.flags}
          >
            {countries.map(({ code }) => (
              <Flag key={code} code={code} width={28} />
            ))}
          </Stack>
        )}
      </EmptyState>
      {notes}
      <LeftOut report={report} />
      {records.length > 0 && (
        <Section title="New records">
          {records.map((record) => (
            <CandidateRow key={record.id} candidate={record} withPhoto={report.source === 'photo'} />
          ))}
        </Section>
      )}
      <ReportSection report={report} />
      {sheet}
    </Screen>
  );
}

export function NothingNew({
  title,
  report,
  notes,
  onAgain,
}: Props & { report: Report; onAgain: () => void }): ReactElement {
  const message =
    report.source === 'photo'
      ? 'No photo with a place and a date is missing from your history.'
      : 'All of this is in your history already.';
  return (
    <Screen title={title} footer={<Buttons other={{ label: 'Start again', onPress: onAgain }} />}>
      <EmptyState title="Nothing new" message={message} />
      {notes}
      <LeftOut report={report} />
      <SkippedNote />
      <ReportSection report={report} />
    </Screen>
  );
}
