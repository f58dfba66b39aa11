import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { LifeBuoy } from 'react-native-feather/icons/LifeBuoy';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      footer={<Button label="Reopen Shiftproof" icon={RefreshCw} onPress={resetErrorBoundary} />}
    >
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        message="Your clock times, answers and photos are saved on this phone and will still sync."
      />
    </Screen>
  );
}
