import { getOppositeSide, type MatchFormat, type Score, type Side } from '../model';
import { MATCH_FORMATS } from './matchFormats';

const STATUS_SUFFIXES = { done: [], walkover: ['w/o'], retired: ['ret.'] };

/** "6–4 6–7(5) [10–8]", "6–3 2–1 ret." or "w/o", with the games of `firstSide` first. */
export function formatScore(
  format: MatchFormat,
  score: Score,
  firstSide: Side = score.winner ?? 'a',
): string {
  if (score.status === 'walkover' && !score.winner) return 'Neither turned up';
  const secondSide = getOppositeSide(firstSide);
  const setTexts = score.sets.map((set, index) => {
    const text = `${set[firstSide]}–${set[secondSide]}`;
    if (MATCH_FORMATS[format].setRules[index]?.kind === 'matchTiebreak') return `[${text}]`;
    return set.tb === undefined ? text : `${text}(${set.tb})`;
  });
  return [...setTexts, ...STATUS_SUFFIXES[score.status]].join(' ');
}

/** "Ann Reid beat Bea Shah 6–4 6–3" */
export function describeResult(
  format: MatchFormat,
  score: Score,
  names: Record<Side, string>,
): string {
  const scoreText = formatScore(format, score);
  if (score.winner) {
    return `${names[score.winner]} beat ${names[getOppositeSide(score.winner)]} ${scoreText}`;
  }
  return score.status === 'done'
    ? `${names.a} drew with ${names.b} ${scoreText}`
    : `${names.a} v ${names.b}: ${scoreText.toLowerCase()}`;
}

/** The score in the grid row of `side`. It says who won where the games do not: "Won w/o". */
export function formatGridScore(format: MatchFormat, score: Score, side: Side): string {
  const scoreText = formatScore(format, score, side);
  if (score.status === 'done' || !score.winner) return scoreText;
  return `${score.winner === side ? 'Won' : 'Lost'} ${scoreText}`;
}
