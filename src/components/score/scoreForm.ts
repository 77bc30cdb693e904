// The state of score entry, in which each number is the text of its field.
import { dropRightWhile, range } from 'es-toolkit';

import {
  getAt,
  isTiebreakSet,
  judgeScore,
  judgeSet,
  listWinningScores,
  MATCH_FORMATS,
  normalizeName,
} from '../../rules';
import type { MatchFormat, Score, ScoreStatus, SetScore, Side } from '../../rules';

export type Ending = ScoreStatus | 'doubleWalkover';
export type SetText = Record<keyof SetScore, string>;

export interface ScoreForm {
  format: MatchFormat;
  ending: Ending;
  /** The side that was tapped. */
  selectedWinner?: Side;
  /** One element for each set that the format can have, visible or not. */
  sets: SetText[];
}

export function toSetText(set: SetScore | undefined): SetText {
  return { a: String(set?.a ?? ''), b: String(set?.b ?? ''), tb: String(set?.tb ?? '') };
}

export function createScoreForm(format: MatchFormat, score?: Score): ScoreForm {
  const isDoubleWalkover = score?.status === 'walkover' && !score.winner;
  const setCount = Math.max(1, MATCH_FORMATS[format].setRules.length);
  return {
    format,
    ending: isDoubleWalkover ? 'doubleWalkover' : (score?.status ?? 'done'),
    selectedWinner: score?.status === 'done' ? undefined : score?.winner,
    sets: range(setCount).map((index) => toSetText(score?.sets[index])),
  };
}

function parseCount(text: string): number {
  const digits = normalizeName(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function parseSet(form: ScoreForm, setIndex: number): SetScore {
  const text = getAt(form.sets, setIndex);
  return { a: parseCount(text.a), b: parseCount(text.b) };
}

export function hasTiebreak(form: ScoreForm, setIndex: number): boolean {
  return isTiebreakSet(MATCH_FORMATS[form.format].setRules[setIndex], parseSet(form, setIndex));
}

function getSetWinner(form: ScoreForm, setIndex: number): Side | undefined {
  const rule = MATCH_FORMATS[form.format].setRules[setIndex];
  const set = parseSet(form, setIndex);
  if (!rule || Number.isNaN(set.a + set.b) || judgeSet(rule, set) !== 'won') return undefined;
  return set.a > set.b ? 'a' : 'b';
}

/** The deciding set is visible only when the first two are split. */
export function countVisibleSets(form: ScoreForm): number {
  const { setsToWin } = MATCH_FORMATS[form.format];
  const winners = range(setsToWin).map((setIndex) => getSetWinner(form, setIndex));
  return winners.includes('a') && winners.includes('b') ? form.sets.length : setsToWin;
}

/** The first visible set that is not finished, or else the last visible set. */
export function findNextSetIndex(form: ScoreForm): number {
  const setCount = countVisibleSets(form);
  return range(setCount).find((setIndex) => !getSetWinner(form, setIndex)) ?? setCount - 1;
}

export function toScore(form: ScoreForm): Score {
  if (form.ending === 'doubleWalkover') return { status: 'walkover', sets: [] };
  const visibleSets = form.sets.slice(0, countVisibleSets(form));
  const sets = dropRightWhile(visibleSets, ({ a, b }) => normalizeName(a + b) === '').map(
    ({ tb }, setIndex) => {
      const hasPoints = hasTiebreak(form, setIndex) && normalizeName(tb) !== '';
      return hasPoints
        ? { ...parseSet(form, setIndex), tb: parseCount(tb) }
        : parseSet(form, setIndex);
    },
  );
  if (form.ending !== 'done') return { status: form.ending, winner: form.selectedWinner, sets };
  const verdict = judgeScore(form.format, sets);
  return { status: 'done', winner: verdict.kind === 'won' ? verdict.winner : undefined, sets };
}

/** The winner by the score if it is complete, or else the side that was tapped. */
export function getWinner(form: ScoreForm): Side | undefined {
  const { winner, sets } = toScore(form);
  return (
    winner ?? (judgeScore(form.format, sets).kind === 'level' ? undefined : form.selectedWinner)
  );
}

/** Choosing the other side as the winner of a played match turns the score round. */
export function selectWinner(form: ScoreForm, side: Side): ScoreForm {
  const isReversed = form.ending === 'done' && (getWinner(form) ?? side) !== side;
  const sets = isReversed ? form.sets.map(({ a, b, tb }) => ({ a: b, b: a, tb })) : form.sets;
  return { ...form, selectedWinner: side, sets };
}

export function updateSet(form: ScoreForm, setIndex: number, fields: Partial<SetText>): ScoreForm {
  return {
    ...form,
    sets: form.sets.map((set, index) => (index === setIndex ? { ...set, ...fields } : set)),
  };
}

export interface SetChoices {
  /** The side that takes the set with any of `scores`. */
  side: Side;
  scores: SetScore[];
}

/** The legal scores of a set: those won by `winner`, then those lost, if it can be lost. */
export function listSetChoices(form: ScoreForm, setIndex: number, winner: Side): SetChoices[] {
  const { setRules, setsToWin } = MATCH_FORMATS[form.format];
  const scoresForA = listWinningScores(getAt(setRules, setIndex));
  const choices: SetChoices[] = [
    { side: 'a', scores: scoresForA },
    { side: 'b', scores: scoresForA.map(({ a, b }) => ({ a: b, b: a })) },
  ];
  const earlierWinners = range(setIndex).map((index) => getSetWinner(form, index));
  const wouldWinMatch = (side: Side): boolean =>
    earlierWinners.filter((setWinner) => setWinner === side).length + 1 >= setsToWin;
  return (winner === 'a' ? choices : choices.reverse()).filter(
    ({ side }) => !wouldWinMatch(side) || (form.ending === 'done' && side === winner),
  );
}
