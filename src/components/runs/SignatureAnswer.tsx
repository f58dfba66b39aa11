import { type ReactElement, useState } from 'react';
import { PenTool } from 'react-native-feather/icons/PenTool';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useMediaCapture } from '../../hooks/media/useMediaCapture';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { addAnswerMedia } from '../../services/responses';
import { SignaturePad } from '../signature/SignaturePad';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SignatureImageView } from './SignatureImageView';
import type { AnswerProps } from './answerProps';

export function SignatureAnswer({ target, answer, error }: AnswerProps): ReactElement {
  const { org, member } = useWorkspace();
  const context = useWriteContext(org.id);
  const { saveSignature } = useMediaCapture();
  const [isSigning, setIsSigning] = useState(false);
  const signature = answer?.media.find(({ kind }) => kind === 'signature');

  return (
    <Field label={target.item.label} hideLabel error={error}>
      {signature && <SignatureImageView signature={signature} />}
      <Button
        label={signature ? 'Sign again' : 'Sign'}
        variant="secondary"
        icon={PenTool}
        compact
        onPress={() => setIsSigning(true)}
      />
      {isSigning && (
        <SignaturePad
          subject={target.item.label}
          signerName={member.displayName}
          onSave={async image => addAnswerMedia(context, target, await saveSignature(image))}
          onClose={() => setIsSigning(false)}
        />
      )}
    </Field>
  );
}
