import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Lock } from 'react-native-feather';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface UnavailableScreenProps {
  title: string;
}

/** Replaces a Manage screen whose record is gone, or that the user's role no longer allows. */
export function UnavailableScreen({ title }: UnavailableScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="This is not available to you"
        message="It was removed, or your access has changed. Ask your admin if you need it."
      >
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
