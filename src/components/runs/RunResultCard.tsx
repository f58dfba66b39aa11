import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { PauseCircle } from 'react-native-feather/icons/PauseCircle';
import { X } from 'react-native-feather/icons/X';
import type { RunDetail } from '../../database/projections/runAnswers';
import { calculateScore } from '../../domain/runResults';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { spacing } from '../../styles/metrics';
import { capitalize, joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { ScoreRing } from './ScoreRing';

interface RunResultCardProps {
  detail: RunDetail;
}

const STATUS_WORDS = { completed: 'done', abandoned: 'abandoned', in_progress: 'in progress' };

export function RunResultCard({ detail }: RunResultCardProps): ReactElement {
  const { run, version, answers } = detail;
  const { formatDayAndTime } = useTimeFormat();
  const { getName } = useMembers();
  const { percent, passCount, failCount, notApplicableCount } = calculateScore(answers);

  return (
    <Card style={styles.card}>
      {run.status === 'completed' ? (
        <ScoreRing percent={percent} />
      ) : (
        <IconTile icon={PauseCircle} tone="warning" />
      )}
      <Column gap="xs">
        <Typography role="heading" variant="title" align="center">
          {version.name} {STATUS_WORDS[run.status]}
        </Typography>
        <Typography color="textMuted" align="center">
          {joinDetails(
            capitalize(formatDayAndTime(run.completedAt ?? run.abandonedAt ?? run.startedAt)),
            getName(run.endedBy ?? run.userId),
            run.insideFence !== null && (run.insideFence ? 'inside zone' : 'outside zone'),
          )}
        </Typography>
        {run.abandonReason ? <Typography align="center">“{run.abandonReason}”</Typography> : null}
      </Column>
      <Row wrap justify="center">
        {passCount > 0 && <Badge label={`${passCount} passed`} tone="success" icon={Check} />}
        {failCount > 0 && <Badge label={`${failCount} failed`} tone="danger" icon={X} />}
        {notApplicableCount > 0 && <Badge label={`${notApplicableCount} N/A`} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
});
