import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Clock } from 'react-native-feather/icons/Clock';
import { Tool } from 'react-native-feather/icons/Tool';
import { calculatePercent } from '../../domain/runResults';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';
import { ProgressRow } from '../overview/ProgressRow';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { MetricCard } from '../ui/MetricCard';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { formatFixTime, formatPercent } from './chartText';

interface FailuresReportProps {
  failures: Schemas['FailuresResponse'];
}

function FixTimeSection({ fixTimes }: { fixTimes: Schemas['FixTimes'] }): ReactElement {
  const { fixedCount, fixedOnTimeCount, openCount, medianSeconds, longestSeconds } = fixTimes;
  const lateCount = fixedCount - fixedOnTimeCount;
  return (
    <Section title="Time to fix">
      <Row gap="md" align="stretch">
        <MetricCard label="Median time" icon={Clock} value={formatFixTime(medianSeconds)} />
        <MetricCard
          label="Fixed on time"
          icon={Tool}
          tone={lateCount > 0 ? 'warning' : 'success'}
          value={formatPercent(calculatePercent(fixedOnTimeCount, lateCount))}
        />
      </Row>
      <Typography variant="detail" color="textMuted">
        {joinDetails(
          `${formatCount(fixedCount, 'corrective task')} done`,
          longestSeconds !== null && `longest ${formatFixTime(longestSeconds)}`,
          `${openCount} still open`,
        )}
      </Typography>
    </Section>
  );
}

export function FailuresReport({ failures }: FailuresReportProps): ReactElement {
  const navigation = useNavigation();
  const { items, fixTimes } = failures;
  const hasTasks = fixTimes.fixedCount + fixTimes.openCount > 0;
  return (
    <>
      {hasTasks && <FixTimeSection fixTimes={fixTimes} />}
      {items.length === 0 ? (
        <EmptyState
          icon={CheckCircle}
          tone="success"
          title="No failed checks"
          message="Nothing failed at these sites in this period."
        />
      ) : (
        <Section title="Items that fail most">
          <ListGroup>
            {items.map(item => (
              <ProgressRow
                key={`${item.templateId}:${item.itemId}`}
                title={item.label}
                subtitle={joinDetails(item.templateName, item.critical && 'Critical')}
                progress={{
                  text: `${item.failCount} of ${item.checkCount}`,
                  fraction: item.failCount / item.checkCount,
                  tone: item.critical ? 'danger' : 'warning',
                }}
                onPress={() => navigation.navigate('RunRecord', { runId: item.lastFailedRunId })}
              />
            ))}
          </ListGroup>
          <Typography variant="detail" color="textMuted">
            Tap an item to open a checklist from the last day it failed.
          </Typography>
        </Section>
      )}
    </>
  );
}
