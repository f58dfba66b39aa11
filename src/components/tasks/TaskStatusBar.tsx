import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { Play } from 'react-native-feather/icons/Play';
import type { TaskRecord } from '../../database/queries/taskRecord';
import { useOptionalLocationFix } from '../../hooks/clock/useOptionalLocationFix';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Row } from '../ui/Layout';
import { BlockTaskSheet } from './BlockTaskSheet';

interface TaskStatusBarProps {
  record: TaskRecord;
  isDoneDisabled: boolean;
}

/** The moves of an unfinished task, for its assignee or a manager. */
export function TaskStatusBar({ record, isDoneDisabled }: TaskStatusBarProps): ReactElement {
  const { task, photos } = record;
  const getLocationFix = useOptionalLocationFix();
  const [isBlocking, setIsBlocking] = useState(false);
  // A refusal is shown only while the task is as it was when the move was refused.
  const stateKey = `${task.status}:${photos.length}`;
  const [refusal, setRefusal] = useState<{ stateKey: string; message: string }>();
  const { changeStatus } = useTaskActions(task, error =>
    setRefusal({ stateKey, message: describeError(error) }),
  );

  function startWork(): void {
    void changeStatus.run({ status: 'in_progress' });
  }

  return (
    <>
      {refusal?.stateKey === stateKey && <ErrorBanner message={refusal.message} />}
      {task.status === 'blocked' ? (
        <Button label="Resume" icon={Play} onPress={startWork} />
      ) : (
        <Row wrap align="stretch">
          <Button
            label={task.status === 'open' ? 'Start' : 'Blocked'}
            variant="secondary"
            style={styles.secondary}
            onPress={task.status === 'open' ? startWork : () => setIsBlocking(true)}
          />
          <Button
            label="Mark done"
            icon={Check}
            disabled={isDoneDisabled}
            style={styles.primary}
            onPress={() => changeStatus.run({ status: 'done', locationFix: getLocationFix() })}
          />
        </Row>
      )}
      {task.status === 'in_progress' && (
        <BlockTaskSheet
          taskId={task.id}
          visible={isBlocking}
          onClose={() => setIsBlocking(false)}
          onConfirm={comment => {
            setIsBlocking(false);
            void changeStatus.run({ status: 'blocked', comment });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 2 },
});
