import { createRefusal, type MatchFormat, type Refusal, type Score } from '../model';
import { judgeScore } from './judgeScore';

/** Returns the refusal for a `score` that cannot be recorded. `allowDraw` is for round-robin play. */
export function validateScore(
  format: MatchFormat,
  score: Score,
  allowDraw: boolean,
): Refusal | undefined {
  const message =
    score.status === 'done'
      ? getCompletedError(format, score, allowDraw)
      : getStoppedError(format, score);
  return message === undefined ? undefined : createRefusal('invalid_score', message);
}

function getCompletedError(
  format: MatchFormat,
  { sets, winner }: Score,
  allowDraw: boolean,
): string | undefined {
  const verdict = judgeScore(format, sets);
  if ('message' in verdict) return verdict.message;
  if (verdict.kind === 'level' && !allowDraw) {
    return 'This match needs a winner. Play a deciding point and add it to the score.';
  }
  const judgedWinner = verdict.kind === 'won' ? verdict.winner : undefined;
  return winner === judgedWinner ? undefined : 'The score does not agree with the winner chosen.';
}

function getStoppedError(format: MatchFormat, { status, sets, winner }: Score): string | undefined {
  if (!winner) {
    const isDoubleWalkover = status === 'walkover' && sets.length === 0;
    return isDoubleWalkover ? undefined : 'Choose who takes the match.';
  }
  const verdict = judgeScore(format, sets);
  if (verdict.kind === 'impossible') return verdict.message;
  if (verdict.kind === 'won' && format !== 'timed') {
    return 'That score finishes the match. Enter the score when play stopped, or choose Played.';
  }
  return undefined;
}
