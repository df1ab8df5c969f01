import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../components/banner';
import { Screen } from '../components/screen';
import { useNav } from '../navigation/routes';
import { useConfirm } from '../state/overlays';
import { ImportProgress } from './import-progress';
import { ImportDone, NothingNew } from './import-result';
import { ImportReview } from './import-review';
import type { ImportRun } from './use-import';

interface Props {
  title: string;
  run: ImportRun;
  /** The source's own word on what was read, for the review and the result. */
  notes?: ReactNode;
  /** Shown until the import starts. */
  children: ReactNode;
  /** Stays in view under the children. */
  footer?: ReactNode;
}

/** A whole screen that follows an import from its start to its result, whatever its source. */
export function ImportFlow({ title, run, notes, children, footer }: Props): ReactElement {
  const { state } = run;
  const navigation = useNav();
  const confirm = useConfirm();
  const reviewing =
    state.step === 'review' && state.draft.report.newFixes + state.draft.report.betterFixes > 0;
  const failure = 'failure' in state && (
    <Banner tone="danger" title="Nothing was imported" message={state.failure} />
  );

  usePreventRemove(reviewing || state.step === 'working', ({ data }) => {
    const question = { title: 'Leave this import?', message: 'Nothing has been imported yet.' };
    void confirm({ ...question, confirm: 'Leave', cancel: 'Stay' }).then(
      (leave) => leave && navigation.dispatch(data.action),
    );
  });

  switch (state.step) {
    case 'idle':
      return (
        <Screen title={title} footer={footer}>
          {failure}
          {children}
        </Screen>
      );
    case 'working':
      return (
        <Screen title={title}>
          <ImportProgress key={state.progress.step} progress={state.progress} onCancel={run.cancel} />
        </Screen>
      );
    case 'review':
      return reviewing ? (
        <ImportReview title={title} draft={state.draft} onImport={run.commit} onCancel={run.reset}>
          {failure}
          {notes}
        </ImportReview>
      ) : (
        <NothingNew title={title} report={state.draft.report} notes={notes} onAgain={run.reset} />
      );
    case 'done':
      return <ImportDone title={title} result={state.result} notes={notes} onUndone={run.reset} />;
  }
}
