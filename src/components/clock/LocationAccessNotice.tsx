import type { ReactElement } from 'react';
import { Crosshair } from 'react-native-feather/icons/Crosshair';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Settings } from 'react-native-feather/icons/Settings';
import { Slash } from 'react-native-feather/icons/Slash';
import type { DeviceLocation, LocationAccessIssue } from '../../hooks/clock/useLocationFix';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconSource } from '../ui/Icon';

interface LocationAccessNoticeProps {
  location: DeviceLocation;
  /** One sentence on why the location is needed. */
  purpose: string;
  compact?: boolean;
}

interface Notice {
  icon: IconSource;
  title: string;
  advice: string;
  retryLabel?: string;
}

const NOTICES: Record<LocationAccessIssue, Notice> = {
  prompting: {
    icon: MapPin,
    title: 'Allow location to continue',
    advice: 'If your phone does not ask you, allow it in Settings.',
  },
  denied: {
    icon: MapPin,
    title: 'Location permission is needed',
    advice: 'It is only read while you use the app.',
    retryLabel: 'Allow location',
  },
  blocked: {
    icon: MapPin,
    title: 'Location permission is needed',
    advice: 'In Settings, allow location while using the app.',
  },
  approximate: {
    icon: Crosshair,
    title: 'Precise location is off',
    advice: 'An approximate one is not close enough. Turn on precise location in Settings.',
  },
  services_disabled: {
    icon: Slash,
    title: 'Location is switched off',
    advice: 'Switch on location for this phone in Settings.',
    retryLabel: 'Try again',
  },
};

/** Explains `location.accessIssue` and offers the way out. Renders nothing when there is none. */
export function LocationAccessNotice({
  location,
  purpose,
  compact,
}: LocationAccessNoticeProps): ReactElement | null {
  if (!location.accessIssue) {
    return null;
  }
  const { icon, title, advice, retryLabel } = NOTICES[location.accessIssue];
  return (
    <EmptyState
      icon={icon}
      tone={location.accessIssue === 'prompting' ? 'primary' : 'warning'}
      title={title}
      message={`${purpose} ${advice}`}
      compact={compact}
    >
      <Button
        label="Open settings"
        icon={Settings}
        compact={compact}
        onPress={location.openSettings}
      />
      {retryLabel ? (
        <Button label={retryLabel} variant="secondary" compact={compact} onPress={location.retry} />
      ) : null}
    </EmptyState>
  );
}
