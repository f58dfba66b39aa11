import type { ReactElement } from 'react';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { useAction } from '../../hooks/app/useAction';
import { useToast } from '../../hooks/app/useToast';
import { useUserServices } from '../../hooks/app/useUserServices';
import { describeErrorCode } from '../../utils/errorMessages';
import { Button } from '../ui/Button';

export function CheckAgainButton(): ReactElement {
  const { syncEngine } = useUserServices();
  const { showSuccess, showError } = useToast();
  const check = useAction(async () => {
    await syncEngine.syncNow();
    const errorCode = syncEngine.getLastErrorCode();
    if (errorCode) {
      showError(describeErrorCode(errorCode));
    } else {
      showSuccess('Your sites are up to date');
    }
  });
  return (
    <Button
      label="Check again"
      variant="secondary"
      icon={RefreshCw}
      compact
      loading={check.isRunning}
      onPress={check.run}
    />
  );
}
