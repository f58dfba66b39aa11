import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { TemplateSettings } from '../../domain/templateForm';
import { useManagedSites } from '../../hooks/sites/useManagedSites';
import { spacing } from '../../styles/metrics';
import { SitesField } from '../members/SitesField';
import { ChoiceRow } from '../ui/ChoiceRow';
import { DateTimeField } from '../ui/DateTimeField';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { TextButton } from '../ui/TextButton';
import { WeekdaysField } from './WeekdaysField';

interface TemplateDetailsFieldsProps {
  control: Control<TemplateSettings, unknown, TemplateSettings>;
}

const INITIAL_DUE_TIME = '09:00';

function TemplateSitesField({ control }: TemplateDetailsFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'siteIds' });
  const siteIds = useManagedSites().map(site => site.id);
  const unselectedIds = siteIds.filter(id => !value.includes(id));
  return (
    <>
      <SitesField ref={ref} error={fieldState.error?.message} values={value} onChange={onChange} />
      {siteIds.length > 1 && unselectedIds.length > 0 && (
        <TextButton
          label={`Use at all ${siteIds.length} sites`}
          onPress={() => onChange([...value, ...unselectedIds])}
          style={styles.shortcut}
        />
      )}
    </>
  );
}

function DailyFields({ control }: TemplateDetailsFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'weekdays' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  return (
    <>
      <WeekdaysField
        ref={ref}
        values={value}
        error={fieldState.error?.message}
        onChange={onChange}
      />
      <DateTimeField
        label="Due by"
        placeholder="End of the day"
        hint="In each site’s own time. It is overdue after this."
        mode="time"
        initialValue={INITIAL_DUE_TIME}
        value={dueTime.value}
        onChange={dueTime.onChange}
      />
      {dueTime.value !== null && (
        <TextButton
          label="Remove due time"
          onPress={() => dueTime.onChange(null)}
          style={styles.shortcut}
        />
      )}
    </>
  );
}

export function TemplateDetailsFields({ control }: TemplateDetailsFieldsProps): ReactElement {
  const { field: schedule } = useController({ control, name: 'schedule' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Checklist name"
        placeholder="For example, Closing checks"
        maxLength={MAX_NAME_LENGTH}
      />
      <TemplateSitesField control={control} />
      <ListGroup>
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              title="Active"
              subtitle="When off, nobody can start it. Past runs are kept."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
      <Section title="Schedule">
        <ListGroup>
          <ChoiceRow
            role="radio"
            title="Daily"
            subtitle="Due once on each day that you choose"
            checked={schedule.value === 'daily'}
            onPress={() => schedule.onChange('daily')}
          />
          <ChoiceRow
            role="radio"
            title="Ad hoc"
            subtitle="Started whenever it is needed"
            checked={schedule.value === 'adhoc'}
            onPress={() => schedule.onChange('adhoc')}
          />
        </ListGroup>
        {schedule.value === 'daily' && <DailyFields control={control} />}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
