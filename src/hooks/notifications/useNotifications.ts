import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { listNotifications } from '../../database/queries/notifications';
import type { StoredNotification } from '../../database/schema/notifications';
import { createTarget } from '../../domain/notifications';
import { markNotificationsRead, markNotificationsSeen } from '../../services/notifications/inbox';
import { notificationTapped } from '../../store/slices/notificationTap';
import { type Action, useAction } from '../app/useAction';
import { useLiveQuery } from '../app/useLiveQuery';
import { useAppDispatch } from '../app/useStore';
import { useUserServices } from '../app/useUserServices';

export interface Notifications {
  /** Undefined until SQLite is read, and null until the first fetch. */
  rows: StoredNotification[] | null | undefined;
  unreadRows: StoredNotification[];
  /** Why the list may be out of date. */
  errorCode: string | null;
  open: (row: StoredNotification) => void;
  markAllRead: Action<[]>;
}

/** Also marks the notifications seen while the caller's screen is in front. */
export function useNotifications(): Notifications {
  const dispatch = useAppDispatch();
  const { database, notifier, syncEngine } = useUserServices();
  const { connectivity } = syncEngine;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const lastErrorCode = useSyncExternalStore(
    notifier.exchangeEnded.subscribe,
    notifier.getLastErrorCode,
  );
  const isFocused = useIsFocused();
  const rows = useLiveQuery(listNotifications);
  const unreadRows = rows?.filter(row => !row.isRead) ?? [];

  useEffect(() => {
    const unseenIds = rows?.filter(row => !row.isSeen).map(row => row.id) ?? [];
    if (isFocused && AppState.currentState !== 'background' && unseenIds.length > 0) {
      markNotificationsSeen(database, unseenIds).catch(console.error);
    }
  }, [database, rows, isFocused]);

  return {
    rows,
    unreadRows,
    errorCode: isOnline ? lastErrorCode : 'network_unavailable',
    open: row => dispatch(notificationTapped(createTarget(row))),
    markAllRead: useAction(() =>
      markNotificationsRead(
        database,
        unreadRows.map(row => row.id),
      ),
    ),
  };
}
