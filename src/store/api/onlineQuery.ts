import { getErrorCode, isTransportErrorCode } from '../../utils/errors';

/** The parts of an RTK Query result that an online-only screen needs. */
export interface OnlineQuery<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Returns the last result, except after a refusal, when the user may no longer read it. */
export function getVisibleData<Data>({ currentData, error }: OnlineQuery<Data>): Data | undefined {
  const isRefused = error !== undefined && !isTransportErrorCode(getErrorCode(error));
  return isRefused ? undefined : currentData;
}
