import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Mail } from 'react-native-feather/icons/Mail';
import { Plus } from 'react-native-feather/icons/Plus';
import { Users } from 'react-native-feather/icons/Users';
import { useAppSelector } from '../../hooks/app/useStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoOrganisationState(): ReactElement {
  const navigation = useNavigation();
  const email = useAppSelector(state => state.account.me?.email);
  return (
    <EmptyState
      icon={Users}
      title="Ask your admin for an invite"
      message={`They can send one to ${email}. If you run the business, create its organisation.`}
    >
      <Button
        label="Use an invite"
        icon={Mail}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <Button
        label="Create organisation"
        variant="secondary"
        icon={Plus}
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
    </EmptyState>
  );
}
