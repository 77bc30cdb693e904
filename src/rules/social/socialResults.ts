import { createRefusal, hasScore, type Command, type Score, type Social } from '../model';
import { createPendingRecord, formatPairing, putRecords } from '../schedule';
import { createClearWarning, describeResult, validateScore } from '../scoring';
import { completeSocialChange } from './completeSocialChange';
import { resetMatch } from './editRounds';
import { listUnscoredRounds } from './rounds';
import { getSocialMatchDetails } from './socialFixtures';

/** Records or corrects a result. A correction never changes a round that has been generated. */
export const recordSocialResult: Command<Social, { matchId: string; score: Score }> = (
  social,
  { matchId, score },
  context,
) => {
  if (social.status === 'draft') {
    return createRefusal('not_started', 'Start play before entering a score.');
  }
  const match = social.matches[matchId];
  if (!match) return createRefusal('no_match', 'This match is no longer in the session.');
  const { format, allowDraw, sideNames } = getSocialMatchDetails(social, matchId);
  const refusal = validateScore(format, score, allowDraw);
  if (refusal) return refusal;

  const { courtId, startedAt, finishedAt = context.now } = match;
  const { status, winner, sets } = score;
  const edited = putRecords(social, [
    {
      ...createPendingRecord(match, context.now),
      status,
      winner,
      sets,
      courtId,
      startedAt,
      finishedAt,
    },
  ]);
  const description = describeResult(format, score, sideNames);
  const action = { type: 'record_result', description: `Recorded that ${description}` };
  const change = completeSocialChange(social, edited, action, context);

  const isLadderOutdated =
    social.config.format === 'ladder' &&
    social.status === 'live' &&
    match.winner !== winner &&
    listUnscoredRounds(edited)[0]?.number === match.round + 1;
  const notice = isLadderOutdated
    ? `Saved. Round ${match.round + 1} stays as drawn, unless you reshuffle it.`
    : `Saved: ${description}`;
  return { ...change, notice: change.notice ?? notice };
};

/** Deletes a result, which returns the match to its court's queue and reopens a finished event. */
export const clearSocialResult: Command<Social, { matchId: string }> = (
  social,
  { matchId },
  context,
) => {
  const match = social.matches[matchId];
  if (!hasScore(match)) return createRefusal('no_result', 'This match has no result to clear.');

  const edited: Social = {
    ...putRecords(social, [resetMatch(social, match, context.now)]),
    status: 'live',
    finishedAt: undefined,
  };
  const pairing = formatPairing(getSocialMatchDetails(social, matchId));
  const action = { type: 'clear_result', description: `Cleared the result of ${pairing}` };
  return {
    ...completeSocialChange(social, edited, action, context),
    warning: createClearWarning(pairing),
  };
};
