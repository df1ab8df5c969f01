import { DAY_MS, HOUR_MS, MINUTE_MS } from '@milestones/core/time/local-time';
import { instantOf } from '@milestones/core/time/wall-time';
import { zoneOffsetMin } from '@milestones/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { useClock } from '../system/use-clock';
import { Section } from './section';
import { Select } from './select';
import { Switch } from './switch';

const ZONES = [
  'Pacific/Honolulu',
  'America/Denver',
  'America/New_York',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Pacific/Auckland',
];

export function ClockSection({ phone }: { phone: Phone }): ReactNode {
  const { clock } = phone;
  const { stoppedAt, timeZone } = useSnapshot(clock.state, { sync: true });
  const { now, format } = useClock(phone);
  const [typed, setTyped] = useState<string | null>(null);
  const wall = new Date(now + zoneOffsetMin(timeZone, now) * MINUTE_MS);
  const entry = typed ?? wall.toISOString().slice(0, 16);

  function setToEntry(): void {
    const [year, month, day, hour, minute] = entry.split(/\D/).map(Number);
    clock.set(instantOf({ year, month, day, hour }, timeZone) + minute * MINUTE_MS);
    setTyped(null);
  }

  const nextFirst = { year: wall.getUTCFullYear(), month: wall.getUTCMonth() + 2, day: 1, hour: 9 };
  return (
    <Section title="Clock" hint={format(now, { dateStyle: 'full', timeStyle: 'short' })}>
      <div className="row">
        <button onClick={() => clock.advance(MINUTE_MS)}>+1 minute</button>
        <button onClick={() => clock.advance(HOUR_MS)}>+1 hour</button>
        <button onClick={() => clock.advance(DAY_MS)}>+1 day</button>
        <button onClick={() => clock.set(instantOf(nextFirst, timeZone))}>The next 1st at 09:00</button>
        <button onClick={() => clock.set(Date.now())}>Real time</button>
      </div>
      <form className="inline" action={setToEntry}>
        <label>
          Date and time
          <input
            type="datetime-local"
            required
            min="1990-01-01T00:00"
            max="2099-12-31T23:59"
            value={entry}
            onChange={({ target }) => setTyped(target.value)}
          />
        </label>
        <button>Set</button>
      </form>
      <Select
        label="Time zone"
        value={timeZone}
        options={Object.fromEntries([...ZONES, timeZone].map((zone) => [zone, zone.replaceAll('_', ' ')]))}
        onChange={clock.setTimeZone}
      />
      <Switch label="Clock is running" checked={stoppedAt === null} onChange={clock.setRunning} />
    </Section>
  );
}
