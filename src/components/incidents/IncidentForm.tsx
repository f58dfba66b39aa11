import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MAX_PHOTO_COUNT } from '../../config/limits';
import {
  INCIDENT_SEVERITIES,
  type IncidentSeverity,
  SEVERITY_BADGES,
} from '../../domain/incidents';
import { useIncidentForm } from '../../hooks/incidents/useIncidentForm';
import type { IncidentTarget } from '../../services/incidentDrafts';
import type { NewIncident } from '../../services/incidents';
import { OtherSiteBanner } from '../app/OtherSiteBanner';
import { PhotoStrip } from '../media/PhotoStrip';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Column } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';

interface IncidentFormProps {
  header: ReactElement;
  target: IncidentTarget;
  storedDraft: NewIncident | null;
  editedIncident: NewIncident | null;
}

const SEVERITY_HINTS: Record<IncidentSeverity, string> = {
  low: 'Worth a record. Work goes on as usual',
  medium: 'Disrupts work or needs fixing soon',
  high: 'Injury, danger or loss. Alerts your supervisors',
};

export function IncidentForm({
  header,
  target,
  storedDraft,
  editedIncident,
}: IncidentFormProps): ReactElement {
  const { control, photos, submit, ...form } = useIncidentForm(target, storedDraft, editedIncident);
  const { field: severity } = useController({ control, name: 'severity' });
  const newLabel = target.clockInId ? 'Add to handover' : 'Send report';
  const footer = (
    <Button
      label={editedIncident ? 'Save changes' : newLabel}
      loading={submit.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <OtherSiteBanner />
      <FormTextField
        control={control}
        name="description"
        label="What happened?"
        placeholder="What, where, and what you did about it"
        multiline
      />
      <Field label="Severity">
        <Column role="radiogroup" aria-label="Severity">
          <ListGroup>
            {INCIDENT_SEVERITIES.map(value => (
              <ChoiceRow
                key={value}
                role="radio"
                title={SEVERITY_BADGES[value].label}
                subtitle={SEVERITY_HINTS[value]}
                checked={value === severity.value}
                onPress={() => severity.onChange(value)}
              />
            ))}
          </ListGroup>
        </Column>
      </Field>
      <Field label={`Photos (optional, up to ${MAX_PHOTO_COUNT})`}>
        <PhotoStrip photos={photos} onAdd={form.addPhoto} onRemove={form.removePhoto} />
      </Field>
      <DiscardChangesSheet guard={form.leaveGuard} />
    </Screen>
  );
}
