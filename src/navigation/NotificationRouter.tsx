import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import type { NotificationTarget } from '../adapters/types';
import { canAccessSite, isManager } from '../domain/permissions';
import { useAdapters } from '../hooks/app/useAdapters';
import { useAppDispatch, useAppSelector } from '../hooks/app/useStore';
import { useToast } from '../hooks/app/useToast';
import { UserServicesContext, useUserServices } from '../hooks/app/useUserServices';
import { useNotificationPrompt } from '../hooks/notifications/useNotificationPrompt';
import { useOrgDirectories, WorkspaceContext } from '../hooks/sites/useWorkspace';
import { prepareTarget } from '../services/notifications/prepareTarget';
import { notificationTapHandled, notificationTapped } from '../store/slices/notificationTap';
import { siteSelected } from '../store/slices/workspace';
import type { RouteParams } from '../types/navigation';

type Navigation = Pick<NavigationProp<RouteParams>, 'navigate'>;

function openTarget(navigation: Navigation, { destination, docId }: NotificationTarget): void {
  switch (destination) {
    case 'task':
      return navigation.navigate('TaskDetail', { taskId: docId });
    case 'handover':
      return navigation.navigate('HandoverDetail', { handoverId: docId });
    case 'incident':
      return navigation.navigate('IncidentDetail', { incidentId: docId });
    case 'shifts':
      return navigation.navigate('MyShifts');
    case 'reviews':
      return navigation.navigate('ReviewQueue');
    case 'notifications':
      return navigation.navigate('Notifications');
    case 'checklists':
      return navigation.navigate('Tabs', { screen: 'Checklists' }, { pop: true });
    case 'home':
      return navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }
}

function SignedInRouter(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { push } = useAdapters();
  const services = useUserServices();
  const { showError } = useToast();
  const directories = useOrgDirectories();
  const activeSiteId = useContext(WorkspaceContext)?.site.id;
  const target = useAppSelector(state => state.notificationTap.target);

  useNotificationPrompt(activeSiteId !== undefined);
  useEffect(() => push.onOpen(tapped => dispatch(notificationTapped(tapped))), [push, dispatch]);

  const canOpen = useEffectEvent(({ orgId, siteId, destination }: NotificationTarget) =>
    directories.some(
      ({ org, member, sites }) =>
        org.id === orgId &&
        sites.some(site => site.id === siteId && !site.archived) &&
        canAccessSite(member, siteId) &&
        (destination !== 'reviews' || isManager(member)),
    ),
  );

  // A new phone has no directory until its first pull, so access cannot be judged before that.
  const isReady = directories.length > 0;

  useEffect(() => {
    if (!target || !isReady) {
      return;
    }
    if (!canOpen(target)) {
      dispatch(notificationTapHandled());
      showError('This is no longer available to you.');
      return;
    }
    // The list covers every site, so it needs no switch.
    const needsSwitch = target.destination !== 'notifications' || !activeSiteId;
    if (needsSwitch && target.siteId !== activeSiteId) {
      // This remounts the router, which then finds the target still waiting.
      dispatch(siteSelected({ orgId: target.orgId, siteId: target.siteId }));
      return;
    }
    let isCancelled = false;
    void prepareTarget(services, target)
      .catch(console.error)
      .then(() => {
        if (!isCancelled) {
          dispatch(notificationTapHandled());
          openTarget(navigation, target);
        }
      });
    return () => {
      isCancelled = true;
    };
  }, [target, isReady, activeSiteId, services, navigation, dispatch, showError]);

  return null;
}

/** Opens the record of a tapped notification, at its site. It draws nothing. */
export function NotificationRouter(): ReactElement | null {
  return useContext(UserServicesContext) ? <SignedInRouter /> : null;
}
