import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { chunk, minBy } from 'es-toolkit';

import {
  closeEvent,
  createTournament,
  formatTime,
  getEntrySize,
  getMatchMinutes,
  getTournamentMatchDetails,
  recordResult,
  startPlay,
  toIsoDate,
  toTimestamp,
} from '../../src/rules';
import type {
  CommandContext,
  Player,
  Sport,
  Timestamp,
  Tournament,
  TournamentConfig,
} from '../../src/rules';
import {
  advanceMinutes,
  applyCommand,
  createRandomScore,
  createSimulationContext,
} from './simulation';

export interface TournamentPlan extends Partial<TournamentConfig> {
  players: Player[];
  name?: string;
  sport?: Sport;
  seedCount?: number;
  courtCount?: number;
  hours?: number;
  avgMatchMin?: number;
}

/** Creates a draft that is planned to start at `context.now`. The first entries are the seeds. */
export function planTournament(plan: TournamentPlan, context: CommandContext): Tournament {
  const {
    players,
    name = 'Club Championship',
    sport = 'tennis',
    seedCount = 2,
    courtCount = 4,
    hours = 8,
    avgMatchMin,
    ...options
  } = plan;
  const config: TournamentConfig = {
    format: 'knockout',
    discipline: 'singles',
    category: 'open',
    matchFormat: 'bo3',
    groupSize: 4,
    firstMatchConsolation: false,
    ...options,
  };
  const entries = chunk(players, getEntrySize(config.discipline)).map((entryPlayers, index) => ({
    players: entryPlayers,
    seed: index < seedCount ? index + 1 : undefined,
  }));
  return createTournament(
    {
      id: context.createId(),
      name,
      sport,
      config,
      entries,
      date: toIsoDate(context.now),
      startTime: formatTime(context.now),
      finishTime: formatTime(addHours(context.now, hours)),
      avgMatchMin: avgMatchMin ?? getMatchMinutes(config.matchFormat),
      courtNames: Array.from({ length: courtCount }, (_name, index) => `Court ${index + 1}`),
    },
    context,
  );
}

/** Starts play if necessary, then scores up to `matchCount` matches, the longest-running first. */
export function playMatches(
  tournament: Tournament,
  context: CommandContext,
  matchCount = Infinity,
): Tournament {
  let current =
    tournament.status === 'draft'
      ? applyCommand(tournament, startPlay, undefined, context)
      : tournament;
  for (let playedCount = 0; playedCount < matchCount; playedCount++) {
    const playingMatches = Object.values(current.matches).filter(
      ({ status }) => status === 'playing',
    );
    const match = minBy(playingMatches, ({ startedAt = 0 }) => startedAt);
    if (!match) break;
    advanceMinutes(context, Math.round(current.avgMatchMin / current.courts.length));
    const score = createRandomScore(
      getTournamentMatchDetails(current, match.id).format,
      context.random,
    );
    current = applyCommand(current, recordResult, { matchId: match.id, score }, context);
  }
  return current;
}

export function createSampleTournaments(players: Player[], now: Timestamp): Tournament[] {
  const createMorningContext = (dayOffset: number, seed: number): CommandContext =>
    createSimulationContext(toTimestamp(toIsoDate(addDays(now, dayOffset)), '10:00'), seed);

  function playToEnd(plan: TournamentPlan, context: CommandContext): Tournament {
    return applyCommand(
      playMatches(planTournament(plan, context), context),
      closeEvent,
      undefined,
      context,
    );
  }

  const liveContext = createSimulationContext(addHours(startOfHour(now), -2).getTime(), 101);
  const livePlan: TournamentPlan = {
    name: 'Winter Singles Cup',
    players: players.slice(0, 13),
    format: 'knockout_consolation',
    matchFormat: 'bo3_mtb',
    seedCount: 4,
    hours: 7,
  };
  return [
    playMatches(planTournament(livePlan, liveContext), liveContext, 6),
    planTournament(
      {
        name: 'Padel Mixed Doubles Open',
        sport: 'padel',
        players: players.slice(0, 48),
        format: 'knockout_consolation',
        discipline: 'doubles',
        category: 'mixed',
        matchFormat: 'one_set',
        seedCount: 8,
      },
      createMorningContext(7, 102),
    ),
    playToEnd(
      {
        name: 'Pickleball Compass',
        sport: 'pickleball',
        players: players.slice(20, 36),
        format: 'compass',
        matchFormat: 'game_15',
        seedCount: 4,
      },
      createMorningContext(-1, 103),
    ),
    playToEnd(
      {
        name: 'Ladies’ Autumn Round Robin',
        players: players.filter(({ gender }) => gender === 'f').slice(0, 10),
        category: 'ladies',
        format: 'rr_groups_finals',
        matchFormat: 'fast4',
        seedCount: 3,
      },
      createMorningContext(-60, 104),
    ),
  ];
}
