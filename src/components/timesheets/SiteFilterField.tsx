import type { ReactElement } from 'react';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { useRecordSiteOptions } from '../../hooks/sites/useRecordSiteOptions';
import { SelectField } from '../ui/SelectField';

interface SiteFilterFieldProps {
  /** Null selects all of the user's sites. */
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteFilterField({ siteId, onChange }: SiteFilterFieldProps): ReactElement | null {
  const siteOptions = useRecordSiteOptions();
  if (siteOptions.length < 2) {
    return null;
  }
  const options = [{ value: null, label: 'All my sites' }, ...siteOptions];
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
