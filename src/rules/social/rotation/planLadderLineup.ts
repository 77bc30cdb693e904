import { difference, partition, range, sortBy } from 'es-toolkit';

import { getAt } from '../../common';
import { sortByStrength } from '../../entries';
import { getEntryPlayers } from '../../events';
import {
  hasScore,
  SIDES,
  type Lineup,
  type Match,
  type Random,
  type Side,
  type Social,
} from '../../model';
import { listEntryIds } from '../../schedule';
import type { Attendance } from '../attendance';
import { listLineups, listRoundMatches } from '../rounds';
import { countMeetings } from './countMeetings';
import { getRoundCost, type Meetings, type Slots } from './meetings';
import { toLineup } from './planLineups';
import { planRests } from './planRests';

const PLAYERS_PER_COURT = 4;

/** The ways to pair four players. The first, highest with lowest, is preferred on equal cost. */
const SPLITS = [
  [0, 3, 1, 2],
  [0, 2, 1, 3],
  [0, 1, 2, 3],
];

/**
 * Plans a ladder's next round: chooses rests, moves winners up and losers down, and splits partners.
 * Players who were off court fill the vacancies, in order of their last court and then of strength.
 */
export function planLadderLineup(social: Social, attendance: Attendance, random: Random): Lineup {
  const { entryIds, pools, matchCount } = attendance;
  const history = listLineups(social);
  const restingIds = planRests(getAt(pools, 0), history, 1, random).flat();
  const earnedCourts = getEarnedCourts(social);
  const getCourtIndex = (entryId: string): number => earnedCourts.get(entryId) ?? matchCount;

  const playingIds = sortByStrength(
    difference(entryIds, restingIds),
    (entryId) => getEntryPlayers(social, entryId),
    random,
  ).sort((first, second) => getCourtIndex(first) - getCourtIndex(second));
  const lastPlayingIds = new Set(history.at(-1)?.matchups.flatMap(listEntryIds));
  const [movingIds, joiningIds] = partition(playingIds, (entryId) => lastPlayingIds.has(entryId));

  const meetings = countMeetings(entryIds, history);
  const lastMeetings = { pairs: countMeetings(entryIds, history.slice(-1)).pairs };
  const slots = range(matchCount).flatMap((courtIndex) => {
    const dueCount = movingIds.filter((entryId) => getCourtIndex(entryId) <= courtIndex).length;
    const vacancyIds = joiningIds.splice(0, Math.max(0, PLAYERS_PER_COURT - dueCount));
    const courtIds = [...movingIds.splice(0, PLAYERS_PER_COURT - vacancyIds.length), ...vacancyIds];
    const players = courtIds.map((entryId) => entryIds.indexOf(entryId));
    return splitPartners(players, meetings, lastMeetings);
  });
  return toLineup(attendance, slots);
}

/** By entry id, the court index that its latest match earned. A top-court winner has −1. */
function getEarnedCourts(social: Social): Map<string, number> {
  const courtIndexes = new Map<string, number>();
  for (const round of social.rounds) {
    listRoundMatches(social, round).forEach((match, courtIndex) => {
      for (const side of SIDES) {
        for (const entryId of side === 'a' ? match.entryAIds : match.entryBIds) {
          courtIndexes.set(entryId, courtIndex + getCourtOffset(match, side));
        }
      }
    });
  }
  return courtIndexes;
}

function getCourtOffset(match: Match, side: Side): number {
  if (!hasScore(match)) return 0;
  return match.winner === side ? -1 : 1;
}

function splitPartners(players: number[], meetings: Meetings, lastMeetings: Meetings): Slots {
  const splits = SPLITS.map((split) => split.map((index) => getAt(players, index)));
  const sortedSplits = sortBy(splits, [
    (slots) => getRoundCost(lastMeetings, slots),
    (slots) => getRoundCost(meetings, slots),
  ]);
  return getAt(sortedSplits, 0);
}
