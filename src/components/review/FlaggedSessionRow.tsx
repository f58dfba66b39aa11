import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getSiteDate } from '../../domain/siteTime';
import { formatSessionTimes, type WorkSessionRecord } from '../../domain/timeReview';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import { capitalize, joinDetails } from '../../utils/text';
import { renderSessionBadges } from '../timesheets/sessionBadges';
import { Avatar } from '../ui/Avatar';
import { RecordRow } from '../ui/RecordRow';

interface FlaggedSessionRowProps {
  workSession: WorkSessionRecord;
}

export function FlaggedSessionRow({ workSession }: FlaggedSessionRowProps): ReactElement {
  const navigation = useNavigation();
  const { clockIn, clockOut, start } = workSession;
  const name = useMembers().getName(clockIn.userId);
  const { siteName, timeZone, timeFormat } = useRecordSite(clockIn.siteId, clockIn.deviceTime);
  const day = capitalize(timeFormat.formatDay(getSiteDate(new Date(start), timeZone)));
  return (
    <RecordRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={joinDetails(day, formatSessionTimes(workSession, timeZone, timeFormat), siteName)}
      badges={renderSessionBadges(workSession)}
      quote={joinDetails(
        ...[clockIn.reason, clockOut?.reason].map(reason => reason && `“${reason}”`),
      )}
      onPress={() => navigation.navigate('WorkSession', { workSession })}
    />
  );
}
