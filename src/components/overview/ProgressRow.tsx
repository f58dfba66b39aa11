import type { ReactElement } from 'react';
import type { Tone } from '../../styles/colors';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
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
    <ListRow
      aria-label={[title, progress?.text, subtitle].filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      figure={
        progress && (
          <Typography variant="rowTitle" color={progress.tone === 'danger' ? 'danger' : 'text'}>
            {progress.text}
          </Typography>
        )
      }
      onPress={onPress}
    >
      {progress && <ProgressBar label={title} fraction={progress.fraction} tone={progress.tone} />}
    </ListRow>
  );
}
