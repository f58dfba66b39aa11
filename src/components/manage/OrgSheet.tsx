import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { Org } from '../../database/schema/organisation';
import { orgCreationSchema } from '../../domain/accountForms';
import { useAction } from '../../hooks/app/useAction';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { renameOrg } from '../../services/orgs';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface OrgSheetProps {
  org: Org;
  onClose: () => void;
}

export function OrgSheet({ org, onClose }: OrgSheetProps): ReactElement {
  const context = useWriteContext(org.id);
  const { showSuccess } = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(orgCreationSchema),
    defaultValues: { name: org.name },
  });
  const save = useAction(() =>
    handleSubmit(async ({ name }) => {
      if (name !== org.name) {
        await renameOrg(context, name);
        showSuccess('Organisation renamed');
      }
      onClose();
    })(),
  );

  return (
    <Sheet visible title="Organisation" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Organisation name"
        hint="Your team sees it in the app, in invites and on reports."
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save" loading={save.isRunning} onPress={save.run} />
    </Sheet>
  );
}
