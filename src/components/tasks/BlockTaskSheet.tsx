import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { commentFormSchema } from '../../domain/taskForm';
import { useNewId } from '../../hooks/app/useNewId';
import type { NewComment } from '../../services/comments';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface BlockTaskSheetProps {
  visible: boolean;
  onConfirm: (comment: NewComment) => void;
  onClose: () => void;
}

/** Keeps its text while closed. Mount it anew for each time that the task is blocked. */
export function BlockTaskSheet({ visible, onConfirm, onClose }: BlockTaskSheetProps): ReactElement {
  const commentId = useNewId();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: '' },
  });
  return (
    <Sheet visible={visible} title="Mark this task blocked" onClose={onClose}>
      <FormTextField
        control={control}
        name="body"
        label="What is stopping the work?"
        hint="This is added to the task as a comment."
        multiline
      />
      <Button
        label="Mark blocked"
        onPress={handleSubmit(({ body }) => onConfirm({ id: commentId, body }))}
      />
    </Sheet>
  );
}
