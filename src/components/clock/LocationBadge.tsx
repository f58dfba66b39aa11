import type { ReactElement } from 'react';
import { Crosshair } from 'react-native-feather/icons/Crosshair';
import { Flag } from 'react-native-feather/icons/Flag';
import { describeGeofence } from '../../domain/clockText';
import type { LocationStatus } from '../../hooks/clock/useLocationFix';
import type { SiteLocation } from '../../hooks/clock/useSiteLocation';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

interface LocationBadgeProps {
  location: SiteLocation;
}

const STATUS_LABELS: Partial<Record<LocationStatus, string>> = {
  locating: 'Finding your location',
  no_fix: 'We could not find your location',
  approximate: 'Precise location is off',
  services_disabled: 'Location is switched off',
};

/** The location in one line, with the action that may repair it. */
export function LocationBadge({ location }: LocationBadgeProps): ReactElement {
  const { geofence, status } = location;
  const label = geofence
    ? describeGeofence(geofence)
    : (STATUS_LABELS[status] ?? 'Location is not allowed');
  const isFlagged = location.isReasonRequired || location.locationFix?.mocked === true;
  return (
    <Column gap="xs" align="center">
      {isFlagged ? (
        <>
          <Badge label={label} tone="warning" icon={Flag} />
          <Typography variant="detail" color="textMuted" align="center">
            Your supervisor will review this
          </Typography>
        </>
      ) : (
        <Badge label={label} tone={geofence ? 'success' : 'neutral'} icon={Crosshair} />
      )}
      {status === 'no_fix' && <TextButton label="Try again" onPress={location.retry} />}
      {location.accessIssue && <TextButton label="Open settings" onPress={location.openSettings} />}
    </Column>
  );
}
