import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { LogIn } from 'react-native-feather/icons/LogIn';
import { LogOut } from 'react-native-feather/icons/LogOut';
import { describeGeofence, formatDistance } from '../../domain/clockText';
import { formatSessionTimes, type WorkSessionRecord } from '../../domain/timeReview';
import { useMembers } from '../../hooks/sites/useMembers';
import { type RecordSite, useRecordSite } from '../../hooks/sites/useRecordSite';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

type TimeEntry = Schemas['TimeEntryDocument'];

interface SessionHistoryProps {
  workSession: WorkSessionRecord;
}

interface TimeEntryRowProps {
  entry: TimeEntry;
  site: RecordSite;
}

interface ReviewRowProps {
  review: Schemas['TimeReviewDocument'];
  site: RecordSite;
}

function describeLocation({ type, distanceM, accuracyM, insideFence, flags }: TimeEntry): string {
  if (distanceM === null) {
    const isStated =
      type === 'out' && flags.includes('missed_clock_out') && !flags.includes('no_fix');
    return isStated ? 'Time given afterwards' : 'No location';
  }
  return joinDetails(
    describeGeofence({ distanceM, insideFence }),
    accuracyM !== null && `±${formatDistance(accuracyM)}`,
  );
}

function appendReason(details: string, reason: string | null): string {
  return reason ? `${details}\n“${reason}”` : details;
}

function TimeEntryRow({ entry, site }: TimeEntryRowProps): ReactElement {
  const { formatDayAndTime } = site.timeFormat;
  const details = joinDetails(
    describeLocation(entry),
    entry.flags.includes('clock_skew') && `received ${formatDayAndTime(entry.serverTime)}`,
  );
  return (
    <ListRow
      icon={entry.type === 'in' ? LogIn : LogOut}
      tone={entry.flagged ? 'warning' : 'success'}
      title={`Clocked ${entry.type} ${formatDayAndTime(entry.deviceTime)}`}
      subtitle={appendReason(details, entry.reason)}
    />
  );
}

function ReviewRow({ review, site }: ReviewRowProps): ReactElement {
  const { timeZone, timeFormat } = site;
  const reviewerName = useMembers().getName(review.reviewerId);
  const { correctedStart: start, correctedEnd: end } = review;
  const details = `By ${reviewerName}, ${timeFormat.formatDayAndTime(review.createdAt)}`;
  return (
    <ListRow
      icon={start ? Edit3 : Check}
      tone={start ? 'primary' : 'success'}
      title={
        start
          ? `Corrected to ${formatSessionTimes({ start, end }, timeZone, timeFormat)}`
          : 'Approved'
      }
      subtitle={appendReason(details, review.reason)}
    />
  );
}

/** What the phone recorded, which no review changes, and then each review. */
export function SessionHistory({
  workSession: { clockIn, clockOut, reviews },
}: SessionHistoryProps): ReactElement {
  const site = useRecordSite(clockIn.siteId, clockIn.deviceTime);
  return (
    <>
      <Section title="Recorded">
        <ListGroup>
          <TimeEntryRow entry={clockIn} site={site} />
          {clockOut && <TimeEntryRow entry={clockOut} site={site} />}
        </ListGroup>
      </Section>
      {reviews.length > 0 && (
        <Section title="Reviews">
          <ListGroup>
            {reviews.map(review => (
              <ReviewRow key={review.id} review={review} site={site} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
