import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Plus } from 'react-native-feather/icons/Plus';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoChecklistsStateProps {
  title: string;
  message: string;
  compact?: boolean;
}

/** An empty list of checklists. It offers to create one when the user's role allows that. */
export function NoChecklistsState(emptyStateProps: NoChecklistsStateProps): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  return (
    <EmptyState icon={Clipboard} {...emptyStateProps}>
      {isManager(member) && (
        <Button
          label="Create a checklist"
          variant="secondary"
          icon={Plus}
          compact
          onPress={() => navigation.navigate('TemplateEditor', {})}
        />
      )}
    </EmptyState>
  );
}
