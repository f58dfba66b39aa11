import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Edit3 } from 'react-native-feather/icons/Edit3';
import { RotateCcw } from 'react-native-feather/icons/RotateCcw';
import type { RecordAnswer } from '../../database/projections/recordItems';
import type { AuditEvent } from '../../database/schema/audit';
import { formatAnswer, formatLimits } from '../../domain/answerFormat';
import { MANUAL_SCAN_FORMAT } from '../../domain/barcode';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { TemplateItem } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { PhotoStrip } from '../media/PhotoStrip';
import { filterPhotos } from '../media/filterPhotos';
import { SignatureImageView } from '../runs/SignatureImageView';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconText } from '../ui/IconText';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface RecordAnswerViewProps {
  answer: RecordAnswer;
  /** The item as the record's heading shows it. The author may have seen another version. */
  shownItem: TemplateItem;
  /** False when the item's result badge already says all that this answer would. */
  showsValue: boolean;
}

function describeExpectation(item: TemplateItem): string | null {
  const expected = formatLimits(item) ?? item.expectedCode;
  return expected && `Expected ${expected}`;
}

function formatEarlierAnswer(item: TemplateItem, { before }: AuditEvent): string {
  return formatAnswer(item, before as Pick<RecordAnswer, 'value' | 'result'>);
}

/** One person's answer with its evidence, author and earlier values. */
export function RecordAnswerView({
  answer,
  shownItem,
  showsValue,
}: RecordAnswerViewProps): ReactElement {
  const styles = useStyles();
  const { formatDayAndTime } = useTimeFormat();
  const authorName = useMembers().getName(answer.userId);
  const { item, media } = answer;
  const photos = filterPhotos(media);
  const signatures = media.filter(({ kind }) => kind === 'signature');
  const context = joinDetails(
    item.label !== shownItem.label && `Asked as “${item.label}”`,
    describeExpectation(item),
  );

  return (
    <Column gap="sm">
      {(showsValue || context !== '') && (
        <Row wrap>
          {showsValue && (
            <Typography
              selectable
              variant={item.kind === 'text' ? 'body' : 'heading'}
              color={answer.result === 'fail' ? 'danger' : 'text'}
              style={styles.shrink}
            >
              {formatAnswer(item, answer)}
            </Typography>
          )}
          {context !== '' && (
            <Typography variant="detail" color="textMuted" style={styles.shrink}>
              {context}
            </Typography>
          )}
          {answer.scanFormat === MANUAL_SCAN_FORMAT && (
            <Badge label="Typed by hand" tone="warning" icon={Edit3} />
          )}
        </Row>
      )}
      {answer.note && (
        <Typography selectable style={styles.note}>
          {answer.note}
        </Typography>
      )}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {signatures.map(signature => (
        <SignatureImageView key={signature.id} signature={signature} />
      ))}
      <Row>
        <Avatar name={authorName} size={24} />
        <Typography variant="detail" color="textMuted" style={styles.shrink}>
          {joinDetails(authorName, formatDayAndTime(answer.answeredAt))}
        </Typography>
      </Row>
      {answer.changes.map(change => (
        <IconText
          key={change.id}
          icon={RotateCcw}
          color="warning"
          text={joinDetails(
            `Changed from ${formatEarlierAnswer(item, change)}`,
            formatDayAndTime(change.deviceTime),
          )}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    shrink: { flexShrink: 1, maxWidth: '100%' },
    note: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.neutralTint },
  }),
);
