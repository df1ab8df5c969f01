import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { Row } from '../components/row';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useConfirm, useToast } from '../state/overlays';

export function LeaveAccount({ email }: { email: string }): ReactElement {
  const { sync } = useApp();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();

  const signOut = useAction(async () => {
    const { pendingCount } = sync.state();
    const waiting =
      pendingCount > 0 ? ` ${format.count(pendingCount, 'change')} will wait here until then.` : '';
    const message = `Your history stays on this device, and stops syncing until you sign in again.${waiting}`;
    if (await confirm({ title: 'Sign out?', message, confirm: 'Sign out' })) await sync.signOut();
  });

  const deleteAccount = useAction(async () => {
    const sure = await confirm({
      title: 'Delete your account?',
      message: `The account of ${email} and its cloud copy will be erased for good, and every device signed out. The history on each device stays there.`,
      confirm: 'Delete account',
      destructive: true,
    });
    if (!sure) return;
    await sync.deleteAccount();
    toast.show('Your account and its cloud copy are deleted');
  }, ['server']);

  return (
    <>
      <Row icon={LogOut} tone="accent" title="Sign out" onPress={signOut.run} />
      <Row
        icon={UserX}
        tone="danger"
        title="Delete account"
        detail={deleteAccount.errorOf('server')}
        onPress={deleteAccount.run}
      />
    </>
  );
}
