import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { OrgDirectory } from '../../database/queries/organisation';
import type { Region } from '../../database/schema/organisation';
import { createRegionFormSchema } from '../../domain/siteForm';
import { useAction } from '../../hooks/app/useAction';
import { useNewId } from '../../hooks/app/useNewId';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { saveRegion } from '../../services/regions';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface RegionSheetProps {
  directory: OrgDirectory;
  /** The region to rename. Without one, the sheet adds a region. */
  region?: Region;
  onSaved?: (regionId: string) => void;
  onClose: () => void;
}

export function RegionSheet({
  directory,
  region,
  onSaved,
  onClose,
}: RegionSheetProps): ReactElement {
  const context = useWriteContext(directory.org.id);
  const { showSuccess } = useToast();
  const newId = useNewId();
  const regionId = region?.id ?? newId;
  const otherNames = directory.regions.filter(({ id }) => id !== regionId).map(({ name }) => name);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRegionFormSchema(otherNames)),
    defaultValues: { name: region?.name ?? '' },
  });
  const save = useAction(() =>
    handleSubmit(async ({ name }) => {
      await saveRegion(context, regionId, name);
      showSuccess(region ? 'Region renamed' : 'Region added');
      onSaved?.(regionId);
      onClose();
    })(),
  );

  return (
    <Sheet visible title={region ? 'Rename region' : 'New region'} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Region name"
        placeholder="For example, North West"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save region" loading={save.isRunning} onPress={save.run} />
    </Sheet>
  );
}
