import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import { useDraftText } from '../../hooks/runs/useDraftText';
import { useRunWriter } from '../../hooks/runs/useRunWriter';
import { addAnswerMedia, removeAnswerMedia } from '../../services/responses';
import { PhotoStrip } from '../media/PhotoStrip';
import { filterPhotos } from '../media/filterPhotos';
import { Field } from '../ui/Field';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import type { AnswerProps } from './answerProps';

interface AnswerEvidenceProps extends AnswerProps {
  colleaguePhotoCount: number;
  isNoteRequired: boolean;
  noteError?: string;
  /** Called when the note gets focus, so that the parent keeps it on screen while it is empty. */
  onNoteFocus: () => void;
}

/** The photos and the note of the user's answer. */
export function AnswerEvidence({
  target,
  answer,
  draft,
  error,
  colleaguePhotoCount,
  isNoteRequired,
  noteError,
  onNoteFocus,
}: AnswerEvidenceProps): ReactElement {
  const write = useRunWriter();
  const note = useDraftText(target, 'noteText', draft?.noteText ?? answer?.note ?? '');
  const [isEditingNote, setIsEditingNote] = useState(false);
  const showsNote = isEditingNote || isNoteRequired || note.value !== '';

  return (
    <>
      <Field label="Photos" hideLabel error={error}>
        <PhotoStrip
          photos={filterPhotos(answer?.media)}
          otherPhotoCount={colleaguePhotoCount}
          onAdd={photo => write(context => addAnswerMedia(context, target, photo))}
          onRemove={photo => write(context => removeAnswerMedia(context, target, photo))}
        >
          {!showsNote && (
            <TextButton
              label="Add note"
              icon={Edit3}
              onPress={() => setIsEditingNote(true)}
              style={styles.noteButton}
            />
          )}
        </PhotoStrip>
      </Field>
      {showsNote && (
        <TextField
          {...note}
          label="Note"
          placeholder={isNoteRequired ? 'Why does this not apply?' : 'What did you see or do?'}
          error={noteError}
          autoFocus={isEditingNote}
          multiline
          maxLength={MAX_PARAGRAPH_LENGTH}
          onFocus={() => {
            setIsEditingNote(true);
            onNoteFocus();
          }}
          style={styles.note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noteButton: { marginLeft: 'auto' },
  note: { minHeight: 72 },
});
