import { useEffect, useState } from 'react';
import { type LocationSearch, watchLocationFix } from '../../services/location';
import type { LocationFix } from '../../types/api';
import { useAdapters } from '../app/useAdapters';
import { type PermissionState, usePermission } from '../app/usePermission';
import { useResume } from '../app/useResume';

/** The states that only the user can resolve. `prompting` may last forever. */
export type LocationAccessIssue =
  'prompting' | 'denied' | 'blocked' | 'approximate' | 'services_disabled';

export type LocationStatus = LocationAccessIssue | 'locating' | 'no_fix' | 'fixed';

export interface DeviceLocation {
  status: LocationStatus;
  /** Fresh and accurate. It is null unless `status` is `fixed`. */
  locationFix: LocationFix | null;
  /** Equals `status` when that is an access issue, and is null otherwise. */
  accessIssue: LocationAccessIssue | null;
  /** Asks for the permission if it is missing, and starts a new search. */
  retry: () => void;
  openSettings: () => void;
}

const LOCATING: LocationSearch = { status: 'locating' };

const STATUS_BY_PERMISSION: Record<Exclude<PermissionState, 'granted'>, LocationStatus> = {
  checking: 'locating',
  prompting: 'prompting',
  requestable: 'denied',
  blocked: 'blocked',
  approximate: 'approximate',
  unavailable: 'services_disabled',
};

function getAccessIssue(status: LocationStatus): LocationAccessIssue | null {
  return status === 'locating' || status === 'no_fix' || status === 'fixed' ? null : status;
}

/** Asks for the location permission on mount, and follows the device's position until unmount. */
export function useLocationFix(): DeviceLocation {
  const adapters = useAdapters();
  const permission = usePermission('location');
  const [search, setSearch] = useState<LocationSearch>(LOCATING);
  const [attemptCount, setAttemptCount] = useState(0);
  const isGranted = permission.state === 'granted';

  useEffect(
    () => (isGranted ? watchLocationFix(adapters, setSearch) : undefined),
    [adapters, isGranted, attemptCount],
  );

  function restartSearch(): void {
    setSearch(LOCATING);
    setAttemptCount(count => count + 1);
  }

  function retry(): void {
    if (!isGranted || search.status === 'denied') {
      permission.request();
    }
    restartSearch();
  }

  // Timers stop in the background, so the last fix may have expired unnoticed.
  useResume(restartSearch);

  const status =
    permission.state === 'granted' ? search.status : STATUS_BY_PERMISSION[permission.state];
  return {
    status,
    locationFix: isGranted && search.status === 'fixed' ? search.locationFix : null,
    accessIssue: getAccessIssue(status),
    retry,
    openSettings: permission.openSettings,
  };
}
