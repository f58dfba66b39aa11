import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { X } from 'react-native-feather/icons/X';
import type { RecordAnswer, RecordItem } from '../../database/projections/recordItems';
import { RESULT_LABELS } from '../../domain/answerFormat';
import { canFail } from '../../domain/grading';
import { spacing } from '../../styles/metrics';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { RecordAnswerView } from './RecordAnswerView';

function ResultBadge({ item, result }: RecordItem): ReactElement | null {
  if (result === null || result === 'na') {
    return <Badge label={result === null ? 'Not answered' : RESULT_LABELS.na} />;
  }
  if (result === 'fail') {
    const label = item.critical ? 'Critical fail' : RESULT_LABELS.fail;
    return <Badge label={label} tone="danger" icon={X} />;
  }
  return canFail(item) ? <Badge label={RESULT_LABELS.pass} tone="success" icon={Check} /> : null;
}

/** A value needs words unless the result badge or the answer's own image already shows it. */
function needsValueText({ item, result, media }: RecordAnswer, answerCount: number): boolean {
  if (result === null || result === 'na' || item.kind === 'passfail') {
    return answerCount > 1;
  }
  const isImage = item.kind === 'photo' || item.kind === 'signature';
  return !isImage || media.length === 0;
}

export function RecordItemView(recordItem: RecordItem): ReactElement {
  const { item, answers } = recordItem;
  return (
    <Column gap="sm" style={styles.item}>
      <Row align="flex-start">
        <Typography variant="rowTitle" style={styles.label}>
          {item.label}
        </Typography>
        <ResultBadge {...recordItem} />
      </Row>
      {answers.length > 0 && (
        <Column gap="lg">
          {answers.map(answer => (
            <RecordAnswerView
              key={answer.id}
              answer={answer}
              shownItem={item}
              showsValue={needsValueText(answer, answers.length)}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { flex: 1 },
});
