import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../../adapters/types';
import { useAdapters } from './useAdapters';
import { useResume } from './useResume';

/** `prompting`: the system's prompt was requested and has not been answered. It may never be. */
export type PermissionState = PermissionStatus | 'checking' | 'prompting';

export interface Permission {
  state: PermissionState;
  request: () => void;
  openSettings: () => void;
}

/** Asks for the permission on mount, and checks it again when the user returns from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useAdapters();
  const [state, setState] = useState<PermissionState>('checking');

  const request = useCallback(() => {
    setState('prompting');
    permissions.request(name).then(setState, () => setState('unavailable'));
  }, [permissions, name]);

  useEffect(() => {
    permissions.check(name).then(
      status => (status === 'requestable' ? request() : setState(status)),
      () => setState('unavailable'),
    );
  }, [permissions, name, request]);

  useResume(() => {
    permissions.check(name).then(
      // On Android, `check` reports a blocked permission as requestable.
      status =>
        setState(previous =>
          previous === 'blocked' && status === 'requestable' ? previous : status,
        ),
      () => setState('unavailable'),
    );
  });

  return { state, request, openSettings: () => void permissions.openSettings() };
}
