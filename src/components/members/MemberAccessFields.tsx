import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { isAdmin } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Schemas } from '../../types/api';
import { RoleField } from './RoleField';
import { SitesField } from './SitesField';

interface MemberAccessFieldsProps {
  control: Control<Schemas['MemberAccess']>;
}

export function MemberAccessFields({ control }: MemberAccessFieldsProps): ReactElement {
  const { member } = useWorkspace();
  const role = useController({ control, name: 'role' }).field;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'siteIds' });
  return (
    <>
      {isAdmin(member) && <RoleField value={role.value} onChange={role.onChange} />}
      {role.value !== 'admin' && (
        <SitesField
          ref={ref}
          values={value}
          onChange={onChange}
          hint="Leaving a site unassigns their open tasks and future shifts there."
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
