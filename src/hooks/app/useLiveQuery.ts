import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import type { Connection } from '../../database/client';
import { useUserServices } from './useUserServices';

interface Snapshot<Result> {
  argumentsKey: string;
  result: Result;
}

/**
 * Runs a module-level query function, and again whenever a table that it read changes. Returns
 * undefined until the first result for these arguments, so a query returns null for "not found".
 * Arguments must be JSON values. Unchanged parts of a result keep their identity between runs.
 */
export function useLiveQuery<Arguments extends unknown[], Result>(
  query: (connection: Connection, ...queryArguments: Arguments) => Promise<Result>,
  ...queryArguments: Arguments
): Result | undefined {
  const { database } = useUserServices();
  const [snapshot, setSnapshot] = useState<Snapshot<Result>>();
  const argumentsKey = JSON.stringify(queryArguments);

  useEffect(
    () =>
      database.watch(
        connection => query(connection, ...(JSON.parse(argumentsKey) as Arguments)),
        result =>
          setSnapshot(previous => copyWithStructuralSharing(previous, { argumentsKey, result })),
        // An error thrown by a state updater reaches the error boundary.
        error =>
          setSnapshot(() => {
            throw error;
          }),
      ),
    [database, query, argumentsKey],
  );

  return snapshot?.argumentsKey === argumentsKey ? snapshot.result : undefined;
}
