import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { OrgDirectory } from '../../database/queries/organisation';
import type { Site } from '../../database/schema/organisation';
import {
  createSiteFormValues,
  type SiteSettings,
  siteFormSchema,
  type SiteFormValues,
} from '../../domain/siteForm';
import { createSite, editSite } from '../../services/sites';
import { siteSelected } from '../../store/slices/workspace';
import { type Action, useAction } from '../app/useAction';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useAppDispatch } from '../app/useStore';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { WorkspaceContext } from './useWorkspace';

export interface SiteEditor {
  siteId: string;
  control: Control<SiteFormValues, unknown, SiteSettings>;
  guard: LeaveGuard;
  save: Action<[]>;
}

/** Edits `site`, or creates one. A new site is selected unless one of its organisation is active. */
export function useSiteEditor(directory: OrgDirectory, site: Site | undefined): SiteEditor {
  const orgId = directory.org.id;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const context = useWriteContext(orgId);
  const activeSite = useContext(WorkspaceContext)?.site;
  const { showSuccess } = useToast();
  const newSiteId = useNewId();
  const [initialSite] = useState(site);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: createSiteFormValues(initialSite, context.timeProvider.getTimeZone()),
  });
  const guard = useLeaveGuard(formState.isDirty);

  async function saveSite(details: SiteSettings): Promise<void> {
    if (initialSite) {
      await editSite(context, initialSite.id, initialSite, details);
    } else {
      await createSite(context, newSiteId, details);
    }
    showSuccess('Site saved');
    guard.allowLeave();
    if (initialSite || activeSite?.orgId === orgId) {
      navigation.goBack();
    } else {
      // A change of site restarts navigation at Home, which closes the editor.
      dispatch(siteSelected({ orgId, siteId: newSiteId }));
    }
  }

  const save = useAction(() => handleSubmit(saveSite)());
  return { siteId: initialSite?.id ?? newSiteId, control, guard, save };
}
