import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RunAnswer } from '../../database/projections/runAnswers';
import { formatAnswer } from '../../domain/answerFormat';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { joinDetails } from '../../utils/text';
import { PhotoStrip } from '../media/PhotoStrip';
import { filterPhotos } from '../media/filterPhotos';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { SignatureImageView } from './SignatureImageView';

interface ColleagueAnswerProps {
  answer: RunAnswer;
}

export function ColleagueAnswer({ answer }: ColleagueAnswerProps): ReactElement | null {
  const styles = useStyles();
  const name = useMembers().getName(answer.userId);
  const { formatTime } = useTimeFormat();
  const photos = filterPhotos(answer.media);
  const signature = answer.media.find(({ kind }) => kind === 'signature');
  if (answer.result === null && answer.note === null && photos.length === 0) {
    return null;
  }

  return (
    <Column gap="sm" style={styles.box}>
      <Row gap="md">
        <Avatar name={name} size={32} />
        <Column grow gap="none">
          <Typography variant="bodyStrong" color={answer.result === 'fail' ? 'danger' : 'text'}>
            {formatAnswer(answer.item, answer)}
          </Typography>
          <Typography variant="detail" color="textMuted">
            {joinDetails(name, formatTime(answer.answeredAt))}
          </Typography>
        </Column>
      </Row>
      {answer.note ? <Typography>{answer.note}</Typography> : null}
      {signature && <SignatureImageView signature={signature} />}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.background },
  }),
);
