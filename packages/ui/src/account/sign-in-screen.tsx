import type { CodeRequest } from '@milestones/core/sync/sync';
import { useState, type ReactElement } from 'react';
import { useApp } from '../state/app';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { SignedInStep } from './signed-in-step';

export function SignInScreen(): ReactElement {
  const { sync } = useApp();
  const [typed, setTyped] = useState({
    email: sync.state().account?.email ?? '',
    serverUrl: sync.serverUrl() ?? '',
  });
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [signedIn, setSignedIn] = useState(false);

  if (signedIn) return <SignedInStep />;
  if (!request) return <EmailStep typed={typed} onType={setTyped} onSent={setRequest} />;
  return (
    <CodeStep request={request} onChangeEmail={() => setRequest(null)} onSignedIn={() => setSignedIn(true)} />
  );
}
