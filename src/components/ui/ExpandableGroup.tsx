import { type ReactElement, useState } from 'react';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface ExpandableGroupProps {
  /** Rows with keys. */
  children: ReactElement[];
}

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** A `ListGroup` for a section that may have many rows. It mounts them a page at a time. */
export function ExpandableGroup({ children: rows }: ExpandableGroupProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = rows.length - rowCount;
  return (
    <ListGroup>
      {rows.slice(0, rowCount)}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show more (${hiddenCount})`}
          titleColor="primary"
          trailing={<Icon source={ChevronDown} color="primary" />}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
