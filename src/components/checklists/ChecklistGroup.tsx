import type { ReactElement } from 'react';
import type { ChecklistRow } from '../../database/projections/checklistRows';
import { useOpenChecklist } from '../../hooks/checklists/useOpenChecklist';
import { ListGroup } from '../ui/ListGroup';
import { ChecklistListRow } from './ChecklistListRow';

interface ChecklistGroupProps {
  rows: ChecklistRow[];
}

/** A short list of checklists. A tap starts, continues or shows a run. */
export function ChecklistGroup({ rows }: ChecklistGroupProps): ReactElement {
  const openChecklist = useOpenChecklist();
  return (
    <ListGroup>
      {rows.map(row => (
        <ChecklistListRow key={row.runId} row={row} onPress={openChecklist} />
      ))}
    </ListGroup>
  );
}
