import type { ReactElement } from 'react';
import { useRowLimit } from '../../hooks/app/useRowLimit';
import { ListGroup } from './ListGroup';
import { ShowMoreRow } from './ShowMoreRow';

interface ExpandableGroupProps {
  /** Rows with keys. */
  children: ReactElement[];
}

/** A `ListGroup` for a section that may have many rows. It mounts them a page at a time. */
export function ExpandableGroup({ children: rows }: ExpandableGroupProps): ReactElement {
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const hiddenCount = rows.length - rowLimit;
  return (
    <ListGroup>
      {rows.slice(0, rowLimit)}
      {hiddenCount > 0 && <ShowMoreRow hiddenCount={hiddenCount} onPress={raiseRowLimit} />}
    </ListGroup>
  );
}
