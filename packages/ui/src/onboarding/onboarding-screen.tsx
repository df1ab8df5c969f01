import { useState, type ReactElement } from 'react';
import { useSyncState } from '../account/sync-state';
import { Button } from '../components/button';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { IntroPage } from './intro-page';
import { PERMISSION_STEPS, type PermissionStep } from './permission-steps';

export function OnboardingScreen(): ReactElement {
  const { ports, settings } = useApp();
  const navigation = useNav();
  const { account } = useSyncState();
  const [step, setStep] = useState<PermissionStep | null>(null);
  const number = step ? PERMISSION_STEPS.indexOf(step) + 1 : 0;

  async function advance(): Promise<void> {
    for (const next of PERMISSION_STEPS.slice(number)) {
      if (await next.isOpen(ports)) return setStep(next);
    }
    if (!(await settings.get()).home) return navigation.replace('SetHome');
    // Signing in brought the home back, and the history with it.
    await settings.update({ onboarded: true });
  }

  const skip = useAction(advance);
  const allow = useAction(async ({ request }: PermissionStep) => {
    await request(ports);
    await advance();
  });

  if (step) {
    return (
      <IntroPage
        icon={step.icon}
        eyebrow={`Permission ${number} of ${PERMISSION_STEPS.length}`}
        title={step.title}
        message={step.reason}
        promise={step.promise}
      >
        <Button label={step.allow} busy={allow.busy} onPress={() => allow.run(step)} />
        <Button label="Not now" variant="quiet" onPress={skip.run} />
      </IntroPage>
    );
  }
  return (
    <IntroPage
      eyebrow="Milestones"
      title={'Chart the edges\nof your world'}
      message="Your farthest north, south, east and west, your highest point and every country you reach, logged as you travel."
      promise={account ? `Signed in as ${account.email}.` : 'It works offline, and needs no account.'}
    >
      <Button label="Get started" onPress={skip.run} />
      {!account && (
        <Button label="Sign in to restore" variant="quiet" onPress={() => navigation.navigate('SignIn')} />
      )}
    </IntroPage>
  );
}
