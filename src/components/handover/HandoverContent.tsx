import type { ReactElement } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import type { HandoverRecord } from '../../database/queries/handovers';
import type { IncidentOverview } from '../../database/queries/incidents';
import type { Task } from '../../database/schema/tasks';
import { isTaskOpen } from '../../domain/tasks';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { capitalize } from '../../utils/text';
import { IncidentRow } from '../incidents/IncidentRow';
import { TaskRow } from '../tasks/TaskRow';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ExpandableGroup } from '../ui/ExpandableGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { AuthorLine } from './AuthorLine';
import { PeriodRecords } from './PeriodRecords';

interface HandoverContentProps {
  record: HandoverRecord;
  isNew: boolean;
  isOnDevice: boolean;
}

interface TaskSectionProps {
  title: string;
  tasks: Task[];
}

interface IncidentSectionProps {
  title: string;
  incidents: IncidentOverview[];
}

function TaskSection({ title, tasks }: TaskSectionProps): ReactElement | null {
  return tasks.length === 0 ? null : (
    <Section title={title}>
      <ExpandableGroup>
        {tasks.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ExpandableGroup>
    </Section>
  );
}

function IncidentSection({ title, incidents }: IncidentSectionProps): ReactElement | null {
  return incidents.length === 0 ? null : (
    <Section title={title}>
      <ExpandableGroup>
        {incidents.map(incident => (
          <IncidentRow key={incident.id} incident={incident} />
        ))}
      </ExpandableGroup>
    </Section>
  );
}

export function HandoverContent({ record, isNew, isOnDevice }: HandoverContentProps): ReactElement {
  const { handover, tasks, acknowledgements } = record;
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  return (
    <>
      {!isOnDevice && (
        <Banner
          icon={Archive}
          message="This handover is not stored on this phone, so it is read-only."
        />
      )}
      <Card>
        <AuthorLine
          name={getName(handover.fromUserId)}
          detail={`Handed over ${formatDayAndTime(handover.createdAt)}`}
          trailing={isNew && <Badge label="New" tone="warning" />}
        />
        <Typography variant="input" selectable>
          {handover.note}
        </Typography>
      </Card>
      <TaskSection title="Open tasks" tasks={tasks.filter(isTaskOpen)} />
      <IncidentSection title="Incidents" incidents={record.incidents} />
      <PeriodRecords handover={handover} serverChecks={record.serverChecks} />
      <IncidentSection title="Still unresolved" incidents={record.otherIncidents} />
      <TaskSection title="Tasks closed since" tasks={tasks.filter(task => !isTaskOpen(task))} />
      {acknowledgements.length > 0 && (
        <Section title="Acknowledged by">
          <ExpandableGroup>
            {acknowledgements.map(({ id, userId, createdAt }) => (
              <ListRow
                key={id}
                leading={<Avatar name={getName(userId)} />}
                title={getName(userId)}
                subtitle={capitalize(formatDayAndTime(createdAt))}
              />
            ))}
          </ExpandableGroup>
        </Section>
      )}
    </>
  );
}
