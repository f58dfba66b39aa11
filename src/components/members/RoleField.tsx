import type { ReactElement } from 'react';
import { ROLE_LABELS } from '../../domain/permissions';
import type { Role } from '../../types/api';
import { Field } from '../ui/Field';
import { type Option, OptionList } from '../ui/OptionList';

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'worker', label: ROLE_LABELS.worker, description: 'Clocks in and runs checklists' },
  {
    value: 'supervisor',
    label: ROLE_LABELS.supervisor,
    description: 'Also manages the work at their sites',
  },
  { value: 'admin', label: ROLE_LABELS.admin, description: 'Manages every site and person' },
];

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  return (
    <Field label="Role">
      <OptionList
        role="radio"
        options={ROLE_OPTIONS}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </Field>
  );
}
