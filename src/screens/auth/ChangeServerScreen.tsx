import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountFormScreen } from '../../components/auth/AccountFormScreen';
import { ServerAddressField } from '../../components/auth/ServerAddressField';
import { useLeaveGuard } from '../../hooks/app/useLeaveGuard';
import { useToast } from '../../hooks/app/useToast';
import { useServerForm } from '../../hooks/auth/useServerForm';

export function ChangeServerScreen(): ReactElement {
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const serverForm = useServerForm(returnToSignIn);
  const guard = useLeaveGuard(serverForm.form.formState.isDirty);

  function returnToSignIn(): void {
    showSuccess('Connected to the server');
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <AccountFormScreen
      title="Change server"
      heading="Where do you sign in?"
      description="Your organisation runs its own Shiftproof server. We check the address before using it."
      submitLabel="Connect"
      submission={serverForm.submission}
      guard={guard}
    >
      <ServerAddressField serverForm={serverForm} />
    </AccountFormScreen>
  );
}
