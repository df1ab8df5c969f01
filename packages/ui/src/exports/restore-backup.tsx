import type { Restored } from '@milestones/core/exports/exports';
import { InputError } from '@milestones/core/input-error';
import type { ReadableFile } from '@milestones/core/ports/files';
import type { Format } from '@milestones/core/text/format';
import { zoneOffsetMin } from '@milestones/core/time/zones';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { ProgressBar } from '../components/progress-bar';
import { Screen } from '../components/screen';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useLongTask } from '../state/long-task';

function describe(
  { createdAt, fixes, newFixes, thumbnails }: Restored,
  format: Format,
  timeZone: string,
): string {
  const made = format.date({ takenAt: createdAt, utcOffsetMin: zoneOffsetMin(timeZone, createdAt) });
  const held = `The backup of ${made} holds ${format.count(fixes, 'position')} and ${format.count(thumbnails, 'photo')}.`;
  if (newFixes === fixes) return held;
  return `${held} ${newFixes === 0 ? 'This device had every position already.' : `It added ${format.count(newFixes, 'position')}.`}`;
}

/** A whole screen. The caller closes the file after `onDone`. */
export function RestoreBackup({ file, onDone }: { file: ReadableFile; onDone(): void }): ReactElement {
  const app = useApp();
  const format = useFormat();
  const task = useLongTask();
  const [outcome, setOutcome] = useState<Restored | InputError | null>(null);
  const restore = useAction(async () => {
    try {
      setOutcome(await task.run((options) => app.exports.restore(file, options)));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      setOutcome(error);
    }
  });

  function step(): ReactElement {
    if (task.fraction !== null) {
      return (
        <EmptyState icon={ArchiveRestore} title="Restoring" message="Nothing changes until it has finished.">
          <ProgressBar fraction={task.fraction} label="Restoring" />
          <Button label="Cancel" variant="quiet" onPress={task.cancel} />
        </EmptyState>
      );
    }
    if (outcome instanceof InputError) {
      return (
        <EmptyState icon={TriangleAlert} title="Nothing was restored" message={outcome.message}>
          <Button label="Close" onPress={onDone} />
        </EmptyState>
      );
    }
    if (outcome) {
      return (
        <EmptyState
          icon={Check}
          title="Backup restored"
          message={describe(outcome, format, app.ports.clock.timeZone())}
        >
          <Button label="Done" onPress={onDone} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={ArchiveRestore}
        title="Restore this backup?"
        message={`${file.name} joins the history on this device. Nothing is counted twice, and changes that you made since the backup stay.`}
      >
        <Button label="Restore" onPress={restore.run} />
        <Button label="Cancel" variant="quiet" onPress={onDone} />
      </EmptyState>
    );
  }

  return <Screen title="Restore a backup">{step()}</Screen>;
}
