import { type ReactElement, useState } from 'react';
import type { Site } from '../../database/schema/organisation';
import { useMembers } from '../../hooks/sites/useMembers';
import { PickerField } from '../ui/PickerField';
import { AssigneeSheet, UNASSIGNED_LABEL } from './AssigneeSheet';

interface AssigneeFieldProps {
  site: Site;
  value: string | null;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({ site, value, onChange }: AssigneeFieldProps): ReactElement {
  const { getName } = useMembers();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Assignee"
        valueText={value ? getName(value) : UNASSIGNED_LABEL}
        onPress={() => setIsOpen(true)}
      />
      <AssigneeSheet
        visible={isOpen}
        site={site}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
