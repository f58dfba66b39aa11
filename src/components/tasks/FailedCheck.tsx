import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Clipboard } from 'react-native-feather';
import type { Task } from '../../database/schema/tasks';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { createRecordItems } from '../../hooks/checklists/recordItems';
import { useRunRecord } from '../../hooks/checklists/useRunRecord';
import { spacing } from '../../styles/metrics';
import { RecordAnswerView } from '../checklists/RecordAnswerView';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface FailedCheckProps {
  runId: string;
  task: Task;
}

/** The source of a corrective task: a link to the run, and the answers that failed. */
export function FailedCheck({ runId, task }: FailedCheckProps): ReactElement {
  const navigation = useNavigation();
  const { formatDayAndTime } = useTimeFormat();
  const { record } = useRunRecord(runId);
  const recordItem = record && createRecordItems(record).find(({ item }) => item.id === task.sourceItemId);
  const failedAnswers = recordItem?.answers.filter(({ result }) => result === 'fail') ?? [];
  const failedAt = failedAnswers[0]?.answeredAt;
  return (
    <ListGroup>
      <ListRow
        icon={Clipboard}
        title={record?.version.name ?? 'Checklist record'}
        subtitle={failedAt ? `Failed ${formatDayAndTime(failedAt)}` : 'A critical check failed'}
        onPress={() => navigation.navigate('RunRecord', { runId })}
      />
      {failedAnswers.map(answer => (
        <View key={answer.id} style={styles.answer}>
          <RecordAnswerView 
            // The task's description starts as a copy of the note.
            answer={answer.note === task.description ? { ...answer, note: null } : answer} shownItem={answer.item} showsValue />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
