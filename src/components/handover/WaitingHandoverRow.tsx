import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Repeat } from 'react-native-feather/icons/Repeat';
import type { Site } from '../../database/schema/organisation';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWaitingHandovers } from '../../hooks/handover/useWaitingHandovers';
import { useMembers } from '../../hooks/sites/useMembers';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface WaitingHandoverRowProps {
  site: Site;
}

/** Home's way to the handovers that arrived after the clock-in, or were left unread. */
export function WaitingHandoverRow({ site }: WaitingHandoverRowProps): ReactElement | null {
  const navigation = useNavigation();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat(site);
  const handovers = useWaitingHandovers(site.id);
  const [latest] = handovers;
  if (!latest) {
    return null;
  }
  const handoverIds = handovers.map(({ id }) => id);
  return (
    <ListGroup>
      <ListRow
        icon={Repeat}
        tone="warning"
        title={handovers.length > 1 ? `${handovers.length} handovers waiting` : 'Handover waiting'}
        subtitle={`From ${getName(latest.fromUserId)}, ${formatDayAndTime(latest.createdAt)}`}
        onPress={() => navigation.navigate('WaitingHandovers', { handoverIds })}
      />
    </ListGroup>
  );
}
