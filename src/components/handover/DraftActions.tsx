import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Edit2 } from 'react-native-feather/icons/Edit2';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { spacing } from '../../styles/metrics';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface DraftActionsProps {
  noun: 'task' | 'incident';
  title: string;
  onEdit: () => void;
  onRemove: () => void;
}

/** Edits a new task or incident of the handover's draft, or removes it after a confirmation. */
export function DraftActions({ noun, title, onEdit, onRemove }: DraftActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.actions}>
      <IconButton icon={Edit2} color="textMuted" label={`Edit ${title}`} onPress={onEdit} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the row's padding, which leaves the text more width.
  actions: { flexDirection: 'row', marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
