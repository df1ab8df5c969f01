import type { WriteOptions } from '@milestones/core/ledger/ledger';
import type { ReactNode } from 'react';
import { Button } from '../components/button';
import { IfSlow } from '../components/loaded';
import { ProgressBar } from '../components/progress-bar';
import { Sheet } from '../components/sheet';
import { Text } from '../components/text';
import { useLongTask } from '../state/long-task';

interface Recount {
  /** Resolves to false if the user cancelled, which changes nothing. */
  run: (write: (options: WriteOptions) => Promise<void>) => Promise<boolean>;
  /** To be rendered. */
  sheet: ReactNode;
}

/** For a change after which the whole history is judged again: shows its progress, and offers Cancel. */
export function useRecount(title: string): Recount {
  const { fraction, run, cancel } = useLongTask();
  return {
    run: async (write) => (await run(write)) !== null,
    sheet: fraction !== null && (
      <IfSlow>
        <Sheet
          title={title}
          onClose={cancel}
          footer={<Button label="Cancel" variant="secondary" onPress={cancel} />}
        >
          <Text tone="muted">Going through your history to bring records and trips up to date.</Text>
          <ProgressBar label={title} fraction={fraction} />
        </Sheet>
      </IfSlow>
    ),
  };
}
