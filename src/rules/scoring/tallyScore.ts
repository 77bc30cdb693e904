import type { MatchFormat, Score, Side } from '../model';
import { judgeSet } from './judgeSet';
import { MATCH_FORMATS } from './matchFormats';

const WALKOVER_GAMES_PER_SET = 6;

export type ScoreTally = Record<Side, { sets: number; games: number }>;

/** The sets and games that `score` adds to a table for each side. */
export function tallyScore(format: MatchFormat, { status, winner, sets }: Score): ScoreTally {
  const { setRules, setsToWin } = MATCH_FORMATS[format];
  const tally: ScoreTally = { a: { sets: 0, games: 0 }, b: { sets: 0, games: 0 } };

  sets.forEach((set, index) => {
    const rule = setRules[index];
    const isWon = status === 'done' ? set.a !== set.b : rule && judgeSet(rule, set) === 'won';
    const leader = set.a > set.b ? tally.a : tally.b;
    if (isWon) leader.sets += 1;
    if (rule?.kind !== 'matchTiebreak') {
      tally.a.games += set.a;
      tally.b.games += set.b;
    } else if (isWon) {
      leader.games += 1;
    }
  });

  if (winner && status !== 'done') {
    const awardedSets = setsToWin - tally[winner].sets;
    tally[winner].sets = setsToWin;
    if (status === 'walkover') tally[winner].games += awardedSets * WALKOVER_GAMES_PER_SET;
  }
  return tally;
}
