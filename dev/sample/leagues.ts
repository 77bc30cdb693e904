// Leagues made through the real commands, for the sample club, the tests and the benchmark.
import { minutesInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { chunk } from 'es-toolkit';

import {
  addJoiner,
  createLeague,
  DEFAULT_POINTS,
  getAt,
  getEntrySize,
  listBoxTables,
  listPeriodBoxes,
  moveMember,
  planNextPeriod,
  recordBoxResult,
  refreshLeague,
  startNextPeriod,
  toIsoDate,
} from '../../src/rules';
import type {
  CommandContext,
  League,
  LeagueConfig,
  Player,
  Sport,
  Timestamp,
} from '../../src/rules';
import {
  advanceMinutes,
  applyCommand,
  createRandomScore,
  createSimulationContext,
} from './simulation';

const PERIOD_DAYS = 42;

const DEFAULT_CONFIG: LeagueConfig = {
  structure: 'boxes',
  discipline: 'singles',
  boxSize: 6,
  moveCount: 2,
  periodDays: PERIOD_DAYS,
  matchFormat: 'bo3_mtb',
  points: DEFAULT_POINTS,
  minMatchCount: 0,
};

interface LeaguePlan extends Partial<LeagueConfig> {
  players: Player[];
  name?: string;
  sport?: Sport;
}

/** A draft league that starts on the day of `context.now`. Doubles pairs are consecutive players. */
export function planLeague(
  { players, name = 'Club boxes', sport = 'tennis', ...options }: LeaguePlan,
  context: CommandContext,
): League {
  const config = { ...DEFAULT_CONFIG, ...options };
  const entries = chunk(players, getEntrySize(config.discipline)).map((pair) => ({
    players: pair,
  }));
  const date = toIsoDate(context.now);
  return createLeague({ id: context.createId(), name, sport, date, entries, config }, context);
}

/** Gives each unplayed fixture of the current period a random score, with `probability`. */
export function playFixtures(league: League, probability: number, context: CommandContext): League {
  const fixtures = listBoxTables(league)
    .flatMap((table) => table.unplayedFixtures)
    .filter(() => context.random() < probability);
  // Each command copies `matches`, so the existing results are set aside and merged back once.
  let played: League = { ...league, matches: {} };
  for (const fixture of fixtures) {
    const score = createRandomScore(league.config.matchFormat, context.random);
    played = applyCommand(played, recordBoxResult, { ...fixture, score }, context);
  }
  return { ...league, matches: { ...league.matches, ...played.matches } };
}

/** Advances `context.now` by `dayCount` days and locks the periods that fall due. */
export function advanceDays(league: League, dayCount: number, context: CommandContext): League {
  advanceMinutes(context, dayCount * minutesInDay);
  return refreshLeague(league, context)?.event ?? league;
}

/** Starts the next period, plays about half of its fixtures and advances by `dayCount` days. */
export function playPeriod(
  league: League,
  context: CommandContext,
  dayCount = PERIOD_DAYS,
): League {
  const started = applyCommand(league, startNextPeriod, undefined, context);
  return advanceDays(playFixtures(started, 0.5, context), dayCount, context);
}

function getMemberId(league: League, boxIndex: number, memberIndex: number): string {
  return getAt(getAt(listPeriodBoxes(league), boxIndex).entryIds, memberIndex);
}

/** Singles in its fourth period, with two joiners, a leaver, an injury and a move behind it. */
function createClassicLeague(players: Player[], now: Timestamp): League {
  const elapsedDays = 33;
  const context = createSimulationContext(
    subDays(now, 3 * PERIOD_DAYS + elapsedDays).getTime(),
    41,
  );
  const draft = planLeague({ name: 'Singles boxes', players: players.slice(12, 40) }, context);

  let league = playPeriod(playPeriod(draft, context), context);
  const leaverId = getMemberId(league, 1, 2);
  league = applyCommand(league, planNextPeriod, { entryId: leaverId, plan: 'leave' }, context);
  league = applyCommand(league, addJoiner, { players: players.slice(40, 41) }, context);

  league = playPeriod(league, context);
  const injuredId = getMemberId(league, 2, 3);
  league = applyCommand(league, planNextPeriod, { entryId: injuredId, plan: 'sit_out' }, context);
  league = applyCommand(league, addJoiner, { players: players.slice(41, 42) }, context);

  league = playPeriod(league, context, elapsedDays);
  const move = { entryId: getMemberId(league, 4, 0), boxId: getAt(listPeriodBoxes(league), 3).id };
  return applyCommand(league, moveMember, move, context);
}

/** Padel pairs on three levels, with the third period due for its changeover. */
function createPyramidLeague(players: Player[], now: Timestamp): League {
  const context = createSimulationContext(subDays(now, 3 * PERIOD_DAYS).getTime(), 42);
  const draft = planLeague(
    {
      name: 'Padel pyramid',
      sport: 'padel',
      structure: 'pyramid',
      discipline: 'doubles',
      boxSize: 4,
      moveCount: 1,
      players,
    },
    context,
  );
  return playPeriod(playPeriod(playPeriod(draft, context), context), context);
}

export function createSampleLeagues(players: Player[], now: Timestamp): League[] {
  return [createClassicLeague(players, now), createPyramidLeague(players, now)];
}
