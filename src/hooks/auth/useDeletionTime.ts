import { addHours } from 'date-fns/addHours';
import { DELETION_DELAY_DAYS } from '../../config/limits';
import { useAppSelector } from '../app/useStore';
import { useTimeFormat } from '../app/useTimeFormat';

/** Returns when the user's data will be deleted, such as "Mon 4 Jan 06:24", or null if never. */
export function useDeletionTime(): string | null {
  const requestedAt = useAppSelector(state => state.account.me?.deletionRequestedAt);
  const { formatDayAndTime } = useTimeFormat();
  return requestedAt ? formatDayAndTime(addHours(requestedAt, DELETION_DELAY_DAYS * 24)) : null;
}
