import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Bell } from 'react-native-feather/icons/Bell';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { Settings } from 'react-native-feather/icons/Settings';
import { NotificationAccessNotice } from '../../components/notifications/NotificationAccessNotice';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Skeleton } from '../../components/ui/Skeleton';
import { usePermission } from '../../hooks/app/usePermission';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useSyncNow } from '../../hooks/sync/useSyncNow';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';

type Filter = 'all' | 'unread';

const EMPTY_STATES = {
  all: {
    icon: Bell,
    title: 'No notifications yet',
    message: 'New tasks, comments, shift changes and handovers will appear here.',
  },
  unread: {
    icon: CheckCircle,
    title: 'You are all caught up',
    message: 'You have read every notification.',
  },
};

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const refreshControl = useSyncRefreshControl();
  const permission = usePermission('notifications');
  const { rows, unreadRows, errorCode, open, markAllRead } = useNotifications();
  const [filter, setFilter] = useState<Filter>('all');
  const hasUnread = unreadRows.length > 0;

  const header = (
    <ScreenHeader
      title="Notifications"
      trailing={
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <SegmentedControl<Filter>
        label="Show"
        options={[
          { value: 'all', label: 'All' },
          { value: 'unread', label: hasUnread ? `Unread ${unreadRows.length}` : 'Unread' },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </ScreenHeader>
  );

  if (rows === undefined) {
    return <Screen header={header} />;
  }
  if (rows === null) {
    return (
      <Screen header={header}>
        {errorCode ? (
          <ErrorState error={{ code: errorCode }} onRetry={() => void syncNow()} />
        ) : (
          <Skeleton rowCount={5} />
        )}
      </Screen>
    );
  }

  const notices = (
    <>
      {errorCode && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title={errorCode === 'network_unavailable' ? 'No connection.' : 'Could not refresh.'}
          message="New notifications will arrive once you are connected again."
        />
      )}
      <NotificationAccessNotice permission={permission} />
    </>
  );
  const shownRows = filter === 'all' ? rows : unreadRows;
  if (shownRows.length === 0) {
    return (
      <Screen header={header} refreshControl={refreshControl}>
        {notices}
        <EmptyState {...EMPTY_STATES[rows.length === 0 ? 'all' : 'unread']} />
      </Screen>
    );
  }

  const markAllAction = { label: 'Mark all read', onPress: () => void markAllRead.run() };
  return (
    <Screen header={header} scrollable={false}>
      <NotificationList
        rows={shownRows}
        onOpen={open}
        header={
          <Column gap="lg">
            {notices}
            <Section title="Recent" action={hasUnread ? markAllAction : undefined} />
          </Column>
        }
      />
    </Screen>
  );
}
