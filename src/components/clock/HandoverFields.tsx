import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import type { HandoverForm } from '../../hooks/clock/useHandoverForm';
import { DraftIncidents } from '../handover/DraftIncidents';
import { DraftTasks } from '../handover/DraftTasks';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';

interface HandoverFieldsProps {
  form: HandoverForm;
}

const NOTE_LABEL = 'Note for next shift';
const NOTHING_TO_REPORT = 'Nothing to report';

/** What the user passes to the next shift, in both an ordinary and a missed clock-out. */
export function HandoverFields({ form }: HandoverFieldsProps): ReactElement {
  const { control, setNote } = form;
  const note = useWatch({ control, name: 'note' });
  // The shortcut is offered only while it would overwrite nothing.
  const action = note.trim()
    ? undefined
    : { label: NOTHING_TO_REPORT, onPress: () => setNote(NOTHING_TO_REPORT) };
  return (
    <>
      <Section title={NOTE_LABEL} action={action}>
        <FormTextField
          control={control}
          name="note"
          label={NOTE_LABEL}
          hideLabel
          placeholder="What should they know?"
          multiline
          maxLength={MAX_PARAGRAPH_LENGTH}
        />
      </Section>
      <DraftTasks form={form} />
      <DraftIncidents form={form} />
    </>
  );
}
