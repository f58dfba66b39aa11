import type { ReactElement } from 'react';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface PersonCardProps {
  name: string;
  detail: string | null;
}

export function PersonCard({ name, detail }: PersonCardProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={name} size={56} />
        <Column gap="none" grow>
          <Typography variant="heading">{name}</Typography>
          <Typography color="textMuted">{detail}</Typography>
        </Column>
      </Row>
    </Card>
  );
}
