import { type ReactElement, useState } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { FailedCheckRow } from '../../components/review/FailedCheckRow';
import { FlaggedSessionRow } from '../../components/review/FlaggedSessionRow';
import { OpenIncidentRow } from '../../components/review/OpenIncidentRow';
import { OnlineList } from '../../components/timesheets/OnlineList';
import { SiteFilterField } from '../../components/timesheets/SiteFilterField';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Typography } from '../../components/ui/Typography';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { QUEUE_SEGMENTS, useQueueSegment } from '../../hooks/timesheets/useQueueSegment';
import {
  type QueueItem,
  type QueueSegment,
  useReviewQueue,
} from '../../hooks/timesheets/useReviewQueue';
import type { ScreenProps } from '../../types/navigation';

const WORDING: Record<QueueSegment, { label: string; emptyTitle: string; description: string }> = {
  time: {
    label: 'Time',
    emptyTitle: 'No flagged time',
    description: 'Flagged clock-ins and clock-outs wait here until they are approved or corrected.',
  },
  checks: {
    label: 'Checks',
    emptyTitle: 'No failed checks',
    description: 'A failed check stays here for 7 days, and for as long as its fix is open.',
  },
  incidents: {
    label: 'Incidents',
    emptyTitle: 'No open incidents',
    description: 'An incident stays here until it is resolved.',
  },
};

function renderRow(item: QueueItem): ReactElement {
  switch (item.segment) {
    case 'time':
      return <FlaggedSessionRow workSession={item.workSession} />;
    case 'checks':
      return <FailedCheckRow check={item.check} />;
    case 'incidents':
      return <OpenIncidentRow incident={item.incident} />;
  }
}

export function ReviewQueueScreen({ route }: ScreenProps<'ReviewQueue'>): ReactElement {
  const { member } = useWorkspace();
  const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
  const queue = useReviewQueue(siteId);
  const { query, segments } = queue;
  const [segment, setSegment] = useQueueSegment(queue);
  const { items, count } = segments[segment];
  const { emptyTitle, description } = WORDING[segment];
  const options = QUEUE_SEGMENTS.map(value => ({
    value,
    label: [WORDING[value].label, segments[value].count].filter(Boolean).join('\u00a0'),
  }));

  function renderSummary(): ReactElement {
    if (count === 0) {
      return (
        <EmptyState icon={CheckCircle} tone="success" title={emptyTitle} message={description} />
      );
    }
    return (
      <Typography variant="detail" color="textMuted">
        {count > items.length
          ? `Showing ${items.length} of ${count}. More appear as you clear these.`
          : description}
      </Typography>
    );
  }

  if (!isManager(member)) {
    return <UnavailableScreen title="Review queue" />;
  }
  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title="Review queue">
          <SegmentedControl
            label="What to review"
            options={options}
            value={segment}
            onChange={setSegment}
          />
        </ScreenHeader>
      }
    >
      <OnlineList
        key={segment}
        query={query}
        filters={<SiteFilterField siteId={siteId} onChange={setSiteId} />}
        renderSummary={renderSummary}
        items={items}
        getKey={item => item.key}
        renderRow={renderRow}
      />
    </Screen>
  );
}
