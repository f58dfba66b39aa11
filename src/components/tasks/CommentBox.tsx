import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Send } from 'react-native-feather/icons/Send';
import { v4 as uuidV4 } from 'uuid';
import type { Task } from '../../database/schema/tasks';
import { commentFormSchema } from '../../domain/taskForm';
import { useAction } from '../../hooks/app/useAction';
import { useInputSaver } from '../../hooks/app/useInputSaver';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { addComment, getCommentDraft, saveCommentDraft } from '../../services/comments';
import { sizes, spacing } from '../../styles/metrics';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface CommentBoxProps {
  task: Task;
}

const LABEL = 'Write a comment';

/** Stores every keystroke, so that the draft survives leaving the screen and a restart. */
export function CommentBox({ task }: CommentBoxProps): ReactElement {
  const context = useWriteContext(task.orgId);
  const saveInput = useInputSaver();
  const storedDraft = useLiveQuery(getCommentDraft, task.id);
  // The database lags behind the keyboard, so it cannot drive an input that is being edited.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [commentId, setCommentId] = useState(() => uuidV4());
  const [error, setError] = useState<string>();
  const text = typedText ?? storedDraft ?? '';

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    setError(undefined);
    void saveInput(() => saveCommentDraft(context, task.id, newText));
  }

  const send = useAction(async () => {
    const result = commentFormSchema.safeParse({ body: text });
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return;
    }
    await addComment(context, task.id, { id: commentId, body: result.data.body });
    // What was typed while the comment was being stored stays.
    setTypedText(latestText => {
      const currentText = latestText ?? text;
      return currentText.startsWith(text) ? currentText.slice(text.length) : currentText;
    });
    setCommentId(uuidV4());
  });

  return (
    <TextField
      label={LABEL}
      hideLabel
      placeholder={LABEL}
      multiline
      value={text}
      onChangeText={handleChangeText}
      error={error}
      style={styles.input}
      trailing={
        <View style={styles.sendButton}>
          <IconButton icon={Send} label="Send comment" color="primary" onPress={send.run} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.field - 2, maxHeight: 140 },
  sendButton: { alignSelf: 'flex-end', marginHorizontal: -spacing.md },
});
