import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { MAX_PACK_DAY_COUNT } from '../../domain/packForm';
import type { Period } from '../../domain/period';
import type { PackForm } from '../../hooks/exports/usePackForm';
import { useRecordSiteOptions } from '../../hooks/sites/useRecordSiteOptions';
import { RecentPeriodChips } from '../reports/RecentPeriodChips';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { SelectField } from '../ui/SelectField';

type PackFieldsProps = Pick<PackForm, 'form' | 'today'>;

const PRESET_DAY_COUNTS = [7, 30, 90];
const DATE_FIELDS = [
  { name: 'fromDate', label: 'First day', hint: undefined },
  { name: 'toDate', label: 'Last day', hint: `A pack covers up to ${MAX_PACK_DAY_COUNT} days.` },
] as const;

export function PackFields({ form, today }: PackFieldsProps): ReactElement {
  const siteOptions = useRecordSiteOptions();
  const [fromDate, toDate] = useWatch({ control: form.control, name: ['fromDate', 'toDate'] });

  // Each date's validity depends on the other, so both are validated after any change.
  function changePeriod(changes: Partial<Period>): void {
    const period = { ...form.getValues(), ...changes };
    form.setValue('fromDate', period.fromDate);
    form.setValue('toDate', period.toDate);
    void form.trigger();
  }

  return (
    <>
      <Controller
        control={form.control}
        name="siteId"
        render={({ field }) => (
          <SelectField
            label="Site"
            icon={MapPin}
            options={siteOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Field label="Period">
        <RecentPeriodChips
          dayCounts={PRESET_DAY_COUNTS}
          today={today}
          value={{ fromDate, toDate }}
          onChange={changePeriod}
        />
      </Field>
      {DATE_FIELDS.map(({ name, label, hint }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              ref={field.ref}
              mode="date"
              label={label}
              hint={hint}
              error={fieldState.error?.message}
              value={field.value}
              initialValue={today}
              onChange={date => changePeriod({ [name]: date })}
            />
          )}
        />
      ))}
    </>
  );
}
