import type { Action, Change, CommandContext, Social, Warning } from '../model';
import { announceStarts, fillCourts } from '../schedule';
import { appendRounds } from './editRounds';
import { findCurrentRound } from './rounds';
import { getSocialMatchDetails, listSocialFixtures } from './socialFixtures';

/** The last step of every social command: generates the next round if due, and fills the courts. */
export function completeSocialChange(
  before: Social,
  edited: Social,
  action: Action,
  context: CommandContext,
): Change<Social> {
  const isRoundDue = edited.finishedAt === undefined && !findCurrentRound(edited);
  const generated = isRoundDue ? appendRounds(edited, 1, context) : edited;
  const event = fillCourts(generated, listSocialFixtures(generated), context.now);
  const notice = announceStarts(before, event, (matchId) => getSocialMatchDetails(event, matchId));
  return { ok: true, event, action, notice };
}

/** The warning for regenerating the rounds from `firstNumber` on, if any of them is on court. */
export function getRedrawWarning(social: Social, firstNumber: number): Warning | undefined {
  const isOnCourt = Object.values(social.matches).some(
    (match) => match.status === 'playing' && match.round >= firstNumber,
  );
  if (!isOnCourt) return undefined;
  return {
    title: `Draw round ${firstNumber} again?`,
    message:
      'Its players have been called to their courts, and may get new partners and courts. No recorded result changes.',
    confirmLabel: 'Draw again',
  };
}
