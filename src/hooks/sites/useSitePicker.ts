import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { listLoadedStreamIds } from '../../database/queries/streams';
import type { Region, Site } from '../../database/schema/organisation';
import { listSelectableSites } from '../../domain/siteChoices';
import { siteSelected } from '../../store/slices/workspace';
import type { Role } from '../../types/api';
import { useLiveQuery } from '../app/useLiveQuery';
import { useAppDispatch, useAppSelector } from '../app/useStore';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useOrgDirectories, WorkspaceContext } from './useWorkspace';

export interface OrgChoice {
  orgId: string;
  orgName: string;
  role: Role;
  /** False until the organisation's first pull has finished. */
  isLoaded: boolean;
  regions: Region[];
  sites: Site[];
}

interface SitePicker {
  /** Undefined while the database is being read, or while the only site is being entered. */
  orgs: OrgChoice[] | undefined;
  activeSiteId: string | undefined;
  /** True while a site is about to open by itself, which restarts navigation. */
  isEnteringSite: boolean;
  selectSite: (site: Site) => void;
}

function useOrgChoices(): OrgChoice[] | undefined {
  const memberships = useAppSelector(state => state.account.me?.memberships);
  const directories = useOrgDirectories();
  const loadedStreamIds = useLiveQuery(listLoadedStreamIds);
  if (!loadedStreamIds) {
    return undefined;
  }
  return memberships?.map(({ orgId, orgName, role }) => {
    const directory = directories.find(({ org }) => org.id === orgId);
    if (!directory || !loadedStreamIds.includes(orgId)) {
      return { orgId, orgName, role, isLoaded: false, regions: [], sites: [] };
    }
    return {
      orgId,
      orgName: directory.org.name,
      role: directory.member.role,
      isLoaded: true,
      regions: directory.regions,
      sites: listSelectableSites(directory),
    };
  });
}

function findOnlySite(orgs: OrgChoice[]): Site | undefined {
  const sites = orgs.flatMap(org => org.sites);
  return orgs.every(org => org.isLoaded) && sites.length === 1 ? sites[0] : undefined;
}

/**
 * Lists the user's sites, in `onlyOrgId` if given, with the active organisation first. A single
 * site is entered without asking.
 */
export function useSitePicker(onlyOrgId?: string): SitePicker {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const activeSiteId = useContext(WorkspaceContext)?.site.id;
  const selectedOrgId = useAppSelector(state => state.workspace.orgId);
  const { isOnline, lastErrorCode } = useSyncStatus();
  const orgs = useOrgChoices()
    ?.filter(org => !onlyOrgId || org.orgId === onlyOrgId)
    .sort(
      (first, second) =>
        Number(second.orgId === selectedOrgId) - Number(first.orgId === selectedOrgId),
    );
  const onlySite = orgs && findOnlySite(orgs);
  const siteToEnter = isFocused && onlySite?.id !== activeSiteId ? onlySite : undefined;

  // A change of site restarts navigation at Home, which closes the picker.
  function selectSite(site: Site): void {
    if (site.id === activeSiteId) {
      navigation.goBack();
    } else {
      dispatch(siteSelected({ orgId: site.orgId, siteId: site.id }));
    }
  }

  const enterSite = useEffectEvent(selectSite);
  useEffect(() => {
    if (siteToEnter) {
      enterSite(siteToEnter);
    }
  }, [siteToEnter]);

  const isSelectedOrgLoading =
    isOnline && !lastErrorCode && orgs?.some(org => org.orgId === selectedOrgId && !org.isLoaded);
  const isEnteringSite = !orgs || Boolean(siteToEnter ?? isSelectedOrgLoading);
  return { orgs: siteToEnter ? undefined : orgs, activeSiteId, isEnteringSite, selectSite };
}
