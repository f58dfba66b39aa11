import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement, ReactNode } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import type { Period } from '../../domain/period';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useLocallyReviewedIds } from '../../hooks/timesheets/useLocallyReviewedIds';
import { useReviewFilter } from '../../hooks/timesheets/useReviewFilter';
import { useReviewRefetch } from '../../hooks/timesheets/useReviewRefetch';
import { timesheetApi } from '../../store/api/timesheetApi';
import { EmptyState } from '../ui/EmptyState';
import { HoursMetrics } from './HoursMetrics';
import { HoursRow } from './HoursRow';
import { OnlineList } from './OnlineList';

interface PersonHoursListProps {
  userId: string;
  siteId: string | null;
  /** Null while the chosen period is invalid. */
  period: Period | null;
  filters: ReactNode;
}

export function PersonHoursList({
  userId,
  siteId,
  period,
  filters,
}: PersonHoursListProps): ReactElement {
  const { org } = useWorkspace();
  const query = timesheetApi.useGetPersonHoursQuery(
    period ? { orgId: org.id, userId, siteId, ...period } : skipToken,
  );
  useReviewRefetch(query);
  const workSessions = query.currentData?.workSessions ?? [];
  const reviewedIds = useLocallyReviewedIds(workSessions);
  const reviewFilter = useReviewFilter(workSessions, workSession => workSession.needsReview);

  return (
    <OnlineList
      query={period && query}
      filters={filters}
      renderSummary={({ total }) =>
        workSessions.length > 0 ? (
          <HoursMetrics totals={[total]} reviewFilter={reviewFilter} />
        ) : (
          <EmptyState
            icon={Clock}
            title="No hours in this period"
            message="A shift shows here once its clock-in has synced."
          />
        )
      }
      items={reviewFilter.items}
      getKey={({ clockIn }) => clockIn.id}
      renderRow={workSession => (
        <HoursRow
          workSession={workSession}
          daySessions={workSessions.filter(({ siteDate }) => siteDate === workSession.siteDate)}
          hasUnsentReview={reviewedIds.has(workSession.clockIn.id)}
        />
      )}
    />
  );
}
