import { createRefusal, type Refusal, type Social } from '../model';
import { listUnscoredRounds } from './rounds';

export function validateOpen(social: Social): Refusal | undefined {
  if (social.finishedAt === undefined) return undefined;
  return createRefusal('event_closed', 'This event is closed, so only its scores can be changed.');
}

export function validateRoundEdit(social: Social, roundNumber: number): Refusal | undefined {
  if (listUnscoredRounds(social).some((round) => round.number === roundNumber)) {
    return validateOpen(social);
  }
  return createRefusal('round_scored', 'Only a round with no scores yet can be changed.');
}
