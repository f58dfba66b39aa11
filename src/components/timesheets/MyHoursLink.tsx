import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function MyHoursLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title="My hours"
        subtitle="What you worked, by week or month"
        onPress={() => navigation.navigate('MyHours')}
      />
    </ListGroup>
  );
}
