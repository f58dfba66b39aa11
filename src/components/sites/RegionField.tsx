import { type ReactElement, useState } from 'react';
import { Plus } from 'react-native-feather/icons/Plus';
import type { OrgDirectory } from '../../database/queries/organisation';
import { isAdmin } from '../../domain/permissions';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionList';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { RegionSheet } from './RegionSheet';

interface RegionFieldProps {
  directory: OrgDirectory;
  value: string | null;
  onChange: (regionId: string | null) => void;
}

const NO_REGION = { value: null, label: 'No region' };

export function RegionField({ directory, value, onChange }: RegionFieldProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'choose' | 'create' | null>(null);
  const options = directory.regions.map(({ id, name }) => ({ value: id, label: name }));
  const selectedOption = options.find(option => option.value === value) ?? NO_REGION;
  return (
    <>
      <PickerField
        label="Region"
        valueText={selectedOption.label}
        onPress={() => setOpenSheet('choose')}
      />
      <Sheet visible={openSheet === 'choose'} title="Region" onClose={() => setOpenSheet(null)}>
        <OptionList<string | null>
          role="radio"
          options={[NO_REGION, ...options]}
          selectedValues={[selectedOption.value]}
          onSelect={regionId => {
            setOpenSheet(null);
            onChange(regionId);
          }}
        />
        {isAdmin(directory.member) && (
          <Button
            label="New region"
            variant="secondary"
            icon={Plus}
            onPress={() => setOpenSheet('create')}
          />
        )}
      </Sheet>
      {openSheet === 'create' && (
        <RegionSheet directory={directory} onSaved={onChange} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
