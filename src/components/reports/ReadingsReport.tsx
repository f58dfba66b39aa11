import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Thermometer } from 'react-native-feather/icons/Thermometer';
import { appendUnit, formatLimits } from '../../domain/answerFormat';
import { listPeriodDates, type Period } from '../../domain/period';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Schemas } from '../../types/api';
import { capitalize, joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ReadingsChart } from './ReadingsChart';

interface ReadingsReportProps {
  readings: Schemas['ReadingsResponse'];
  period: Period;
}

function FailedReadingRow({ reading }: { reading: Schemas['FailedReading'] }): ReactElement {
  const navigation = useNavigation();
  const site = useWorkspace().sites.find(({ id }) => id === reading.siteId);
  const { formatDayAndTime } = useTimeFormat(site);
  return (
    <ListRow
      title={capitalize(formatDayAndTime(reading.answeredAt))}
      subtitle={joinDetails(site?.name, `should be ${formatLimits(reading.limits)}`)}
      accessory={<Badge label={appendUnit(String(reading.value), reading.limits)} tone="danger" />}
      onPress={() => navigation.navigate('RunRecord', { runId: reading.runId })}
    />
  );
}

export function ReadingsReport({ readings, period }: ReadingsReportProps): ReactElement {
  const { days, failedReadings } = readings;
  if (days.length === 0) {
    return (
      <EmptyState
        icon={Thermometer}
        title="No readings"
        message="Nobody recorded this item in this period. Try a longer one."
      />
    );
  }
  return (
    <>
      <ReadingsChart dates={listPeriodDates(period)} days={days} />
      {failedReadings.length > 0 && (
        <Section title="Latest outside the limits">
          <ListGroup>
            {failedReadings.map(reading => (
              <FailedReadingRow key={reading.id} reading={reading} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
