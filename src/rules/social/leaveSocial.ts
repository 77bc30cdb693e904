import { maxBy, omit, sumBy, without } from 'es-toolkit';

import { getById } from '../common';
import { deleteEntry, getEntryName, updateEntry } from '../events';
import { createRefusal, hasScore } from '../model';
import type { Command, Match, Social, SocialRound, Timestamp, Warning } from '../model';
import { formatPairing, listEntryIds } from '../schedule';
import { getAttendance, isPresent } from './attendance';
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

interface Removal {
  social: Social;
  /** The number of the first round that must be drawn again. */
  firstRedrawnNumber: number;
  cancelledMatch?: Match;
}

/** Takes an entry out of the session. Its results stand. In a draft, the entry is deleted. */
export const leaveSocial: Command<Social, Departure> = (social, departure, context) => {
  const { entryId } = departure;
  const name = getEntryName(social, entryId);
  const refusal = validateOpen(social);
  if (refusal) return refusal;
  if (getById(social.entries, entryId).withdrawn) {
    return createRefusal('already_left', `${name} already left.`);
  }

  const withdrawn = updateEntry(social, entryId, { withdrawn: true, leaveAt: context.now });
  const {
    social: removed,
    firstRedrawnNumber,
    cancelledMatch,
  } = removeFromRounds(withdrawn, departure, context.now);
  const regenerated = regenerateRounds(removed, firstRedrawnNumber, context);
  const edited = social.status === 'draft' ? deleteEntry(regenerated, entryId) : regenerated;
  const action = { type: 'leave', description: `Took ${name} out of the session` };
  const change = completeSocialChange(social, edited, action, context);
  return {
    ...change,
    warning: cancelledMatch
      ? createCancelWarning(social, cancelledMatch)
      : getRedrawWarning(social, firstRedrawnNumber),
    notice: change.notice ?? action.description,
  };
};

/**
 * Rounds that have not started are drawn again. In a started round, a resting entry replaces the
 * leaver. If there is none, the round is drawn again or, once it has a score, loses that one match.
 */
function removeFromRounds(
  social: Social,
  { entryId, finishesMatch }: Departure,
  now: Timestamp,
): Removal {
  const startedCount = social.rounds.length - listUnstartedRounds(social).length;
  const scoredCount = social.rounds.length - listUnscoredRounds(social).length;
  const removal: Removal = { social, firstRedrawnNumber: startedCount + 1 };

  for (const round of social.rounds) {
    if (round.number >= removal.firstRedrawnNumber) break;
    const match = findEntryMatch(social, round, entryId);
    if (!match || hasScore(match) || (finishesMatch && match.status === 'playing')) continue;

    const substituteId = findSubstituteId(social, round, entryId);
    if (substituteId) {
      removal.social = exchangeEntries(removal.social, round, [entryId, substituteId], now);
    } else if (round.number > scoredCount && getAttendance(social).matchCount > 0) {
      removal.firstRedrawnNumber = round.number;
    } else {
      removal.social = cancelMatch(removal.social, round, match);
      removal.cancelledMatch = match;
      // The other players of the match now rest, so the later rests must be chosen again.
      removal.firstRedrawnNumber = scoredCount + 1;
    }
  }
  return removal;
}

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
