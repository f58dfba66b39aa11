import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { listAvailableSites } from '../../domain/siteChoices';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { FocusableFieldProps } from '../ui/Field';
import { MultiSelectField } from '../ui/MultiSelectField';

interface SitesFieldProps extends Pick<FocusableFieldProps, 'hint' | 'error' | 'ref'> {
  values: string[];
  onChange: (siteIds: string[]) => void;
}

/** Offers the user's own sites. Any other site in `values` stays there. */
export function SitesField(props: SitesFieldProps): ReactElement {
  const workspace = useWorkspace();
  const options = listAvailableSites(workspace).map(site => ({
    value: site.id,
    label: site.name,
    description: workspace.regions.find(region => region.id === site.regionId)?.name,
  }));
  return <MultiSelectField label="Sites" icon={MapPin} options={options} {...props} />;
}
