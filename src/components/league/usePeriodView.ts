import { useCallback } from 'react';

import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { League, Period } from '../../rules';
import type { SqlConnection } from '../../storage/database';
import { loadLeaguePeriod } from '../../storage/leagueRepository';

/** A period, and a league that holds its boxes, results and entries. */
export interface PeriodView {
  league: League;
  period: Period;
}

/**
 * Finds a period in the opened `league`, or reads it from storage if it is locked. Returns undefined
 * while reading.
 */
export function usePeriodView(league: League, periodId: string): PeriodView | undefined {
  const isInMemory = league.periods.some(({ id }) => id === periodId);
  const storedLeague = useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) =>
        isInMemory ? undefined : loadLeaguePeriod(connection, league, periodId),
      [isInMemory, league, periodId],
    ),
  );
  const source = isInMemory ? league : storedLeague;
  const period = source?.periods.find(({ id }) => id === periodId);
  return source && period && { league: source, period };
}
