import { useState } from 'react';

/** Keeps a live query's last result while the query loads for other arguments. */
export function useLastResult<Result>(result: Result | undefined): Result | undefined {
  const [lastResult, setLastResult] = useState(result);
  if (result !== undefined && result !== lastResult) {
    setLastResult(result);
  }
  return result ?? lastResult;
}
