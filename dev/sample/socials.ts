import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { chunk, range } from 'es-toolkit';

import {
  closeEvent,
  createSocial,
  findCurrentRound,
  formatTime,
  getEntrySize,
  getMatchMinutes,
  recordSocialResult,
  SOCIAL_FORMATS,
  startPlay,
  toIsoDate,
  toTimestamp,
} from '../../src/rules';
import type {
  CommandContext,
  Player,
  Social,
  SocialConfig,
  Sport,
  Timestamp,
} from '../../src/rules';
import {
  advanceMinutes,
  applyCommand,
  createRandomScore,
  createSimulationContext,
} from './simulation';

interface SocialPlan extends Partial<SocialConfig> {
  players: Player[];
  courtCount: number;
  name?: string;
  sport?: Sport;
}

/** Creates a draft that is planned to start at `context.now`, with just enough time for its rounds. */
export function planSocial(
  { players, courtCount, name = 'Club Night', sport = 'tennis', ...options }: SocialPlan,
  context: CommandContext,
): Social {
  const config: SocialConfig = {
    format: 'mixin',
    rounds: 6,
    rankBy: 'wins',
    matchFormat: 'timed',
    ...options,
  };
  const entrySize = getEntrySize(SOCIAL_FORMATS[config.format].discipline);
  const avgMatchMin = getMatchMinutes(config.matchFormat);
  const input = {
    id: context.createId(),
    name,
    sport,
    config,
    entries: chunk(players, entrySize).map((entryPlayers) => ({ players: entryPlayers })),
    courtNames: range(courtCount).map((index) => `Court ${index + 1}`),
    date: toIsoDate(context.now),
    startTime: formatTime(context.now),
    finishTime: formatTime(addMinutes(context.now, config.rounds * avgMatchMin)),
    avgMatchMin,
  };
  return createSocial(input, context);
}

/** Starts play if necessary, then gives up to `roundCount` rounds random scores. */
export function playRounds(
  social: Social,
  context: CommandContext,
  roundCount = social.config.rounds,
): Social {
  let current =
    social.status === 'draft' ? applyCommand(social, startPlay, undefined, context) : social;
  for (let playedCount = 0; playedCount < roundCount; playedCount++) {
    advanceMinutes(context, current.avgMatchMin);
    for (const matchId of findCurrentRound(current)?.matchIds ?? []) {
      const score = createRandomScore(current.config.matchFormat, context.random);
      current = applyCommand(current, recordSocialResult, { matchId, score }, context);
    }
  }
  return current;
}

export function createSampleSocials(players: Player[], now: Timestamp): Social[] {
  const liveStart = roundToNearestMinutes(addMinutes(now, -40), {
    nearestTo: 5,
    roundingMethod: 'floor',
  });
  const liveContext = createSimulationContext(liveStart.getTime(), 201);
  const mixin = planSocial(
    { name: 'Padel Club Night', sport: 'padel', players: players.slice(26, 40), courtCount: 3 },
    liveContext,
  );

  const pastStart = toTimestamp(toIsoDate(addDays(now, -7)), '19:00');
  const pastContext = createSimulationContext(pastStart, 202);
  const ladder = planSocial(
    {
      name: 'Pickleball Ladder Night',
      sport: 'pickleball',
      players: players.slice(40, 56),
      courtCount: 4,
      format: 'ladder',
      matchFormat: 'game_11',
    },
    pastContext,
  );
  return [
    // The earlier creation time lists it after the live tournament.
    { ...playRounds(mixin, liveContext, 2), createdAt: pastStart },
    applyCommand(playRounds(ladder, pastContext), closeEvent, undefined, pastContext),
  ];
}
