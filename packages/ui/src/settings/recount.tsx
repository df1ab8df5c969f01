import type { WriteOptions } from '@milestones/core/ledger/ledger';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/button';
import { ProgressBar } from '../components/progress-bar';
import { Sheet } from '../components/sheet';
import { Text } from '../components/text';

// A short history is done before this, and a sheet would only flicker.
const PATIENCE_MS = 300;

interface Recount {
  /** Resolves to false if the user cancelled, which changes nothing. */
  run(write: (options: WriteOptions) => Promise<void>): Promise<boolean>;
  /** To be rendered. */
  sheet: ReactElement | null;
}

/** For a change after which the whole history is judged again: shows its progress, and offers Cancel. */
export function useRecount(title: string): Recount {
  const [slow, setSlow] = useState<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);

  async function run(write: (options: WriteOptions) => Promise<void>): Promise<boolean> {
    const controller = new AbortController();
    const timer = setTimeout(() => setSlow(controller), PATIENCE_MS);
    setFraction(0);
    try {
      await write({ signal: controller.signal, onProgress: setFraction });
      return true;
    } catch (error) {
      if (controller.signal.aborted) return false;
      throw error;
    } finally {
      clearTimeout(timer);
      setSlow(null);
    }
  }

  const cancel = (): void => slow?.abort();
  const sheet = slow && (
    <Sheet
      title={title}
      onClose={cancel}
      footer={<Button label="Cancel" variant="secondary" onPress={cancel} />}
    >
      <Text tone="muted">Going through your history to bring records and trips up to date.</Text>
      <ProgressBar label={title} fraction={fraction} />
    </Sheet>
  );
  return { run, sheet };
}
