import { gainsOf } from '@milestones/core/imports/gains';
import type { Draft } from '@milestones/core/imports/imports';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { CheckboxRow } from '../components/checkbox-row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { useFormat } from '../state/format';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { CandidateRow } from './candidate-row';
import { describeGains } from './gains';
import { LeftOut, ReportSection } from './report-section';
import { allTicked, reviewLines, type ReviewLine } from './review-lines';
import { SkippedNote } from './skipped-items';

interface Props {
  title: string;
  draft: Draft;
  onImport: (draft: Draft) => void;
  onCancel: () => void;
  /** Notes above the list. */
  children: ReactNode;
}

export function ImportReview({ title, draft, onImport, onCancel, children }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const [preview, setPreview] = useState(() => draft.preview());
  const [openKind, setOpenKind] = useState<Kind | null>(null);
  const lines = reviewLines(preview, openKind, format);
  // With everything ticked, so that the list does not move under a finger as the words change.
  const [gains] = useState(() => describeGains(gainsOf(preview), format));

  function content(line: ReviewLine): ReactElement {
    switch (line.type) {
      case 'heading':
        return (
          <Text role="heading" aria-level={2} variant="label" tone="muted">
            {line.text}
          </Text>
        );
      case 'outcome':
        return (
          <Text role="status" variant="caption">
            {line.text}
          </Text>
        );
      case 'fold':
        return (
          <Touchable
            aria-label={`${line.text}: ${KINDS[line.kind].title}`}
            aria-expanded={line.open}
            onPress={() => setOpenKind(line.open ? null : line.kind)}
            style={styles.foldButton}
          >
            <Text variant="caption" tone="accent">
              {line.text}
            </Text>
          </Touchable>
        );
      case 'candidate':
        return (
          <CandidateRow
            candidate={line.candidate}
            withPhoto={draft.report.source === 'photo'}
            onChange={(candidate, ticked) => setPreview(draft.setTicked(candidate, ticked))}
          />
        );
    }
  }

  const header = (
    <Stack gap="lg">
      {gains ? (
        <Text role="heading" aria-level={2} variant="heading">
          Found {gains}
        </Text>
      ) : null}
      {children}
      <LeftOut report={draft.report} />
      {lines.length === 0 ? (
        <Banner title="No new records or regions" message="Importing still adds to your days and trips." />
      ) : (
        <Section note="Untick anything that isn’t yours. Nothing is added until you import.">
          <CheckboxRow
            title="Select all"
            checked={allTicked(preview)}
            onChange={(ticked) => setPreview(draft.setAllTicked(ticked))}
          />
        </Section>
      )}
    </Stack>
  );
  const buttons = (
    <Stack row gap="sm">
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
      <Button label="Import" onPress={() => onImport(draft)} style={styles.mainButton} />
    </Stack>
  );
  return (
    <Screen title={title} scroll={false} footer={buttons}>
      <FlashList
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View style={styles[item.type]}>{content(item)}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Stack gap="lg" style={styles.report}>
            <ReportSection report={draft.report} />
            <SkippedNote />
          </Stack>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => {
  const panel = {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  };
  return {
    list: { padding: SPACE.lg },
    heading: {
      paddingTop: SPACE.xl,
      paddingBottom: SPACE.sm,
      borderBottomWidth: 1,
      borderColor: colors.rule,
    },
    candidate: panel,
    fold: { ...panel, borderBottomWidth: 1 },
    foldButton: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
    outcome: {
      ...panel,
      borderBottomWidth: 1,
      backgroundColor: colors.shoal,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.sm,
    },
    report: { paddingTop: SPACE.lg },
    mainButton: { flex: 1 },
  };
});
