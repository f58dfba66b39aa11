import type { ReactElement } from 'react';
import { BarChart2 } from 'react-native-feather/icons/BarChart2';
import type { Schemas } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { CompletionChart, ScoreChart } from './TrendCharts';

interface TrendsReportProps {
  trends: Schemas['TrendsResponse'];
}

export function TrendsReport({ trends }: TrendsReportProps): ReactElement {
  const { completionPercent, scorePercent } = trends.total;
  if (completionPercent === null && scorePercent === null) {
    return (
      <EmptyState
        icon={BarChart2}
        title="Nothing to chart yet"
        message="No checklist fell due or was scored in this period. Try a longer one."
      />
    );
  }
  return (
    <>
      {completionPercent !== null && <CompletionChart trends={trends} />}
      {scorePercent !== null && <ScoreChart trends={trends} />}
    </>
  );
}
