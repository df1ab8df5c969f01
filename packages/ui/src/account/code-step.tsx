import type { CodeRequest, HistoryChoice } from '@milestones/core/sync/sync';
import { API_LIMITS } from '@milestones/protocol/api/limits';
import { useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Field } from '../components/field';
import { Screen } from '../components/screen';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useToast } from '../state/overlays';
import { SwitchAccountSheet } from './switch-account-sheet';

interface Props {
  request: CodeRequest;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ request: { account, leaving }, onChangeEmail, onSignedIn }: Props): ReactElement {
  const { sync } = useApp();
  const toast = useToast();
  const [code, setCode] = useState('');
  const [asking, setAsking] = useState(false);

  const signIn = useAction(
    async (history?: HistoryChoice) => {
      setAsking(false);
      await sync.signIn(account, code, history);
      onSignedIn();
    },
    ['code', 'server'],
  );
  const resend = useAction(async () => {
    await sync.requestCode(account);
    setCode('');
    toast.show('A new code is on its way');
  });
  const submit = (): void => (leaving && code ? setAsking(true) : signIn.run());

  return (
    <Screen
      title="Sign in"
      footer={
        <>
          {signIn.errorOf('server') && <Banner tone="danger" message={signIn.errorOf('server')} />}
          <Button label="Sign in" busy={signIn.busy} onPress={submit} />
        </>
      }
    >
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          Check your mail
        </Text>
        <Text tone="muted">
          We sent a code to <Text variant="strong">{account.email}</Text>.
        </Text>
      </Stack>
      <Field
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        {...signIn.field('code')}
        hint={`It has ${API_LIMITS.codeDigits} digits, and works for ${API_LIMITS.codeMinutes} minutes.`}
      />
      <Stack>
        <Button label="Send a new code" variant="quiet" busy={resend.busy} onPress={resend.run} />
        <Button label="Use another address" variant="quiet" onPress={onChangeEmail} />
      </Stack>
      {asking && leaving && (
        <SwitchAccountSheet
          from={leaving}
          to={account}
          onChoose={signIn.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
