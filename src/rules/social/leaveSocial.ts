import { maxBy, omit, sumBy, without } from 'es-toolkit';

import { getById } from '../common';
import { getEntryName, updateEntry } from '../events';
import { createRefusal, hasScore } from '../model';
import type { Command, Match, Social, SocialRound, Warning } from '../model';
import { formatPairing, listEntryIds } from '../schedule';
import { getAttendance, isPresent, listLineupEntryIds } from './attendance';
import { completeSocialChange, getRedrawWarning } from './completeSocialChange';
import { canExchangeEntries, exchangeEntries, putRound, regenerateRounds } from './editRounds';
import { findEntryMatch, getLineup, listUnscoredRounds, listUnstartedRounds } from './rounds';
import { getSocialMatchDetails } from './socialFixtures';
import { validateOpen } from './validateEdit';

interface Departure {
  entryId: string;
  /** Keeps the entry in the match that it is playing now. */
  finishesMatch?: boolean;
}

/**
 * Takes an entry out of the session. Its results stand, and rounds that have not started are drawn
 * again. In a started round, a resting entry replaces it. If there is none, the round is drawn
 * again or, once the round has a score, that one match is cancelled.
 */
export const leaveSocial: Command<Social, Departure> = (
  social,
  { entryId, finishesMatch },
  context,
) => {
  const name = getEntryName(social, entryId);
  const refusal = validateOpen(social);
  if (refusal) return refusal;
  if (getById(social.entries, entryId).withdrawn) {
    return createRefusal('already_left', `${name} already left.`);
  }

  const unstartedRounds = listUnstartedRounds(social);
  const unscoredRounds = listUnscoredRounds(social);
  let edited = updateEntry(social, entryId, {
    checkedIn: false,
    withdrawn: true,
    leaveAt: context.now,
  });
  let firstRedrawnNumber = social.rounds.length + 1;
  let warning: Warning | undefined;
  for (const round of social.rounds) {
    if (!listLineupEntryIds(getLineup(social, round)).includes(entryId)) continue;
    if (unstartedRounds.includes(round)) {
      firstRedrawnNumber = round.number;
      break;
    }
    const match = findEntryMatch(social, round, entryId);
    if (!match || hasScore(match) || (finishesMatch && match.status === 'playing')) continue;

    const substituteId = findSubstituteId(social, round, entryId);
    if (substituteId) {
      edited = exchangeEntries(edited, round, [entryId, substituteId], context.now);
    } else if (unscoredRounds.includes(round)) {
      if (getAttendance(edited).matchCount === 0) warning = createCancelWarning(social, match);
      firstRedrawnNumber = round.number;
      break;
    } else {
      edited = cancelMatch(edited, round, match);
      warning = createCancelWarning(social, match);
    }
  }

  const action = { type: 'leave', description: `Took ${name} out of the session` };
  const regenerated = regenerateRounds(edited, firstRedrawnNumber, context);
  const change = completeSocialChange(social, regenerated, action, context);
  return {
    ...change,
    warning: warning ?? getRedrawWarning(social, firstRedrawnNumber),
    notice: change.notice ?? action.description,
  };
};

/** Finds the resting entry that can replace `leaverId` and has waited longest. */
function findSubstituteId(
  social: Social,
  round: SocialRound,
  leaverId: string,
): string | undefined {
  const lineup = getLineup(social, round);
  const earlierRounds = social.rounds.slice(0, round.number);
  // A rest outweighs all the rests before it, so the most recent rests are compared first.
  const getWaitWeight = (entryId: string): number =>
    sumBy(earlierRounds, ({ number, restingIds }) =>
      restingIds.includes(entryId) ? 2 ** number : 0,
    );
  const candidateIds = round.restingIds.filter(
    (entryId) =>
      isPresent(social.entries[entryId]) && canExchangeEntries(social, lineup, [leaverId, entryId]),
  );
  return maxBy(candidateIds, getWaitWeight);
}

function cancelMatch(social: Social, round: SocialRound, match: Match): Social {
  const remainingIds = listEntryIds(match).filter((id) => isPresent(social.entries[id]));
  return putRound(
    { ...social, matches: omit(social.matches, [match.id]) },
    {
      ...round,
      matchIds: without(round.matchIds, match.id),
      restingIds: [...round.restingIds, ...remainingIds],
    },
  );
}

function createCancelWarning(social: Social, match: Match): Warning {
  return {
    title: 'Cancel their match?',
    message: `Nobody is free to step in, so ${formatPairing(getSocialMatchDetails(social, match.id))} will not be played.`,
    confirmLabel: 'Cancel the match',
  };
}
