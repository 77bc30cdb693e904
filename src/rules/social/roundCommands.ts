import { createRefusal, type Command, type Social } from '../model';
import { validateAttendance } from './attendance';
import { completeSocialChange, getRedrawWarning } from './completeSocialChange';
import { appendRounds, regenerateRounds } from './editRounds';
import {
  canGenerateAhead,
  countUngeneratedRounds,
  findCurrentRound,
  formatRoundsFrom,
} from './rounds';
import { validateRoundCount } from './socialFormats';
import { validateOpen, validateRoundEdit } from './validateEdit';

/** Generates the next `roundCount` rounds, or every remaining round if it is absent. */
export const generateRounds: Command<Social, { roundCount?: number }> = (
  social,
  { roundCount = countUngeneratedRounds(social) },
  context,
) => {
  const refusal = validateOpen(social) ?? validateAttendance(social);
  if (refusal) return refusal;
  if (countUngeneratedRounds(social) === 0) {
    return createRefusal('all_generated', 'Every round has been generated.');
  }
  if (!canGenerateAhead(social) && findCurrentRound(social)) {
    return createRefusal('needs_results', 'A ladder’s next round needs the scores of this one.');
  }
  const edited = appendRounds(social, roundCount, context);
  const description = `Generated ${formatRoundsFrom(edited, social.rounds.length + 1)}`;
  const action = { type: 'generate_rounds', description };
  return { ...completeSocialChange(social, edited, action, context), notice: description };
};

/** Extends the session by one round, which is generated when it is due. */
export const addRound: Command<Social, undefined> = (social, _input, context) => {
  const rounds = social.config.rounds + 1;
  const refusal = validateOpen(social) ?? validateRoundCount(rounds) ?? validateAttendance(social);
  if (refusal) return refusal;
  const edited = { ...social, config: { ...social.config, rounds } };
  const action = { type: 'add_round', description: `Added round ${rounds}` };
  const change = completeSocialChange(social, edited, action, context);
  return { ...change, notice: change.notice ?? action.description };
};

/** Draws round `roundNumber` and every later round again. */
export const reshuffleRounds: Command<Social, { roundNumber: number }> = (
  social,
  { roundNumber },
  context,
) => {
  const refusal = validateRoundEdit(social, roundNumber) ?? validateAttendance(social);
  if (refusal) return refusal;
  const edited = regenerateRounds(social, roundNumber, context);
  const description = `Reshuffled ${formatRoundsFrom(social, roundNumber)}`;
  return {
    ...completeSocialChange(social, edited, { type: 'reshuffle_rounds', description }, context),
    warning: getRedrawWarning(social, roundNumber),
    notice: description,
  };
};
