import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { useManagedSites } from '../../hooks/sites/useManagedSites';
import { SelectField } from '../ui/SelectField';

interface SiteFilterFieldProps {
  /** Null selects all of the user's sites. */
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteFilterField({ siteId, onChange }: SiteFilterFieldProps): ReactElement | null {
  const sites = useManagedSites();
  if (sites.length < 2) {
    return null;
  }
  const options = [
    { value: null, label: 'All my sites' },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <SelectField
      label="Site"
      hideLabel
      icon={MapPin}
      options={options}
      value={siteId}
      onChange={onChange}
    />
  );
}
