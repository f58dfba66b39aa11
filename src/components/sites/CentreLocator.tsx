import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Crosshair } from 'react-native-feather/icons/Crosshair';
import { useLocationFix } from '../../hooks/clock/useLocationFix';
import type { LocationFix } from '../../types/api';
import { LocationAccessNotice } from '../clock/LocationAccessNotice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextButton } from '../ui/TextButton';

interface CentreLocatorProps {
  onLocate: (locationFix: LocationFix) => void;
}

/** Searches for the phone's position while mounted, and reports the first usable fix. */
export function CentreLocator({ onLocate }: CentreLocatorProps): ReactElement {
  const location = useLocationFix();
  const { locationFix } = location;
  const reportFix = useEffectEvent(onLocate);

  useEffect(() => {
    if (locationFix) {
      reportFix(locationFix);
    }
  }, [locationFix]);

  if (location.accessIssue) {
    return (
      <Card>
        <LocationAccessNotice
          location={location}
          purpose="Your location sets the centre of the zone."
          compact
        />
      </Card>
    );
  }
  if (location.status === 'no_fix') {
    return (
      <Banner
        tone="warning"
        icon={Crosshair}
        message="We could not find your position. Step outside, or paste the coordinates."
        action={<TextButton label="Try again" onPress={location.retry} />}
      />
    );
  }
  return (
    <Button label="Finding you…" variant="secondary" compact loading onPress={location.retry} />
  );
}
