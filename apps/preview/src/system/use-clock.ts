import { useEffect, useReducer } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';

export const TIME: Intl.DateTimeFormatOptions = { timeStyle: 'short' };

interface ClockFace {
  now: number;
  /** In the phone's zone and locale. */
  format(time: number, options: Intl.DateTimeFormatOptions): string;
}

/** Draws again as the phone's minutes pass, and when its clock is set. */
export function useClock({ clock, system }: Phone): ClockFace {
  const { timeZone } = useSnapshot(clock.state);
  const [now, tick] = useReducer(clock.now, null, clock.now);
  useEffect(() => clock.onAdjust(tick), [clock]);
  useEffect(() => clock.after(60_000 - (now % 60_000), tick), [clock, now]);
  return {
    now,
    format: (time, options) => new Date(time).toLocaleString(system.locale(), { ...options, timeZone }),
  };
}
