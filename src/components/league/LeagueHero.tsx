import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import {
  describeFixtureProgress,
  describeTimeLeft,
  getFixtureProgress,
  getLatestPeriod,
  getPeriodName,
  listBoxTables,
  type League,
} from '../../rules';
import { Hero } from '../kit';

/** The card for a live league at the top of Events. */
export function LeagueHero({ league }: { league: League }): ReactElement {
  const now = useNow();
  const period = getLatestPeriod(league);
  const progress = getFixtureProgress(listBoxTables(league));
  return (
    <Hero
      label={`Live now · ${getPeriodName(period.index)}`}
      title={league.name}
      description={`${describeTimeLeft(period, now)} · ${describeFixtureProgress(progress)}`}
      progress={progress.fraction}
      icon="chevron-forward"
    />
  );
}
