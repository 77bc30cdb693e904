import { range } from 'es-toolkit';

import type { SetScore } from '../model';
import type { SetRule } from './matchFormats';

export type SetState = 'won' | 'unfinished' | 'impossible';

/** Classifies a set whose scores are non-negative integers. */
export function judgeSet({ target, cap = Infinity }: SetRule, { a, b }: SetScore): SetState {
  const leadingScore = a > b ? a : b;
  const margin = a > b ? a - b : b - a;
  if (leadingScore < target) return 'unfinished';
  if (leadingScore > cap || (leadingScore > target && margin > 2)) return 'impossible';
  if (leadingScore === cap) return margin === 0 ? 'impossible' : 'won';
  return margin >= 2 ? 'won' : 'unfinished';
}

export function isTiebreakSet(rule: SetRule | undefined, { a, b }: SetScore): boolean {
  return Math.max(a, b) === rule?.cap && Math.abs(a - b) === 1;
}

/** The winning scores for side `a`. Where play has no cap, the list ends two past the target. */
export function listWinningScores(rule: SetRule): SetScore[] {
  const maxScore = rule.cap ?? rule.target + 2;
  return range(rule.target, maxScore + 1)
    .flatMap((a) => range(a).map((b) => ({ a, b })))
    .filter((score) => judgeSet(rule, score) === 'won');
}
