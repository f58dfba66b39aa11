import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Repeat } from 'react-native-feather/icons/Repeat';
import type { TaskRecord } from '../../database/queries/taskRecord';
import type { Site } from '../../database/schema/organisation';
import type { Task } from '../../database/schema/tasks';
import { formatDistance } from '../../domain/clockText';
import { calculateDistanceM } from '../../domain/geofence';
import { useAppSelector } from '../../hooks/app/useStore';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { capitalize, joinDetails } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { AssigneeRow } from './AssigneeRow';

interface TaskFactsProps {
  record: TaskRecord;
  canAssign: boolean;
}

/** A worker never receives a colleague's position, so its absence is not worded. */
function describeLocation({ lat, lng }: Task, site: Site): string | null {
  if (lat === null || lng === null) {
    return null;
  }
  return `${formatDistance(calculateDistanceM(site, { lat, lng }))} from site`;
}

export function TaskFacts({ record, canAssign }: TaskFactsProps): ReactElement {
  const { task, handovers } = record;
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const activeSiteId = useAppSelector(state => state.workspace.siteId);
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const isFromHandover = task.source === 'handover';
  const handover = handovers[isFromHandover ? 0 : handovers.length - 1];
  return (
    <ListGroup>
      <AssigneeRow task={task} canAssign={canAssign} />
      {site.id !== activeSiteId && <ListRow icon={MapPin} title={site.name} subtitle={org.name} />}
      {handover && (
        <ListRow
          icon={Repeat}
          title={`${isFromHandover ? 'Handover from' : 'Carried over by'} ${getName(handover.fromUserId)}`}
          subtitle={capitalize(formatDayAndTime(handover.createdAt))}
          onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
        />
      )}
      {task.completedAt !== null && (
        <ListRow
          icon={CheckCircle}
          tone="success"
          title={`Done by ${getName(task.completedBy)}`}
          subtitle={joinDetails(
            capitalize(formatDayAndTime(task.completedAt)),
            describeLocation(task, site),
          )}
        />
      )}
    </ListGroup>
  );
}
