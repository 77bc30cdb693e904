import { chunk, difference, range, union, zip } from 'es-toolkit';

import { getAt, shuffleItems } from '../../common';
import type { Lineup, Matchup, Random } from '../../model';
import type { Attendance } from '../attendance';
import { annealRounds, type SearchResult } from './annealRounds';
import { countMeetings } from './countMeetings';
import { buildCyclicRounds } from './cyclicRounds';
import {
  getMinimumCost,
  getRoundCost,
  listPairCounts,
  type Meetings,
  type Slots,
} from './meetings';
import { planRests, type RestTiebreaker } from './planRests';

/** The fraction of a full cycle from which a cyclic schedule is a better start than a random one. */
const MIN_CYCLIC_FRACTION = 0.75;
const MAX_RETRY_COUNT = 7;

/** The input of one search. A player index is an index into `entryIds`. */
interface Problem extends Attendance {
  history: Lineup[];
  random: Random;
}

/** Plans the `roundCount` rounds after `history`: rests first, then partners, then opponents. */
export function planLineups(
  attendance: Attendance,
  history: Lineup[],
  roundCount: number,
  random: Random,
): Lineup[] {
  const lineups: Lineup[] = [];
  while (lineups.length < roundCount) {
    const problem = { ...attendance, history: [...history, ...lineups], random };
    const rounds = planCycle(problem, roundCount - lineups.length);
    lineups.push(...rounds.map((slots) => toLineup(attendance, slots)));
  }
  return lineups;
}

export function toLineup({ entryIds, sideSize }: Attendance, slots: Slots): Lineup {
  const playingIds = slots.map((player) => getAt(entryIds, player));
  const matchups = chunk(playingIds, 2 * sideSize).map((ids): Matchup => ({
    entryAIds: ids.slice(0, sideSize),
    entryBIds: ids.slice(sideSize),
  }));
  return { matchups, restingIds: difference(entryIds, playingIds) };
}

/**
 * Plans rounds until the least-used pairs run out, so that no repeat comes before it has to. The
 * search is repeated if its first round keeps a pair from the round just before.
 */
function planCycle(problem: Problem, maxRoundCount: number): Slots[] {
  const meetings = getMeetings(problem, problem.history);
  const { pairs: lastPairs } = getMeetings(problem, problem.history.slice(-1));
  const roundCount = Math.min(maxRoundCount, getCycleLength(problem, meetings));
  for (let retryCount = 0; ; retryCount++) {
    const rounds = searchRounds(problem, meetings, roundCount);
    const keepsPair = getRoundCost({ pairs: lastPairs }, getAt(rounds, 0)) > 0;
    if (!keepsPair || retryCount === MAX_RETRY_COUNT) return rounds;
  }
}

function getMeetings({ entryIds, pools, sideSize }: Attendance, history: Lineup[]): Meetings {
  const { pairs, opponents } = countMeetings(entryIds, history);
  // With fixed partners a pair of slots is a whole match, so its meetings are between opponents.
  if (sideSize === 1) return { pairs: opponents };
  if (pools.length === 1) return { pairs, opponents };

  const menCount = getAt(pools, 0).entryIds.length;
  for (const counts of pairs.slice(0, menCount)) counts.fill(Infinity, 0, menCount);
  for (const counts of pairs.slice(menCount)) counts.fill(Infinity, menCount);
  return { pairs, opponents };
}

function getCycleLength({ matchCount, sideSize }: Attendance, { pairs }: Meetings): number {
  const pairCounts = listPairCounts(pairs);
  const lowestCount = pairCounts.reduce((lowest, count) => Math.min(lowest, count));
  const leastUsedCount = pairCounts.filter((count) => count === lowestCount).length;
  return Math.max(1, Math.floor(leastUsedCount / (matchCount * sideSize)));
}

/**
 * Minimises repeated pairs, then repeated opponents. While there are enough unused pairs, a repeat
 * makes it try other equally fair rests.
 */
function searchRounds(problem: Problem, meetings: Meetings, roundCount: number): Slots[] {
  const { pools, random } = problem;
  const pairMeetings = { pairs: meetings.pairs };
  const searchPairs = (tiebreaker: RestTiebreaker): SearchResult =>
    annealRounds(createInitialRounds(problem, roundCount, tiebreaker), pairMeetings, random);

  let best = searchPairs('longestPlaying');
  const canRetry =
    pools.some(({ entryIds, restCount }) => restCount > 0 && 2 * restCount < entryIds.length) &&
    getMinimumCost(pairMeetings, best.rounds.flat().length) === 0;
  for (
    let retryCount = 0;
    canRetry && best.cost > 0 && retryCount < MAX_RETRY_COUNT;
    retryCount++
  ) {
    const result = searchPairs('random');
    if (result.cost < best.cost) best = result;
  }
  return meetings.opponents ? annealRounds(best.rounds, meetings, random).rounds : best.rounds;
}

function createInitialRounds(
  problem: Problem,
  roundCount: number,
  tiebreaker: RestTiebreaker,
): Slots[] {
  const { entryIds, pools, sideSize, history, random } = problem;
  const toPlayers = (ids: string[]): number[] => ids.map((id) => entryIds.indexOf(id));
  const plans = pools.map((pool) => ({
    players: shuffleItems(toPlayers(pool.entryIds), random),
    rests: planRests(pool, history, roundCount, random, tiebreaker).map(toPlayers),
  }));

  const { players, rests } = getAt(plans, 0);
  const restingPlayers = rests.flat();
  const isCyclic =
    sideSize === 2 &&
    pools.length === 1 &&
    getAt(pools, 0).restCount <= 1 &&
    new Set(restingPlayers).size === restingPlayers.length &&
    roundCount >= MIN_CYCLIC_FRACTION * players.length;
  if (isCyclic) return buildCyclicRounds(union(restingPlayers, players), roundCount, random);

  return range(roundCount).map((round) => {
    const playersByPool = plans.map((plan) =>
      shuffleItems(difference(plan.players, getAt(plan.rests, round)), random),
    );
    return zip(...playersByPool).flat();
  });
}
