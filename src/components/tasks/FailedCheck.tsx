import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { createRecordItems, type RecordAnswer } from '../../database/projections/recordItems';
import type { Task } from '../../database/schema/tasks';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useRunRecord } from '../../hooks/checklists/useRunRecord';
import { spacing } from '../../styles/metrics';
import { RecordAnswerView } from '../checklists/RecordAnswerView';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface FailedCheckProps {
  runId: string;
  task: Task;
}

function hasReading({ item }: RecordAnswer): boolean {
  return item.kind !== 'passfail';
}

/** Keeps what the task does not already say. Its description starts as a copy of the note. */
function listEvidence(answers: RecordAnswer[], task: Task): RecordAnswer[] {
  return answers
    .map(answer => (answer.note === task.description ? { ...answer, note: null } : answer))
    .filter(answer => hasReading(answer) || answer.note !== null || answer.media.length > 0);
}

/** The source of a corrective task: a link to the run, and the answers that failed. */
export function FailedCheck({ runId, task }: FailedCheckProps): ReactElement {
  const navigation = useNavigation();
  const { formatDayAndTime } = useTimeFormat();
  const { record } = useRunRecord(runId);
  const recordItems = record ? createRecordItems(record) : [];
  const answers = recordItems.find(({ item }) => item.id === task.sourceItemId)?.answers ?? [];
  const failedAnswers = answers.filter(({ result }) => result === 'fail');
  const failedAt = failedAnswers[0]?.answeredAt;
  return (
    <ListGroup>
      <ListRow
        icon={Clipboard}
        title={record?.version.name ?? 'Checklist record'}
        subtitle={failedAt ? `Failed ${formatDayAndTime(failedAt)}` : 'A critical check failed'}
        onPress={() => navigation.navigate('RunRecord', { runId })}
      />
      {listEvidence(failedAnswers, task).map(answer => (
        <View key={answer.id} style={styles.answer}>
          <RecordAnswerView
            answer={answer}
            shownItem={answer.item}
            showsValue={hasReading(answer)}
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
