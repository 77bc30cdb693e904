import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useClub } from '../contexts/ClubContext';
import type { DatabaseTask } from '../storage/database';

/**
 * Runs `query` when the screen gains focus and after each write while it has focus. `query` must be
 * memoised. Returns undefined until the first result, and throws if the query fails.
 */
export function useDatabaseQuery<Value>(query: DatabaseTask<Value>): Value | undefined {
  const { database, events } = useClub();
  const [value, setValue] = useState<Value>();
  const [error, setError] = useState<unknown>();

  useFocusEffect(
    useCallback(() => {
      function runQuery(): void {
        database.read(query).then(setValue, setError);
      }
      runQuery();
      return events.state.subscribe(runQuery);
    }, [database, events, query]),
  );

  if (error) throw error;
  return value;
}
