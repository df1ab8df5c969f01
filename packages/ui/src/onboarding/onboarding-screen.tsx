import CloudCheck from 'lucide-react-native/icons/cloud-check';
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

  async function advance(): Promise<void> {
    const { home, trackingEnabled } = await settings.get();
    for (const next of PERMISSION_STEPS.slice(step ? PERMISSION_STEPS.indexOf(step) + 1 : 0)) {
      if ((trackingEnabled || !next.forTracking) && (await next.isOpen(ports))) return setStep(next);
    }
    if (!home) return navigation.replace('SetHome');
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
        eyebrow={step.name}
        title={step.title}
        message={step.reason}
        promise={step.promise}
      >
        <Button label={step.allow} busy={allow.busy} onPress={() => allow.run(step)} />
        <Button label="Not now" variant="quiet" onPress={skip.run} />
      </IntroPage>
    );
  }
  if (account) {
    return (
      <IntroPage
        icon={CloudCheck}
        eyebrow="Signed in"
        title="Now for this device"
        message="Permissions belong to each device, so there may be a few to give here."
        promise={`Your history syncs with ${account.email}.`}
      >
        <Button label="Get started" onPress={skip.run} />
      </IntroPage>
    );
  }
  return (
    <IntroPage
      eyebrow="Milestones"
      title={'Chart the edges\nof your world'}
      message="Your farthest north, south, east and west, your highest point and every country you reach, logged as you travel."
      promise="It works offline, and needs no account."
    >
      <Button label="Get started" onPress={skip.run} />
      <Button label="Sign in to restore" variant="quiet" onPress={() => navigation.navigate('SignIn')} />
    </IntroPage>
  );
}
