import type { ReactElement } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import { Flag } from 'react-native-feather/icons/Flag';
import { formatHoursAndMinutes } from '../../domain/clockText';
import type { ReviewFilter } from '../../hooks/timesheets/useReviewFilter';
import type { Schemas } from '../../types/api';
import { MINUTE_MS } from '../../utils/durations';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Layout';
import { MetricCard } from '../ui/MetricCard';
import { TextButton } from '../ui/TextButton';

type PersonTotal = Schemas['PersonTotal'];

interface HoursMetricsProps {
  totals: PersonTotal[];
  reviewFilter: ReviewFilter<unknown>;
}

export function HoursMetrics({ totals, reviewFilter }: HoursMetricsProps): ReactElement {
  function sumTotals(field: 'workedMinutes' | 'needsReviewCount' | 'openCount'): number {
    return totals.reduce((sum, total) => sum + total[field], 0);
  }
  const needsReviewCount = sumTotals('needsReviewCount');
  const openCount = sumTotals('openCount');
  return (
    <>
      <Row gap="md" align="stretch">
        <MetricCard
          icon={Clock}
          label="Hours worked"
          value={formatHoursAndMinutes(sumTotals('workedMinutes') * MINUTE_MS)}
        />
        <MetricCard
          icon={Flag}
          tone={needsReviewCount > 0 ? 'warning' : 'neutral'}
          label="To review"
          value={String(needsReviewCount)}
          onPress={reviewFilter.toggle}
        />
      </Row>
      {reviewFilter.isActive && reviewFilter.toggle && (
        <Banner
          tone="warning"
          icon={Flag}
          message="Showing only what needs a review."
          action={<TextButton label="Show all" color="warning" onPress={reviewFilter.toggle} />}
        />
      )}
      {openCount > 0 && (
        <Banner
          tone="primary"
          icon={Clock}
          message={`Not counted yet: ${formatCount(openCount, 'shift')} with no clock-out.`}
        />
      )}
    </>
  );
}
