import type { ReactElement } from 'react';
import { getSiteDate } from '../../domain/siteTime';
import {
  formatMinutes,
  formatSessionTimes,
  getElapsedMinutes,
  type WorkSessionRecord,
} from '../../domain/timeReview';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import { joinDetails } from '../../utils/text';
import { renderSessionBadges } from '../timesheets/sessionBadges';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface SessionSummaryCardProps {
  workSession: WorkSessionRecord;
}

export function SessionSummaryCard({ workSession }: SessionSummaryCardProps): ReactElement {
  const { clockIn, start, end } = workSession;
  const name = useMembers().getName(clockIn.userId);
  const { siteName, timeZone, timeFormat } = useRecordSite(clockIn.siteId, clockIn.deviceTime);
  const badges = renderSessionBadges(workSession);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Column gap="none" grow>
          <Typography variant="rowTitle">{name}</Typography>
          <Typography variant="detail" color="textMuted">
            {joinDetails(timeFormat.formatDate(getSiteDate(new Date(start), timeZone)), siteName)}
          </Typography>
        </Column>
      </Row>
      <Column gap="none">
        <Typography variant="title">
          {end ? formatMinutes(getElapsedMinutes(start, end)) : 'No clock-out'}
        </Typography>
        <Typography color="textMuted">
          {formatSessionTimes(workSession, timeZone, timeFormat)}
        </Typography>
      </Column>
      {badges.length > 0 && (
        <Row gap="xs" wrap>
          {badges}
        </Row>
      )}
    </Card>
  );
}
