import { getById } from '../common';
import { validateNewEntry } from '../entries';
import { getEntryName, insertEntry, updateEntry } from '../events';
import { createRefusal } from '../model';
import type { Change, Command, CommandContext, Player, Social } from '../model';
import { findRestProblem } from './attendance';
import { completeSocialChange } from './completeSocialChange';
import { regenerateRounds } from './editRounds';
import { countUngeneratedRounds, findEntryMatch, listUnstartedRounds } from './rounds';
import { SOCIAL_FORMATS, validateSocialSize } from './socialFormats';
import { validateOpen } from './validateEdit';

interface Arrival {
  /** Draws the generated rounds that have not started again, to include the entry. */
  reshuffle?: boolean;
}

/** Adds a player, or a pair, who joins from the next ungenerated round. */
export const addLatecomer: Command<Social, Arrival & { players: Player[] }> = (
  social,
  { players, reshuffle },
  context,
) => {
  const refusal =
    validateOpen(social) ??
    validateNewEntry(social, players, SOCIAL_FORMATS[social.config.format].discipline) ??
    validateSocialSize(Object.keys(social.players).length + players.length);
  if (refusal) return refusal;
  const entryId = context.createId();
  return admitEntry(social, insertEntry(social, entryId, players), { entryId, reshuffle }, context);
};

/** Brings back an entry that left, on the same terms as a latecomer. */
export const rejoinSocial: Command<Social, { entryId: string }> = (social, input, context) => {
  if (!getById(social.entries, input.entryId).withdrawn) {
    return createRefusal('not_left', `${getEntryName(social, input.entryId)} did not leave.`);
  }
  return validateOpen(social) ?? admitEntry(social, social, input, context);
};

function admitEntry(
  before: Social,
  withEntry: Social,
  { entryId, reshuffle }: Arrival & { entryId: string },
  context: CommandContext,
): Change<Social> {
  const arrived = updateEntry(withEntry, entryId, {
    checkedIn: true,
    withdrawn: false,
    arriveAt: before.status === 'live' ? context.now : undefined,
    leaveAt: undefined,
  });
  const keptCount = before.rounds.length - (reshuffle ? listUnstartedRounds(before).length : 0);
  const edited = regenerateRounds(arrived, keptCount + 1, context);
  const description = `Added ${getEntryName(arrived, entryId)}`;
  const change = completeSocialChange(before, edited, { type: 'arrive', description }, context);

  const firstRound = change.event.rounds
    .slice(keptCount)
    .find((round) => findEntryMatch(change.event, round, entryId));
  const joining = firstRound
    ? `They play in round ${firstRound.number}.`
    : describeJoining(change.event);
  const newProblem = findRestProblem(before) ? undefined : findRestProblem(arrived);
  return {
    ...change,
    notice: `${description}. ${joining}`,
    warning: newProblem && {
      title: newProblem.title,
      message: newProblem.message,
      confirmLabel: 'Add anyway',
    },
  };
}

/** Says when an arrival first plays if no generated round is drawn again. */
export function describeJoining(social: Social): string {
  return countUngeneratedRounds(social) > 0
    ? `They join from round ${social.rounds.length + 1}.`
    : 'Every round is drawn, so they need a reshuffle or one more round to get a match.';
}
