import { type ReactElement, useState } from 'react';
import { Trash2 } from 'react-native-feather';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface RemoveDraftButtonProps {
  noun: 'task' | 'incident';
  title: string;
  onRemove: () => void;
}

/** Takes a new task or incident out of the handover's draft, after a confirmation. */
export function RemoveDraftButton({ noun, title, onRemove }: RemoveDraftButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        color="textMuted"
        label={`Remove ${title}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={`Remove this ${noun}?`}
        message={`“${title}” will not be saved, and the next shift will not see it.`}
        confirmLabel={`Remove ${noun}`}
        onConfirm={() => {
          setIsConfirming(false);
          onRemove();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
