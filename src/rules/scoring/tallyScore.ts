import type { MatchFormat, Score, SetScore } from '../model';
import { judgeSet } from './judgeSet';
import { MATCH_FORMATS } from './matchFormats';

const WALKOVER_GAMES_PER_SET = 6;

export interface ScoreTally {
  setsA: number;
  setsB: number;
  gamesA: number;
  gamesB: number;
}

/** The sets and games that `score` adds to a table for each side. */
export function tallyScore(format: MatchFormat, { status, winner, sets }: Score): ScoreTally {
  const { setRules, setsToWin } = MATCH_FORMATS[format];
  let setsA = 0;
  let setsB = 0;
  let gamesA = 0;
  let gamesB = 0;

  for (let index = 0; index < sets.length; index++) {
    const set = sets[index] as SetScore;
    const { a, b } = set;
    const rule = setRules[index];
    const isFinished = status === 'done' || (rule && judgeSet(rule, set) === 'won');
    const wonByA = isFinished && a > b ? 1 : 0;
    const wonByB = isFinished && b > a ? 1 : 0;
    const isMatchTiebreak = rule?.kind === 'matchTiebreak';
    setsA += wonByA;
    setsB += wonByB;
    gamesA += isMatchTiebreak ? wonByA : a;
    gamesB += isMatchTiebreak ? wonByB : b;
  }
  if (!winner) return { setsA, setsB, gamesA, gamesB };

  // The winner is awarded the sets still needed, which is none if the match was completed.
  const gamesPerSet = status === 'walkover' ? WALKOVER_GAMES_PER_SET : 0;
  return winner === 'a'
    ? { setsA: setsToWin, setsB, gamesA: gamesA + (setsToWin - setsA) * gamesPerSet, gamesB }
    : { setsA, setsB: setsToWin, gamesA, gamesB: gamesB + (setsToWin - setsB) * gamesPerSet };
}
