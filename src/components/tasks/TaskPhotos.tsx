import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TaskRecord } from '../../database/queries/taskRecord';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { addTaskPhoto, removeTaskPhoto } from '../../services/tasks';
import { spacing } from '../../styles/metrics';
import { PhotoStrip } from '../media/PhotoStrip';
import { Typography } from '../ui/Typography';

interface TaskPhotosProps {
  record: TaskRecord;
  isEditable: boolean;
}

export function TaskPhotos({ record, isEditable }: TaskPhotosProps): ReactElement | null {
  const { task, photos } = record;
  const context = useWriteContext(task.orgId);
  if (!isEditable) {
    return photos.length > 0 ? <PhotoStrip photos={photos} /> : null;
  }
  return (
    <PhotoStrip
      photos={photos}
      onAdd={photo => addTaskPhoto(context, task.id, photo)}
      onRemove={photo => removeTaskPhoto(context, photo)}
      canRemove={photo => photo.authorId === context.userId}
    >
      {photos.length === 0 && (
        <Typography variant="detail" color="textMuted" style={styles.hint}>
          {task.source === 'corrective'
            ? 'Add a photo of the fix to mark this task done.'
            : 'Add a photo to show the problem or the result.'}
        </Typography>
      )}
    </PhotoStrip>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, marginLeft: spacing.xs },
});
