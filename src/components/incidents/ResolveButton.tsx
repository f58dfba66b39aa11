import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Check } from 'react-native-feather/icons/Check';
import type { Incident } from '../../database/schema/handovers';
import { resolutionFormSchema } from '../../domain/incidents';
import { useAction } from '../../hooks/app/useAction';
import { useDraft } from '../../hooks/app/useDraft';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { resolveIncident } from '../../services/incidents';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface ResolveButtonProps {
  incident: Incident;
}

/** The note is kept as a draft, so closing the sheet loses nothing. */
export function ResolveButton({ incident }: ResolveButtonProps): ReactElement {
  const context = useWriteContext(incident.orgId);
  const { showSuccess } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(resolutionFormSchema),
    defaultValues: { note: '' },
  });
  useDraft('incidentResolution', incident.id, useFormChanges(form));
  const resolve = useAction(
    form.handleSubmit(async ({ note }) => {
      await resolveIncident(context, incident.id, note);
      setIsOpen(false);
      showSuccess('Incident resolved');
    }),
  );
  return (
    <>
      <Button label="Resolve" icon={Check} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Resolve incident" onClose={() => setIsOpen(false)}>
        <FormTextField
          control={form.control}
          name="note"
          label="What was done?"
          hint="Everyone at the site can read this. It cannot be changed later."
          multiline
        />
        <Button label="Mark resolved" loading={resolve.isRunning} onPress={() => resolve.run()} />
      </Sheet>
    </>
  );
}
