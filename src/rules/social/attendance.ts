// Who is available for the next round, and how many of them the courts can take.
import { xor } from 'es-toolkit';

import { formatCount, getAt } from '../common';
import { canPartner, splitByGender } from '../entries';
import { getEntryPlayers } from '../events';
import { createRefusal } from '../model';
import type { Entry, Lineup, Refusal, Social } from '../model';
import { listEntryIds } from '../schedule';

/** Entries that rotate through the same slots: everyone or, in mixed doubles, one gender. */
export interface Pool {
  /** "players", "pairs", "men" or "women" */
  label: string;
  entryIds: string[];
  entriesPerMatch: number;
  restCount: number;
}

export interface Attendance {
  /** The ids of every pool, concatenated. */
  entryIds: string[];
  pools: Pool[];
  /** The number of entries on one side of a match. */
  sideSize: 1 | 2;
  /** The number of matches in a round. Zero when there are too few players. */
  matchCount: number;
}

/** Why someone has to rest in consecutive rounds. */
export interface RestProblem {
  title: string;
  message: string;
  /** The number of courts that would solve it. Absent when more courts would not help. */
  requiredCourtCount?: number;
}

export function isPresent(entry: Entry | undefined): boolean {
  return entry !== undefined && entry.checkedIn && !entry.withdrawn;
}

export function getAttendance(social: Social): Attendance {
  const groups = groupPresentEntries(social);
  const courtCount = social.courts.filter((court) => court.available).length;
  const matchCount = Math.min(courtCount, ...groups.map(getMaxMatchCount));
  return {
    entryIds: groups.flatMap((group) => group.entryIds),
    pools: groups.map((group) => ({
      ...group,
      restCount: group.entryIds.length - matchCount * group.entriesPerMatch,
    })),
    sideSize: social.config.format === 'fixed' ? 1 : 2,
    matchCount,
  };
}

type EntryGroup = Omit<Pool, 'restCount'>;

function groupPresentEntries(social: Social): EntryGroup[] {
  // Sorted, because the key order of `entries` must not affect a seeded search.
  const entryIds = Object.keys(social.entries)
    .filter((entryId) => isPresent(social.entries[entryId]))
    .sort();
  if (social.config.format === 'fixed') return [{ label: 'pairs', entryIds, entriesPerMatch: 2 }];
  if (social.config.format !== 'mixed') return [{ label: 'players', entryIds, entriesPerMatch: 4 }];

  const players = entryIds.flatMap((entryId) => getEntryPlayers(social, entryId));
  return splitByGender(players).map((genderPlayers, index) => ({
    label: index === 0 ? 'men' : 'women',
    entryIds: genderPlayers.map((player) => getAt(entryIds, players.indexOf(player))),
    entriesPerMatch: 2,
  }));
}

function getMaxMatchCount({ entryIds, entriesPerMatch }: EntryGroup): number {
  return Math.floor(entryIds.length / entriesPerMatch);
}

/** Returns the refusal for a social that cannot fill one court. */
export function validateAttendance(social: Social): Refusal | undefined {
  const pool = getAttendance(social).pools.find((candidate) => getMaxMatchCount(candidate) === 0);
  if (!pool) return undefined;
  return createRefusal(
    'too_few_players',
    `A round needs at least ${pool.entriesPerMatch} ${pool.label}, and you have ${pool.entryIds.length}.`,
  );
}

/** Consecutive rests are unavoidable when more than half of a pool rests. */
export function findRestProblem(social: Social): RestProblem | undefined {
  const { pools, matchCount } = getAttendance(social);
  const [pool] = pools
    .filter(({ entryIds, restCount }) => 2 * restCount > entryIds.length)
    .sort((first, second) => second.restCount - first.restCount);
  if (!pool || matchCount === 0) return undefined;

  const title = 'Some will rest twice running';
  const cause = `${pool.restCount} of the ${pool.entryIds.length} ${pool.label} must rest each round.`;
  const requiredCourtCount = Math.ceil(pool.entryIds.length / (2 * pool.entriesPerMatch));
  if (pools.some((candidate) => getMaxMatchCount(candidate) < requiredCourtCount)) {
    return {
      title,
      message: `${cause} The numbers of men and women are too uneven for mixed doubles.`,
    };
  }
  return {
    title,
    message: `${cause} With ${formatCount(requiredCourtCount, 'court')}, nobody would wait two rounds.`,
    requiredCourtCount,
  };
}

/** Whether the format allows `entryIds` to be one side of a match. */
export function isValidSide(social: Social, entryIds: string[]): boolean {
  if (social.config.format !== 'mixed') return true;
  const players = entryIds.flatMap((entryId) => getEntryPlayers(social, entryId));
  return canPartner('mixed', getAt(players, 0), getAt(players, 1));
}

export function listSides({ matchups }: Lineup): string[][] {
  return matchups.flatMap(({ entryAIds, entryBIds }) => [entryAIds, entryBIds]);
}

export function listLineupEntryIds({ matchups, restingIds }: Lineup): string[] {
  return [...matchups.flatMap(listEntryIds), ...restingIds];
}

/** Whether `lineup` suits the players and courts that `attendance` describes. */
export function fitsAttendance(social: Social, attendance: Attendance, lineup: Lineup): boolean {
  return (
    lineup.matchups.length === attendance.matchCount &&
    xor(listLineupEntryIds(lineup), attendance.entryIds).length === 0 &&
    listSides(lineup).every((side) => isValidSide(social, side))
  );
}
