import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRight } from 'react-native-feather/icons/ChevronRight';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface ProgressRowProps {
  title: string;
  subtitle: string;
  progress: { text: string; fraction: number; tone: Tone } | null;
  onPress: () => void;
}

/** A row of a `ListGroup` with a figure and its bar. */
export function ProgressRow({
  title,
  subtitle,
  progress,
  onPress,
}: ProgressRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[title, progress?.text, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.content}>
        <Row align="flex-start">
          <Typography variant="rowTitle" style={styles.title}>
            {title}
          </Typography>
          {progress && (
            <Typography variant="rowTitle" color={progress.tone === 'danger' ? 'danger' : 'text'}>
              {progress.text}
            </Typography>
          )}
        </Row>
        {progress && (
          <ProgressBar label={title} fraction={progress.fraction} tone={progress.tone} />
        )}
        <Typography variant="detail" color="textMuted">
          {subtitle}
        </Typography>
      </View>
      <Icon source={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 6 },
  title: { flex: 1 },
});
