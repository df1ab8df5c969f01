import type { App } from '@milestones/core/app';
import { fillWithHistory } from '@milestones/test/histories/seeded-history';
import { HOME } from '@milestones/test/sample/home';
import { loadTenYears } from '@milestones/test/sample/load-ten-years';
import type { ReactNode, SubmitEvent } from 'react';
import type { Phone } from '../phone/phone';
import { Section } from './section';
import { useTask } from './use-task';

export function QuickStartSection({ phone }: { phone: Phone }): ReactNode {
  const { busy, run, outcome } = useTask();

  function start(fill: (app: App) => Promise<void>, done: string): void {
    run(async () => {
      const app = await phone.open();
      phone.location.state.access = 'always';
      phone.notifications.state.permission = 'granted';
      phone.photoLibrary.state.access = 'full';
      await fill(app);
      await app.tracking.refresh();
      return done;
    });
  }

  const skipSetUp = (): void =>
    start(
      (app) => app.settings.update({ home: HOME, onboarded: true }),
      'The app is set up. Now go somewhere.',
    );

  const loadSample = (): void =>
    start((app) => loadTenYears(app, phone.photoLibrary), 'The sample is loaded.');

  function generate(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const history = { fixes: Number(form.get('fixes')), seed: Number(form.get('seed')) };
    // That traveller lives somewhere else.
    phone.location.loseSignal();
    start((app) => fillWithHistory(app, history), 'The history is ready.');
  }

  return (
    <Section
      title="Quick start"
      hint={`Set the app up on the phone, or skip that: home is ${HOME.label} and all is allowed.`}
    >
      <div className="row">
        <button className="primary" disabled={busy} onClick={skipSetUp}>
          Skip set-up
        </button>
        <button disabled={busy} onClick={loadSample}>
          Load ten years of travel
        </button>
      </div>
      <details>
        <summary>A random history of any size</summary>
        <form className="fields" onSubmit={generate}>
          <label>
            Fixes
            <input type="number" name="fixes" required min={1} max={1_000_000} defaultValue={100_000} />
          </label>
          <label>
            Seed
            <input type="number" name="seed" required min={0} defaultValue={1} />
          </label>
          <button disabled={busy}>Generate</button>
        </form>
      </details>
      {outcome}
    </Section>
  );
}
