import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import type { NotificationTarget } from '../adapters/types';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { canAccessSite, isManager } from '../domain/permissions';
import { useAdapters } from '../hooks/app/useAdapters';
import { useAppDispatch, useAppSelector } from '../hooks/app/useStore';
import { useToast } from '../hooks/app/useToast';
import { UserServicesContext, useUserServices } from '../hooks/app/useUserServices';
import { useNotificationPrompt } from '../hooks/notifications/useNotificationPrompt';
import { useOrgDirectories, WorkspaceContext } from '../hooks/sites/useWorkspace';
import { prepareTarget, type TargetRecord } from '../services/notifications/prepareTarget';
import { notificationTapHandled, notificationTapped } from '../store/slices/notificationTap';
import { siteSelected } from '../store/slices/workspace';
import { openTarget } from './openTarget';

/** The list covers every site, so it needs no switch. */
function needsSiteSwitch(target: NotificationTarget, activeSiteId: string | undefined): boolean {
  const isAboutOneSite = target.destination !== 'notifications' || !activeSiteId;
  return isAboutOneSite && target.siteId !== activeSiteId;
}

function SignedInRouter(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { push } = useAdapters();
  const services = useUserServices();
  const { showError } = useToast();
  const directories = useOrgDirectories();
  const activeSiteId = useContext(WorkspaceContext)?.site.id;
  const target = useAppSelector(state => state.notificationTap.target);
  const hasUnsavedForm = useAppSelector(state => state.unsavedForms.count > 0);
  const mustConfirm = hasUnsavedForm && target !== null && needsSiteSwitch(target, activeSiteId);

  useNotificationPrompt(activeSiteId !== undefined);
  useEffect(() => push.onOpen(tapped => dispatch(notificationTapped(tapped))), [push, dispatch]);

  const canOpen = useEffectEvent(({ orgId, siteId, destination }: NotificationTarget) =>
    directories.some(
      ({ org, member, sites }) =>
        org.id === orgId &&
        sites.some(site => site.id === siteId && !site.archived) &&
        canAccessSite(member, siteId) &&
        (isManager(member) || (destination !== 'review' && destination !== 'reviews')),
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
    if (mustConfirm) {
      return;
    }
    if (needsSiteSwitch(target, activeSiteId)) {
      // This remounts the router, which then finds the target still waiting.
      dispatch(siteSelected({ orgId: target.orgId, siteId: target.siteId }));
      return;
    }
    let isCancelled = false;
    void prepareTarget(services, target)
      .catch((error): TargetRecord => {
        console.error(error);
        return {};
      })
      .then(record => {
        if (!isCancelled) {
          dispatch(notificationTapHandled());
          openTarget(navigation, target, record);
        }
      });
    return () => {
      isCancelled = true;
    };
  }, [target, isReady, mustConfirm, activeSiteId, services, navigation, dispatch, showError]);

  function confirmSwitch(): void {
    if (target) {
      dispatch(siteSelected({ orgId: target.orgId, siteId: target.siteId }));
    }
  }

  return (
    <ConfirmSheet
      visible={mustConfirm}
      title="Switch site and leave this form?"
      message="This notification is for another site. What you entered here has not been saved."
      confirmLabel="Switch site"
      cancelLabel="Keep editing"
      onConfirm={confirmSwitch}
      onClose={() => dispatch(notificationTapHandled())}
    />
  );
}

/** Opens the record of a tapped notification, at its site. */
export function NotificationRouter(): ReactElement | null {
  return useContext(UserServicesContext) ? <SignedInRouter /> : null;
}
