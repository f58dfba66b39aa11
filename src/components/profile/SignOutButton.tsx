import { type ReactElement, useState } from 'react';
import { LogOut } from 'react-native-feather/icons/LogOut';
import { countUnsentChanges } from '../../database/queries/outbox';
import { useAction } from '../../hooks/app/useAction';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useLiveQuery(countUnsentChanges);
  const signOutAction = useAction(useAuthSession().signOut);
  const wording = unsentCount
    ? {
        title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
        message:
          'Unsent work stays on this phone, and your team cannot see it. It syncs when you sign in here again.',
        confirmLabel: 'Sign out anyway',
      }
    : {
        title: 'Sign out?',
        message: 'All your work has synced. You will need a connection to sign in again.',
        confirmLabel: 'Sign out',
      };

  return (
    <>
      <Button
        label="Sign out"
        variant="dangerOutline"
        icon={LogOut}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...wording}
        visible={isConfirming && unsentCount !== undefined}
        cancelLabel="Stay signed in"
        loading={signOutAction.isRunning}
        onConfirm={signOutAction.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
