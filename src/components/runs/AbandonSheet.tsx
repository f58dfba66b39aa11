import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import type { Action } from '../../hooks/app/useAction';
import { useDraft } from '../../hooks/app/useDraft';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

interface AbandonSheetProps {
  runId: string;
  visible: boolean;
  isDaily: boolean;
  abandon: Action<[reason: string]>;
  onClose: () => void;
}

const reasonSchema = z.object({ reason: z.string().trim().min(1, 'Say why you are stopping') });

export function AbandonSheet({
  runId,
  visible,
  isDaily,
  abandon,
  onClose,
}: AbandonSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  useDraft('abandonReason', runId, useFormChanges(form));
  return (
    <Sheet visible={visible} title="Abandon this checklist?" onClose={onClose}>
      <Typography color="textMuted">
        Your answers are kept, and failed critical items still create corrective tasks.{' '}
        {isDaily ? 'Anyone at this site can resume it.' : 'It cannot be resumed.'}
      </Typography>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        maxLength={MAX_PARAGRAPH_LENGTH}
      />
      <Button
        label="Abandon"
        variant="danger"
        loading={abandon.isRunning}
        onPress={form.handleSubmit(({ reason }) => abandon.run(reason))}
      />
      <Button label="Keep going" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
