import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { useAppSelector } from '../../hooks/app/useStore';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Banner } from '../ui/Banner';

/** Inside `RecordWorkspaceProvider`, names the record's site when it is not the active one. */
export function OtherSiteBanner(): ReactElement | null {
  const { site } = useWorkspace();
  const activeSiteId = useAppSelector(state => state.workspace.siteId);
  return site.id === activeSiteId ? null : (
    <Banner icon={MapPin} message={`This is for ${site.name}.`} />
  );
}
