import type { ReactElement, ReactNode } from 'react';
import { Avatar } from '../ui/Avatar';
import { CardHeading } from '../ui/CardHeading';

interface AuthorLineProps {
  name: string;
  detail: string;
  trailing?: ReactNode;
}

export function AuthorLine({ name, detail, trailing }: AuthorLineProps): ReactElement {
  return (
    <CardHeading
      leading={<Avatar name={name} />}
      title={name}
      detail={detail}
      trailing={trailing}
    />
  );
}
