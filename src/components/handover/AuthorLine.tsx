import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface AuthorLineProps {
  name: string;
  detail: string;
  trailing?: ReactNode;
}

export function AuthorLine({ name, detail, trailing }: AuthorLineProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column gap="none" grow>
        <Typography variant="rowTitle">{name}</Typography>
        <Typography variant="detail" color="textMuted">
          {detail}
        </Typography>
      </Column>
      {trailing}
    </Row>
  );
}
