import type { ReactElement } from 'react';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';
import { UnavailableState } from '../ui/UnavailableState';

/** Stands in for a run that is not on this phone, or has not been downloaded yet. */
export function MissingRun(): ReactElement {
  const isSiteLoaded = useIsStreamLoaded(useWorkspace().site.id);
  return (
    <Screen header={<ScreenHeader title="Checklist" />}>
      {isSiteLoaded === false && <Skeleton />}
      {isSiteLoaded && (
        <UnavailableState
          reason="not_found"
          title="This checklist is no longer available"
          message="It is not on this phone any more. Answers that were not sent are in the Sync queue."
        />
      )}
    </Screen>
  );
}
