import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface CardHeadingProps {
  /** An `IconTile` or an `Avatar`. */
  leading: ReactNode;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** The first row of a `Card`. */
export function CardHeading({ leading, title, detail, trailing }: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column grow gap="none">
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="detail" color="textMuted">
          {detail}
        </Typography>
      </Column>
      {trailing}
    </Row>
  );
}
