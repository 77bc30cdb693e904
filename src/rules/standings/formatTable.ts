import type { Sport } from '../model';
import { getScoreUnits } from '../scoring';
import type { TableRow } from './tallyTable';

/** "67%", or "–" for 0 of 0. */
export function formatPercentage(won: number, lost: number): string {
  return won + lost === 0 ? '–' : `${Math.round((100 * won) / (won + lost))}%`;
}

/** Says what settled a tie on points. Undefined for a row that is not tied. */
export function describeTiebreaker({ tiebreaker }: TableRow, sport: Sport): string | undefined {
  if (tiebreaker === undefined) return undefined;
  if (tiebreaker === 'head_to_head') return 'On head-to-head';
  if (tiebreaker === 'starting_order') return 'On starting order';
  return `On ${getScoreUnits(sport)[tiebreaker]} %`;
}
