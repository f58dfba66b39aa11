import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import type { RunFormRow } from '../../database/projections/runForm';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

interface RunProgressProps {
  rows: RunFormRow[];
}

export function RunProgress({ rows }: RunProgressProps): ReactElement {
  const answeredCount = rows.filter(({ result }) => result !== null).length;
  return (
    <>
      <Row justify="space-between" wrap>
        <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {answeredCount} of {rows.length} answered
        </Typography>
        {answeredCount > 0 && (
          <Row gap="xs">
            <Icon source={Check} size={14} color="textMuted" />
            <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              Saved on this phone
            </Typography>
          </Row>
        )}
      </Row>
      <ProgressBar
        label="Items answered"
        fraction={answeredCount / Math.max(rows.length, 1)}
        tone={answeredCount === rows.length ? 'success' : 'primary'}
      />
    </>
  );
}
