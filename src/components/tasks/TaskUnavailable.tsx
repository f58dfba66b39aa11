import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Lock, Search } from 'react-native-feather';
import { describeErrorCode } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface TaskUnavailableProps {
  reason: 'forbidden' | 'not_found';
}

export function TaskUnavailable({ reason }: TaskUnavailableProps): ReactElement {
  const navigation = useNavigation();
  const isForbidden = reason === 'forbidden';
  return (
    <EmptyState
      icon={isForbidden ? Lock : Search}
      tone="neutral"
      title={isForbidden ? 'You cannot open this task' : 'This task was not found'}
      message={describeErrorCode(reason)}
    >
      <Button label="Go back" variant="secondary" compact onPress={navigation.goBack} />
    </EmptyState>
  );
}
