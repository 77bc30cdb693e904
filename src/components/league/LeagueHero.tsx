import type { ReactElement } from 'react';

import type { League } from '../../rules';
import { Hero } from '../kit';

/** The card for a live league at the top of Events. */
export function LeagueHero({ league }: { league: League }): ReactElement {
  return <Hero label="Live now" title={league.name} icon="chevron-forward" />;
}
