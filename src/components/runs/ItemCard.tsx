import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import {
  type AnswerDraft,
  hasInvalidNumber,
  type RunFormRow,
} from '../../database/projections/runForm';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { TemplateItem } from '../../types/api';
import { filterPhotos } from '../media/filterPhotos';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { AnswerControl } from './AnswerControl';
import { AnswerEvidence } from './AnswerEvidence';
import { ColleagueAnswer } from './ColleagueAnswer';
import { FailBanner } from './FailBanner';
import { ItemMenu } from './ItemMenu';
import { INVALID_NUMBER_MESSAGE } from './NumberAnswer';

interface ItemCardProps {
  row: RunFormRow;
  draft: AnswerDraft | undefined;
  showsProblems: boolean;
}

const UNANSWERED_MESSAGES: Record<TemplateItem['kind'], string> = {
  passfail: 'Choose an answer',
  number: 'Enter a reading',
  text: 'Type an answer',
  photo: 'Take a photo',
  signature: 'Add a signature',
  scan: 'Scan the code',
};

const NOTE_REQUIRED_MESSAGE = 'Say why this critical item does not apply';

function describeAnswerProblem(
  row: RunFormRow,
  draft: AnswerDraft | undefined,
): string | undefined {
  if (hasInvalidNumber(draft)) {
    return INVALID_NUMBER_MESSAGE;
  }
  const isUnanswered = row.problem === 'unanswered' && !draft?.valueText?.trim();
  return isUnanswered ? UNANSWERED_MESSAGES[row.target.item.kind] : undefined;
}

export const ItemCard = memo(function ItemCard({
  row,
  draft,
  showsProblems,
}: ItemCardProps): ReactElement {
  const styles = useStyles();
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const { target, ownAnswer: answer, colleagueAnswers } = row;
  const { item } = target;
  const failedAnswer = [answer, ...colleagueAnswers].find(other => other?.result === 'fail');
  const isNoteRequired = row.problem === 'note_required';
  const error = showsProblems ? describeAnswerProblem(row, draft) : undefined;
  const showsNoteError = showsProblems && isNoteRequired && !draft?.noteText?.trim();
  const hasEvidence =
    Boolean(draft?.noteText ?? answer?.note) || filterPhotos(answer?.media).length > 0;
  const isEvidenceExpected = item.kind === 'photo' || answer?.result === 'fail' || isNoteRequired;
  const colleaguePhotos = filterPhotos(colleagueAnswers.flatMap(other => other.media));
  const answerProps = { target, answer, draft };

  return (
    <Card
      role="group"
      aria-label={item.label}
      style={Boolean(failedAnswer || error || showsNoteError) && styles.errorBorder}
    >
      <Column gap="xs">
        <Row align="flex-start">
          <Row grow wrap gap="xs" justify="space-between">
            <Typography variant="rowTitle" style={styles.label}>
              {item.label}
            </Typography>
            {item.critical && <Badge label="Critical" tone="danger" icon={AlertTriangle} />}
            {!item.required && <Badge label="Optional" />}
          </Row>
          <View style={styles.menu}>
            <ItemMenu
              target={target}
              answer={answer}
              onAddEvidence={() => setIsEvidenceOpen(true)}
            />
          </View>
        </Row>
        {item.guidance ? (
          <Typography variant="detail" color="textMuted">
            {item.guidance}
          </Typography>
        ) : null}
      </Column>
      {colleagueAnswers.map(other => (
        <ColleagueAnswer key={other.id} answer={other} />
      ))}
      <AnswerControl {...answerProps} error={error} />
      {failedAnswer && <FailBanner failedAnswer={failedAnswer} isOwn={failedAnswer === answer} />}
      {(isEvidenceOpen || hasEvidence || isEvidenceExpected) && (
        <AnswerEvidence
          {...answerProps}
          error={item.kind === 'photo' ? error : undefined}
          colleaguePhotoCount={colleaguePhotos.length}
          isNoteRequired={isNoteRequired}
          noteError={showsNoteError ? NOTE_REQUIRED_MESSAGE : undefined}
          onNoteFocus={() => setIsEvidenceOpen(true)}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    errorBorder: { borderColor: colors.danger },
    label: { flexShrink: 1 },
    // The touch target extends into the card's padding without making the heading taller.
    menu: { marginVertical: -spacing.md, marginRight: -spacing.md, marginLeft: -spacing.sm },
  }),
);
