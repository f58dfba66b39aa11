import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Camera } from 'react-native-feather/icons/Camera';
import { z } from 'zod';
import type { Scan } from '../../adapters/types';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import { MANUAL_SCAN_FORMAT } from '../../domain/barcode';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

interface ManualEntryProps {
  subject?: string;
  autoFocus: boolean;
  onSubmit: (scan: Scan) => void;
  onUseCamera?: () => void;
  onClose: () => void;
  /** Explains why the camera is not in use. */
  children: ReactNode;
}

const codeSchema = z.object({ code: z.string().trim().min(1, 'Type the code first') });

export function ManualEntry({
  subject,
  autoFocus,
  onSubmit,
  onUseCamera,
  onClose,
  children,
}: ManualEntryProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) =>
    onSubmit({ value: code, format: MANUAL_SCAN_FORMAT }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Type the code" leading="close" onLeadingPress={onClose} />}
      footer={<Button label="Save code" onPress={submitCode} />}
    >
      {subject ? <Typography variant="heading">{subject}</Typography> : null}
      {children}
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint="Copy the characters printed beside the code."
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PARAGRAPH_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
      {onUseCamera && <TextButton label="Use the camera" icon={Camera} onPress={onUseCamera} />}
    </Screen>
  );
}
