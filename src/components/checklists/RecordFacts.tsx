import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Home } from 'react-native-feather/icons/Home';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Play } from 'react-native-feather/icons/Play';
import { Slash } from 'react-native-feather/icons/Slash';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import type { RunRecord } from '../../database/queries/checklists';
import type { Run } from '../../database/schema/runs';
import { formatDistance } from '../../domain/clockText';
import { formatDuration } from '../../domain/timeFormat';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { MINUTE_MS } from '../../utils/durations';
import { capitalize, formatCount, joinDetails } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface RecordFactsProps {
  record: RunRecord;
}

const LATE_SYNC_MS = 15 * MINUTE_MS;

function LocationRow({ run }: { run: Run }): ReactElement {
  const { getName } = useMembers();
  if (run.locatedBy === null) {
    return <ListRow icon={MapPin} tone="neutral" title="No location recorded" />;
  }
  // The server withholds a colleague's position from a worker.
  if (run.distanceM === null) {
    return (
      <ListRow
        icon={MapPin}
        tone="neutral"
        title="Location recorded"
        subtitle="Your supervisor can see it"
      />
    );
  }
  const zone = run.insideFence ? 'inside zone' : 'outside zone';
  return (
    <ListRow
      icon={MapPin}
      tone={run.insideFence ? 'success' : 'warning'}
      title={`${formatDistance(run.distanceM)} from site, ${zone}`}
      subtitle={joinDetails(
        run.accuracyM !== null && `Accurate to ${formatDistance(run.accuracyM)}`,
        `${getName(run.locatedBy)}’s phone`,
      )}
    />
  );
}

/** Who did the run, when and where, and what has not reached the server on time. */
export function RecordFacts({ record: { run, answers } }: RecordFactsProps): ReactElement {
  const { site } = useWorkspace();
  const { formatDate, formatDayAndTime } = useTimeFormat();
  const { getName } = useMembers();
  const endedAt = run.completedAt ?? run.abandonedAt;
  const syncDelayMs =
    endedAt && run.serverTime ? Date.parse(run.serverTime) - Date.parse(endedAt) : 0;
  const pendingMedia = answers
    .flatMap(answer => answer.media)
    .filter(({ uploadState }) => uploadState === 'pending');

  return (
    <ListGroup>
      <ListRow
        icon={Home}
        title={site.name}
        subtitle={joinDetails(
          run.schedule === 'daily' ? 'Daily' : 'Ad hoc',
          formatDate(run.forDate),
          `version ${run.templateVersion}`,
        )}
      />
      <ListRow
        icon={Play}
        title={`Started by ${getName(run.userId)}`}
        subtitle={capitalize(formatDayAndTime(run.startedAt))}
      />
      {run.completedAt && (
        <ListRow
          icon={Check}
          tone="success"
          title={`Completed by ${getName(run.endedBy)}`}
          subtitle={joinDetails(
            capitalize(formatDayAndTime(run.completedAt)),
            `took ${formatDuration(Date.parse(run.completedAt) - Date.parse(run.startedAt))}`,
          )}
        />
      )}
      {run.abandonedAt && (
        <ListRow
          icon={Slash}
          tone="warning"
          title={`Abandoned by ${getName(run.endedBy)}`}
          subtitle={capitalize(formatDayAndTime(run.abandonedAt))}
        />
      )}
      <LocationRow run={run} />
      {run.serverTime && syncDelayMs > LATE_SYNC_MS && (
        <ListRow
          icon={UploadCloud}
          tone="neutral"
          title="Synced later"
          subtitle={`Reached the server ${formatDayAndTime(run.serverTime)}`}
        />
      )}
      {pendingMedia.length > 0 && (
        <ListRow
          icon={UploadCloud}
          tone="warning"
          title={`${formatCount(pendingMedia.length, 'image')} not uploaded yet`}
          subtitle="They upload when the phone that took them is online"
        />
      )}
    </ListGroup>
  );
}
