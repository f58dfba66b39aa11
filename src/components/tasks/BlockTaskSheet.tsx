import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { commentFormSchema } from '../../domain/taskForm';
import { useDraft } from '../../hooks/app/useDraft';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { useNewId } from '../../hooks/app/useNewId';
import type { NewComment } from '../../services/comments';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface BlockTaskSheetProps {
  taskId: string;
  visible: boolean;
  onConfirm: (comment: NewComment) => void;
  onClose: () => void;
}

/** Keeps its text as a draft. Mount it anew for each time that the task is blocked. */
export function BlockTaskSheet({
  taskId,
  visible,
  onConfirm,
  onClose,
}: BlockTaskSheetProps): ReactElement {
  const commentId = useNewId();
  const form = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: '' },
  });
  useDraft('blockReason', taskId, useFormChanges(form));
  return (
    <Sheet visible={visible} title="Mark this task blocked" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="body"
        label="What is stopping the work?"
        hint="This is added to the task as a comment."
        multiline
      />
      <Button
        label="Mark blocked"
        onPress={form.handleSubmit(({ body }) => onConfirm({ id: commentId, body }))}
      />
    </Sheet>
  );
}
