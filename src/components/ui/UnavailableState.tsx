import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Lock } from 'react-native-feather/icons/Lock';
import { Search } from 'react-native-feather/icons/Search';
import { describeErrorCode } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface UnavailableStateProps {
  reason: 'forbidden' | 'not_found';
  title: string;
  /** Replaces the wording of `reason`. */
  message?: string;
}

const MESSAGES = {
  forbidden: describeErrorCode('forbidden'),
  not_found: 'It may have been removed, or it belongs to a site where you no longer work.',
};

/** Stands in for content that no retry can bring, and offers the way back. */
export function UnavailableState({
  reason,
  title,
  message = MESSAGES[reason],
}: UnavailableStateProps): ReactElement {
  const navigation = useNavigation();
  const icon = reason === 'forbidden' ? Lock : Search;
  return (
    <EmptyState icon={icon} tone="neutral" title={title} message={message}>
      <Button label="Go back" variant="secondary" compact onPress={navigation.goBack} />
    </EmptyState>
  );
}
