import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import { Share } from 'react-native-feather/icons/Share';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { HoursMetrics } from '../../components/timesheets/HoursMetrics';
import { OnlineList } from '../../components/timesheets/OnlineList';
import { PayPeriodPicker } from '../../components/timesheets/PayPeriodPicker';
import { PersonTotalRow } from '../../components/timesheets/PersonTotalRow';
import { SiteFilterField } from '../../components/timesheets/SiteFilterField';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { useShareDownload } from '../../hooks/exports/useShareDownload';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { usePayPeriod } from '../../hooks/timesheets/usePayPeriod';
import { useReviewFilter } from '../../hooks/timesheets/useReviewFilter';
import { useReviewRefetch } from '../../hooks/timesheets/useReviewRefetch';
import { timesheetApi } from '../../store/api/timesheetApi';
import type { ScreenProps } from '../../types/navigation';

export function TimesheetsScreen({ navigation }: ScreenProps<'Timesheets'>): ReactElement {
  const { org, member, site, sites } = useWorkspace();
  const [siteId, setSiteId] = useState<string | null>(site.id);
  const selection = usePayPeriod();
  const { period } = selection;
  const request = { orgId: org.id, siteId, ...period };
  const query = timesheetApi.useGetTimesheetQuery(selection.error ? skipToken : request);
  useReviewRefetch(query);
  const { share, isSharing } = useShareDownload();
  const people = query.currentData?.people ?? [];
  const reviewFilter = useReviewFilter(people, total => total.needsReviewCount > 0);

  function exportCsv(): Promise<void> {
    const scopeName = sites.find(({ id }) => id === siteId)?.name ?? org.name;
    return share({
      url: '/timesheets/csv',
      params: request,
      fileName: `Timesheet ${period.fromDate} to ${period.toDate} ${scopeName}.csv`,
      mimeType: 'text/csv',
    });
  }

  if (!isManager(member)) {
    return <UnavailableScreen title="Timesheets" />;
  }
  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Timesheets" />}
      footer={
        <Button
          label="Export for payroll"
          icon={Share}
          disabled={people.length === 0}
          loading={isSharing}
          onPress={exportCsv}
        />
      }
    >
      <OnlineList
        query={selection.error ? null : query}
        filters={
          <>
            <SiteFilterField siteId={siteId} onChange={setSiteId} />
            <PayPeriodPicker selection={selection} />
          </>
        }
        renderSummary={() =>
          people.length > 0 ? (
            <HoursMetrics totals={people} reviewFilter={reviewFilter} />
          ) : (
            <EmptyState
              icon={Clock}
              title="No hours in this period"
              message="Nobody clocked in on these days. Choose another period."
            />
          )
        }
        items={reviewFilter.items}
        getKey={({ userId }) => userId}
        renderRow={total => (
          <PersonTotalRow
            total={total}
            onPress={() =>
              navigation.navigate('PersonHours', { userId: total.userId, siteId, period })
            }
          />
        )}
      />
    </Screen>
  );
}
