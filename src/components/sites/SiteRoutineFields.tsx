import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { Globe } from 'react-native-feather/icons/Globe';
import { User } from 'react-native-feather/icons/User';
import { listMembers } from '../../database/queries/organisation';
import { canManageSites, ROLE_LABELS } from '../../domain/permissions';
import type { SiteSettings, SiteFormValues } from '../../domain/siteForm';
import { MIDNIGHT } from '../../domain/siteTime';
import { listTimeZoneOptions } from '../../domain/timeZones';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { DateTimeField } from '../ui/DateTimeField';
import { SelectField } from '../ui/SelectField';

interface SiteRoutineFieldsProps {
  control: Control<SiteFormValues, unknown, SiteSettings>;
  orgId: string;
  siteId: string;
}

export function SiteRoutineFields({
  control,
  orgId,
  siteId,
}: SiteRoutineFieldsProps): ReactElement {
  const members = useLiveQuery(listMembers, orgId) ?? [];
  const supervisorOptions = members
    .filter(member => member.active && canManageSites(member, [siteId]))
    .map(member => ({
      value: member.userId,
      label: member.displayName,
      description: ROLE_LABELS[member.role],
    }));
  return (
    <>
      <Controller
        control={control}
        name="supervisorId"
        render={({ field }) => (
          <SelectField
            label="Supervisor"
            icon={User}
            hint={
              field.value
                ? 'Gets the corrective task when a critical check fails.'
                : 'Without one, the corrective task for a failed critical check is left unassigned.'
            }
            options={[{ value: null, label: 'No supervisor' }, ...supervisorOptions]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field, fieldState }) => (
          <SelectField
            ref={field.ref}
            label="Time zone"
            icon={Globe}
            hint="Due times follow this zone, with its daylight saving."
            error={fieldState.error?.message}
            options={listTimeZoneOptions(field.value)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="dayStart"
        render={({ field }) => (
          <DateTimeField
            label="Start of day"
            hint="Daily checklists reset at this time. Set it later if you close after midnight."
            mode="time"
            initialValue={MIDNIGHT}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
