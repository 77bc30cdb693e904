import { isNotNil } from 'es-toolkit';

import type { MatchFormat, SetScore, Side } from '../model';
import { isTiebreakSet, judgeSet } from './judgeSet';
import { getSetLabel, MATCH_FORMATS, type SetRule } from './matchFormats';

export type ScoreVerdict =
  | { kind: 'won'; winner: Side }
  | { kind: 'level' }
  | { kind: 'unfinished' | 'impossible'; message: string };

/** Judges `sets` by the rules of `format`. `unfinished` is a score that play can reach. */
export function judgeScore(format: MatchFormat, sets: SetScore[]): ScoreVerdict {
  const invalidIndex = sets.findIndex(({ a, b, tb }) => ![a, b, tb ?? 0].every(isCount));
  if (invalidIndex >= 0) {
    return rejectScore(`${getSetLabel(format, invalidIndex)} needs a whole number for each side.`);
  }
  return format === 'timed' ? judgeTimedScore(sets) : judgeSets(format, sets);
}

function isCount(value: number): boolean {
  return Number.isSafeInteger(value) && value >= 0;
}

function rejectScore(message: string): ScoreVerdict {
  return { kind: 'impossible', message };
}

function judgeTimedScore([score, extraScore]: SetScore[]): ScoreVerdict {
  if (!score) return { kind: 'unfinished', message: 'Enter the score when time was called.' };
  if (extraScore) return rejectScore('A timed match has only one score.');
  if (score.a === score.b) return { kind: 'level' };
  return { kind: 'won', winner: score.a > score.b ? 'a' : 'b' };
}

function judgeSets(format: MatchFormat, sets: SetScore[]): ScoreVerdict {
  const { setRules, setsToWin } = MATCH_FORMATS[format];
  const setsWon = { a: 0, b: 0 };
  let winner: Side | undefined;

  for (const [index, set] of sets.entries()) {
    const rule = setRules[index];
    if (winner || !rule) {
      const lastLabel = getSetLabel(format, index - 1).toLowerCase();
      return rejectScore(`The match was over after ${lastLabel}. Remove the score after it.`);
    }
    const label = getSetLabel(format, index);
    const state = judgeSet(rule, set);
    if (state === 'impossible') {
      return rejectScore(`${label} cannot end ${set.a}–${set.b}. ${describeRule(rule)}`);
    }
    if (state === 'unfinished') {
      const message = `${label} is unfinished at ${set.a}–${set.b}. ${describeEnding(rule, set)}`;
      return { kind: index === sets.length - 1 ? 'unfinished' : 'impossible', message };
    }
    if (isNotNil(set.tb) && !isTiebreakSet(rule, set)) {
      return rejectScore(`${label} had no tiebreak at ${set.a}–${set.b}. Remove its points.`);
    }
    const setWinner = set.a > set.b ? 'a' : 'b';
    setsWon[setWinner] += 1;
    if (setsWon[setWinner] === setsToWin) winner = setWinner;
  }

  if (winner) return { kind: 'won', winner };
  return { kind: 'unfinished', message: `${getSetLabel(format, sets.length)} needs a score.` };
}

function describeRule({ target, cap }: SetRule): string {
  if (cap === undefined)
    return `It ends at ${target}, or after that as soon as one side is two clear.`;
  if (cap === target) return `It ends ${target}–0 to ${target}–${target - 1}.`;
  return `It ends ${target}–0 to ${target}–${target - 2}, ${cap}–${cap - 2} or ${cap}–${cap - 1}.`;
}

function describeEnding(rule: SetRule, { a, b }: SetScore): string {
  const { cap = Infinity } = rule;
  const trailingScore = Math.min(a, b);
  if (trailingScore === cap - 1) return `The tiebreak makes it ${cap}–${cap - 1}.`;
  if (trailingScore === cap - 2) return `It ends ${cap}–${cap - 2} or ${cap}–${cap - 1}.`;
  return describeRule(rule);
}
