import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { Thermometer } from 'react-native-feather/icons/Thermometer';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { FailuresReport } from '../../components/reports/FailuresReport';
import { ReadingsReport } from '../../components/reports/ReadingsReport';
import { ReportFilterBar } from '../../components/reports/ReportFilterBar';
import { TrendsReport } from '../../components/reports/TrendsReport';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SelectField } from '../../components/ui/SelectField';
import { isManager } from '../../domain/permissions';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { useNumberItem } from '../../hooks/reports/useNumberItem';
import { useReportFilter } from '../../hooks/reports/useReportFilter';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { reportsApi } from '../../store/api/reportsApi';
import type { ScreenProps } from '../../types/navigation';

type Segment = 'trends' | 'failures' | 'readings';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'trends', label: 'Trends' },
  { value: 'failures', label: 'Failures' },
  { value: 'readings', label: 'Readings' },
];

export function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>): ReactElement {
  const { member } = useWorkspace();
  const [segment, setSegment] = useState<Segment>('trends');
  const filter = useReportFilter(route.params?.siteId);
  const { request } = filter;
  const { options: itemOptions, selected: item, select: selectItem } = useNumberItem(filter);
  const queries = {
    trends: reportsApi.useGetTrendsReportQuery(segment === 'trends' ? request : skipToken),
    failures: reportsApi.useGetFailuresReportQuery(segment === 'failures' ? request : skipToken),
    readings: reportsApi.useGetReadingsReportQuery(
      segment === 'readings' && item
        ? { ...request, templateId: item.templateId, itemId: item.itemId }
        : skipToken,
    ),
  };
  const query = queries[segment];
  const refreshControl = useRefreshControl(() => !query.isUninitialized && query.refetch());
  // A new filter starts with no day selected, because the same index is then another date.
  const filterKey = JSON.stringify([request, item?.value]);

  if (!isManager(member)) {
    return <UnavailableScreen title="Reports" />;
  }
  return (
    <Screen
      refreshControl={refreshControl}
      header={
        <ScreenHeader title="Reports">
          <SegmentedControl
            label="Report"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </ScreenHeader>
      }
    >
      <ReportFilterBar filter={filter} />
      {segment === 'trends' && (
        <OnlineContent key={filterKey} query={queries.trends}>
          {trends => <TrendsReport trends={trends} />}
        </OnlineContent>
      )}
      {segment === 'failures' && (
        <OnlineContent query={queries.failures}>
          {failures => <FailuresReport failures={failures} />}
        </OnlineContent>
      )}
      {segment === 'readings' && item && (
        <>
          <SelectField
            label={`Item in ${item.description}`}
            options={itemOptions}
            value={item.value}
            onChange={selectItem}
          />
          <OnlineContent key={filterKey} query={queries.readings}>
            {readings => <ReadingsReport readings={readings} period={request} />}
          </OnlineContent>
        </>
      )}
      {segment === 'readings' && !item && filter.templates && (
        <EmptyState
          icon={Thermometer}
          title="No number items"
          message="Add a number item to a checklist, such as a fridge temperature, to chart its readings."
        >
          <Button
            label="Open templates"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Templates')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
