import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Plus } from 'react-native-feather/icons/Plus';
import { isManager } from '../../domain/permissions';
import { useStartableChecklists } from '../../hooks/checklists/useStartableChecklists';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoChecklistsStateProps {
  title: string;
  message: string;
  compact?: boolean;
}

/** An empty list of checklists. It offers to start an ad hoc one, and a manager to create one. */
export function NoChecklistsState(emptyStateProps: NoChecklistsStateProps): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const canStart = Boolean(useStartableChecklists()?.length);
  return (
    <EmptyState icon={Clipboard} {...emptyStateProps}>
      {canStart && (
        <Button
          label="Start a checklist"
          variant="secondary"
          compact
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Checklists', params: { segment: 'adhoc' } })
          }
        />
      )}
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
