import type { ReactElement } from 'react';
import { Typography } from '../ui/Typography';

interface TruncationNoticeProps {
  recordCount: number;
}

export function TruncationNotice({ recordCount }: TruncationNoticeProps): ReactElement {
  return (
    <Typography variant="detail" color="textMuted">
      Only the first {recordCount} records are shown. Open one figure of one site to see more.
    </Typography>
  );
}
