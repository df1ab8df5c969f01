import type { AccountInput, CodeRequest } from '@milestones/core/sync/sync';
import { useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Field } from '../components/field';
import { Screen } from '../components/screen';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { serverName } from './server-name';

interface Props {
  typed: Required<AccountInput>;
  onType: (typed: Required<AccountInput>) => void;
  onSent: (request: CodeRequest) => void;
}

export function EmailStep({ typed, onType, onSent }: Props): ReactElement {
  const { sync } = useApp();
  const navigation = useNav();
  const [ownServer, setOwnServer] = useState(!typed.serverUrl);
  const send = useAction(async () => onSent(await sync.requestCode(typed)), ['email', 'serverUrl', 'server']);
  const address = {
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'send',
    onSubmitEditing: () => send.run(),
  } as const;

  return (
    <Screen
      title="Sign in"
      footer={
        <>
          {send.errorOf('server') && <Banner tone="danger" message={send.errorOf('server')} />}
          <Button label="Send code" busy={send.busy} onPress={send.run} />
        </>
      }
    >
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="heading">
          Your history, on every device
        </Text>
        <Text tone="muted">
          An account keeps a copy of your records and brings them to a new phone. There is no password: we
          mail you a code.
        </Text>
      </Stack>
      <Field
        {...address}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoFocus
        value={typed.email}
        onChangeText={(email) => onType({ ...typed, email })}
        {...send.field('email')}
        hint={ownServer ? undefined : `Your copy is kept at ${serverName(typed.serverUrl)}.`}
      />
      {ownServer && (
        <Field
          {...address}
          label="Server address"
          inputMode="url"
          placeholder="https://sync.example.com"
          value={typed.serverUrl}
          onChangeText={(serverUrl) => onType({ ...typed, serverUrl })}
          {...send.field('serverUrl')}
          hint="Whoever runs this server can read your history."
        />
      )}
      <Stack>
        {!ownServer && (
          <Button label="Use my own server" variant="quiet" onPress={() => setOwnServer(true)} />
        )}
        <Button label="Skip" variant="quiet" onPress={() => navigation.goBack()} />
      </Stack>
    </Screen>
  );
}
