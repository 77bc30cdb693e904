// The edits to a social's rounds that its commands are composed of.
import { omit } from 'es-toolkit';

import { getAt } from '../common';
import type {
  CommandContext,
  Lineup,
  Match,
  PlannedRound,
  Random,
  Social,
  SocialRound,
  Timestamp,
} from '../model';
import { createPendingRecord, listEntryIds, putRecords } from '../schedule';
import { fitsAttendance, getAttendance, isPresent, isValidSide, listSides } from './attendance';
import { planLadderLineup } from './rotation/planLadderLineup';
import { planLineups } from './rotation/planLineups';
import { countUngeneratedRounds, listLineups, listRoundMatches } from './rounds';

/** Generates up to `roundCount` rounds: at most one for a ladder, and none with too few players. */
export function appendRounds(
  social: Social,
  roundCount: number,
  { now, random }: CommandContext,
): Social {
  const plannedRounds = getPlannedRounds(social, random);
  return plannedRounds
    .slice(0, roundCount)
    .reduce((state, plannedRound) => appendRound(state, plannedRound, now), {
      ...social,
      plannedRounds: plannedRounds.slice(roundCount),
    });
}

/** Returns the stored plan if it is still valid, and otherwise searches for a new one. */
function getPlannedRounds(social: Social, random: Random): PlannedRound[] {
  const attendance = getAttendance(social);
  const roundCount = countUngeneratedRounds(social);
  if (attendance.matchCount === 0) return [];
  const isPlanValid =
    social.plannedRounds.length === roundCount &&
    social.plannedRounds.every((lineup) => fitsAttendance(social, attendance, lineup));
  if (isPlanValid) return social.plannedRounds;

  const lineups =
    social.config.format === 'ladder'
      ? [planLadderLineup(social, attendance, random)]
      : planLineups(attendance, listLineups(social), roundCount, random);
  return lineups.map((lineup, index) => {
    const number = social.rounds.length + index + 1;
    return { ...lineup, id: `R${number}`, number };
  });
}

function appendRound(social: Social, plannedRound: PlannedRound, now: Timestamp): Social {
  const { id, number, matchups, restingIds } = plannedRound;
  const courts = social.courts.filter((court) => court.available);
  const matches = matchups.map((matchup, index) => ({
    ...createPendingRecord({ ...matchup, id: `${id}-${index + 1}`, round: number }, now),
    courtId: getAt(courts, index).id,
  }));
  const round = { id, number, matchIds: matches.map((match) => match.id), restingIds };
  return putRecords({ ...social, rounds: [...social.rounds, round] }, matches);
}

/** Discards the plan, and generates the rounds from `firstNumber` on again. They must be unscored. */
export function regenerateRounds(
  social: Social,
  firstNumber: number,
  context: CommandContext,
): Social {
  const discardedRounds = social.rounds.slice(firstNumber - 1);
  const truncated: Social = {
    ...social,
    rounds: social.rounds.slice(0, firstNumber - 1),
    plannedRounds: [],
    matches: omit(
      social.matches,
      discardedRounds.flatMap((round) => round.matchIds),
    ),
  };
  if (discardedRounds.length === 0) return truncated;
  return appendRounds(truncated, discardedRounds.length, context);
}

export function putRound(social: Social, round: SocialRound): Social {
  return { ...social, rounds: social.rounds.map((old) => (old.id === round.id ? round : old)) };
}

/** Makes `match` pending again, on the same court. */
export function resetMatch(social: Social, match: Match, now: Timestamp): Match {
  const { courtId, scheduledAt } = match;
  const isCourtAvailable = social.courts.some((court) => court.id === courtId && court.available);
  const record = createPendingRecord(match, now);
  return isCourtAvailable ? { ...record, courtId, scheduledAt } : record;
}

export type EntryIdPair = [string, string];

function exchangeIds(entryIds: string[], [firstId, secondId]: EntryIdPair): string[] {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return entryIds.map((entryId) => replacements[entryId] ?? entryId);
}

/** Whether the sides of the two entries are still valid after they are exchanged in `lineup`. */
export function canExchangeEntries(social: Social, lineup: Lineup, pair: EntryIdPair): boolean {
  return listSides(lineup)
    .filter((side) => side.some((entryId) => pair.includes(entryId)))
    .every((side) => isValidSide(social, exchangeIds(side, pair)));
}

/** Exchanges two entries in `round` and restarts their matches. An absent entry gets no rest. */
export function exchangeEntries(
  social: Social,
  round: SocialRound,
  pair: EntryIdPair,
  now: Timestamp,
): Social {
  const matches = listRoundMatches(social, round)
    .filter((match) => listEntryIds(match).some((entryId) => pair.includes(entryId)))
    .map((match) => ({
      ...resetMatch(social, match, now),
      entryAIds: exchangeIds(match.entryAIds, pair),
      entryBIds: exchangeIds(match.entryBIds, pair),
    }));
  const restingIds = exchangeIds(round.restingIds, pair).filter(
    (entryId) => !pair.includes(entryId) || isPresent(social.entries[entryId]),
  );
  return putRound(putRecords(social, matches), { ...round, restingIds });
}
