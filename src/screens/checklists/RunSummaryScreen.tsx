import type { ReactElement } from 'react';
import { FileText } from 'react-native-feather/icons/FileText';
import { ShareRunButton } from '../../components/exports/ShareRunButton';
import { MissingRun } from '../../components/runs/MissingRun';
import { RunResultCard } from '../../components/runs/RunResultCard';
import { RunSyncBanner } from '../../components/runs/RunSyncBanner';
import { TaskCard } from '../../components/tasks/TaskCard';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import type { RunAnswer } from '../../database/projections/runAnswers';
import { findRunDetail } from '../../database/queries/runs';
import { listCorrectiveTasks } from '../../database/queries/tasks';
import type { Task } from '../../database/schema/tasks';
import { formatAnswer } from '../../domain/answerFormat';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import type { ScreenProps } from '../../types/navigation';

function describeFailedReading(task: Task, answers: RunAnswer[]): string | undefined {
  const answer = answers.find(
    ({ itemId, result }) => itemId === task.sourceItemId && result === 'fail',
  );
  return answer?.item.kind === 'number'
    ? `reading ${formatAnswer(answer.item, answer)}`
    : undefined;
}

export function RunSummaryScreen({ navigation, route }: ScreenProps<'RunSummary'>): ReactElement {
  const { runId } = route.params;
  const detail = useLiveQuery(findRunDetail, runId);
  const tasks = useLiveQuery(listCorrectiveTasks, runId);

  if (detail === null) {
    return <MissingRun />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title="Summary"
          leading="close"
          trailing={detail && <ShareRunButton detail={detail} />}
        />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {detail && tasks && (
        <>
          <RunResultCard detail={detail} />
          {tasks.length > 0 && (
            <Section title="Corrective tasks">
              {tasks.map(task => (
                <TaskCard
                  key={task.id}
                  task={task}
                  detail={describeFailedReading(task, detail.answers)}
                />
              ))}
            </Section>
          )}
          <RunSyncBanner runId={runId} />
          <ListGroup>
            <ListRow
              icon={FileText}
              title="View the full record"
              subtitle="Answers, photos and notes"
              onPress={() => navigation.navigate('RunRecord', { runId })}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
