import { HOUR_MS } from '@milestones/core/time/local-time';
import { follow } from '@milestones/test/sample/itinerary';
import { JOURNEYS } from '@milestones/test/sample/journeys';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { NOT_TRACKING } from '../phone/player';
import { readGpx } from '../phone/read-gpx';
import { FileButton } from './file-button';
import { Section } from './section';
import { useTask } from './use-task';

export function JourneysSection({ phone: { clock, player } }: { phone: Phone }): ReactNode {
  const { progress } = useSnapshot(player.state);
  const { run, outcome } = useTask();
  const playing = progress !== null;

  function play(name: string, journey: () => Promise<boolean>): void {
    run(async () => `Played ${name}. ${(await journey()) ? '' : NOT_TRACKING}`);
  }

  return (
    <Section
      title="Journeys"
      hint="Played fix by fix. These two move the clock on; a file keeps its own dates."
    >
      <ul className="list pairs">
        {JOURNEYS.map(({ name, shows, stops }) => (
          <li key={name}>
            <button
              className="item"
              disabled={playing}
              onClick={() => play(name, () => player.live(follow(stops, clock.now() + HOUR_MS)))}
            >
              <strong>{name}</strong>
              <span className="muted">{shows}</span>
            </button>
          </li>
        ))}
      </ul>
      <div className="row">
        <FileButton
          label="Play a GPX file"
          accept=".gpx"
          disabled={playing}
          onFiles={([file]) => play(file.name, async () => player.replay(await readGpx(file, clock.now())))}
        />
        {playing && <progress aria-label="Journey" value={progress} />}
        {playing && <button onClick={player.stop}>Stop</button>}
      </div>
      {outcome}
    </Section>
  );
}
