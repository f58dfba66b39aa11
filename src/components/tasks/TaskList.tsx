import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../database/schema/tasks';
import { SOURCE_LABELS } from '../../domain/tasks';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import type { TaskListState } from '../../hooks/tasks/useTaskList';
import { spacing } from '../../styles/metrics';
import { formatCount, joinDetails } from '../../utils/text';
import { FirstPullState } from '../sync/FirstPullState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { KeyboardPaddedScrollView } from '../ui/KeyboardPaddedScrollView';
import { NoTasksState } from './NoTasksState';
import { TaskCard } from './TaskCard';
import { TaskFilterBar } from './TaskFilterBar';

interface TaskListProps {
  list: TaskListState;
  onShowSite: () => void;
}

function describeTask({ source }: Task, commentCount = 0): string {
  return joinDetails(
    source !== 'manual' && SOURCE_LABELS[source].toLowerCase(),
    commentCount > 0 && formatCount(commentCount, 'comment'),
  );
}

export function TaskList({ list, onShowSite }: TaskListProps): ReactElement {
  const { site } = useWorkspace();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      // Each segment starts at its top.
      key={list.segment}
      data={list.tasks ?? []}
      extraData={list.commentCounts}
      keyExtractor={task => task.id}
      refreshControl={refreshControl}
      renderScrollComponent={KeyboardPaddedScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={list.loadNextPage}
      ListHeaderComponent={<TaskFilterBar list={list} />}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={
        list.tasks ? (
          <NoTasksState list={list} onShowSite={onShowSite} />
        ) : (
          <FirstPullState streamId={site.id} />
        )
      }
      renderItem={({ item: task }) => (
        <View style={styles.item}>
          <TaskCard task={task} detail={describeTask(task, list.commentCounts?.[task.id])} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingBottom: spacing.md },
});
