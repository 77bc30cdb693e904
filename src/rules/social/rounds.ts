// Queries over a social's generated rounds.
import { getById, memoizeByIdentity } from '../common';
import { hasScore, type Lineup, type Match, type Social, type SocialRound } from '../model';
import { listEntryIds } from '../schedule';
import { fitsAttendance, getAttendance, isPresent } from './attendance';

export function listRoundMatches(social: Social, round: SocialRound): Match[] {
  return round.matchIds.map((matchId) => getById(social.matches, matchId));
}

export function getLineup(social: Social, round: SocialRound): Lineup {
  return { matchups: listRoundMatches(social, round), restingIds: round.restingIds };
}

export function listLineups(social: Social): Lineup[] {
  return social.rounds.map((round) => getLineup(social, round));
}

export function findEntryMatch(
  social: Social,
  round: SocialRound,
  entryId: string,
): Match | undefined {
  return listRoundMatches(social, round).find((match) => listEntryIds(match).includes(entryId));
}

export function listPlayingEntryIds(social: Social): string[] {
  return Object.values(social.matches)
    .filter((match) => match.status === 'playing')
    .flatMap(listEntryIds);
}

/** The earliest round that has a match without a score. */
export function findCurrentRound(social: Social): SocialRound | undefined {
  return social.rounds.find((round) => !listRoundMatches(social, round).every(hasScore));
}

function listRoundsAfter(social: Social, predicate: (match: Match) => boolean): SocialRound[] {
  const matches = Object.values(social.matches).filter(predicate);
  return social.rounds.slice(Math.max(0, ...matches.map((match) => match.round)));
}

/** The rounds after the last one with a score. Only these can be reshuffled or swapped. */
export const listUnscoredRounds = memoizeByIdentity((social: Social): SocialRound[] =>
  listRoundsAfter(social, hasScore),
);

/** The rounds after the last one with a score or a match on court. */
export function listUnstartedRounds(social: Social): SocialRound[] {
  return listRoundsAfter(social, (match) => match.status !== 'pending');
}

export function countUngeneratedRounds(social: Social): number {
  return social.config.rounds - social.rounds.length;
}

/** A ladder's next round depends on the results of the round before. */
export function canGenerateAhead(social: Social): boolean {
  return social.config.format !== 'ladder' && countUngeneratedRounds(social) > 0;
}

/** The first round that needs a reshuffle: it waits for an absentee, or omits a player or court. */
export function findOutdatedRound(social: Social): SocialRound | undefined {
  const attendance = getAttendance(social);
  const unstartedRounds = listUnstartedRounds(social);
  const isBlocked = (match: Match): boolean =>
    match.status === 'pending' && !listEntryIds(match).every((id) => isPresent(social.entries[id]));
  if (attendance.matchCount === 0) return undefined;
  return listUnscoredRounds(social).find((round) =>
    unstartedRounds.includes(round)
      ? !fitsAttendance(social, attendance, getLineup(social, round))
      : listRoundMatches(social, round).some(isBlocked),
  );
}

/** "round 3" or "rounds 3–6": the generated rounds from `firstNumber` on. */
export function formatRoundsFrom(social: Social, firstNumber: number): string {
  const lastNumber = social.rounds.length;
  return firstNumber < lastNumber ? `rounds ${firstNumber}–${lastNumber}` : `round ${firstNumber}`;
}
