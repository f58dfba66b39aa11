import type { ReactElement } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import { Flag } from 'react-native-feather/icons/Flag';
import { formatHoursAndMinutes } from '../../domain/clockText';
import type { Schemas } from '../../types/api';
import { MINUTE_MS } from '../../utils/durations';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Layout';
import { MetricCard } from '../ui/MetricCard';

type PersonTotal = Schemas['PersonTotal'];

interface HoursMetricsProps {
  totals: PersonTotal[];
  onReviewPress?: () => void;
}

export function HoursMetrics({ totals, onReviewPress }: HoursMetricsProps): ReactElement {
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
          tone={needsReviewCount > 0 ? 'warning' : 'success'}
          label="To review"
          value={String(needsReviewCount)}
          onPress={onReviewPress}
        />
      </Row>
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
