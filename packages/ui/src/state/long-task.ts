import type { WriteOptions } from '@milestones/core/ledger/ledger';
import { useEffect, useRef, useState } from 'react';
import { useApp } from './app';

interface LongTask {
  /** From 0 to 1 while it runs, and otherwise null. */
  fraction: number | null;
  /** Keeps the screen on meanwhile. Resolves to null if it was cancelled. */
  run: <T>(work: (options: WriteOptions) => Promise<T>) => Promise<T | null>;
  cancel: () => void;
}

/** Leaving the screen cancels it. */
export function useLongTask(): LongTask {
  const { system } = useApp().ports;
  const running = useRef<AbortController>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    fraction,
    async run(work) {
      const { signal } = (running.current = new AbortController());
      const letSleep = system.keepAwake();
      setFraction(0);
      try {
        return await work({ signal, onProgress: (done) => setFraction(Math.floor(done * 100) / 100) });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        letSleep();
        setFraction(null);
      }
    },
    cancel: () => running.current?.abort(),
  };
}
