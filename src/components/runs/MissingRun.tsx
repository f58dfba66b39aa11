import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

/** Stands in for a run that is not on this phone, or has not been downloaded yet. */
export function MissingRun(): ReactElement {
  const navigation = useNavigation();
  const isSiteLoaded = useIsStreamLoaded(useWorkspace().site.id);
  return (
    <Screen header={<ScreenHeader title="Checklist" />}>
      {isSiteLoaded === false && <Skeleton />}
      {isSiteLoaded && (
        <EmptyState
          icon={Clipboard}
          tone="neutral"
          title="This checklist is no longer available"
          message="It is not on this phone any more. Answers that were not sent are in the Sync queue."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
