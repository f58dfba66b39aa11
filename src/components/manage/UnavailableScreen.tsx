import type { ReactElement } from 'react';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { UnavailableState } from '../ui/UnavailableState';

interface UnavailableScreenProps {
  title: string;
}

/** Replaces a Manage screen whose record is gone, or that the user's role no longer allows. */
export function UnavailableScreen({ title }: UnavailableScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <UnavailableState
        reason="forbidden"
        title="This is not available to you"
        message="It was removed, or your access has changed. Ask your admin if you need it."
      />
    </Screen>
  );
}
