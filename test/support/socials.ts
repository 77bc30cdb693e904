import { createSamplePlayers } from '../../dev/sample/players';
import { createSimulationContext } from '../../dev/sample/simulation';
import { planSocial } from '../../dev/sample/socials';
import {
  findCurrentRound,
  generateRounds,
  listEntryIds,
  listRoundMatches,
  recordSocialResult,
  startPlay,
} from '../../src/rules';
import { START_TIME } from './time';
import { runCommand } from './tournaments';

/** Sample players with the given genders, as in "mmffx". */
export function createPlayersByGender(genders) {
  return createSamplePlayers(genders.length).map((player, index) => ({
    ...player,
    gender: genders[index],
  }));
}

/** A draft social. `options` are those of `planSocial`, with `randomSeed` for the search. */
export function createDraftSocial(playerCount, courtCount, { randomSeed = 1, ...options } = {}) {
  return planSocial(
    { players: createSamplePlayers(playerCount), courtCount, ...options },
    createSimulationContext(START_TIME, randomSeed),
  );
}

export function createLiveSocial(playerCount, courtCount, options?) {
  return runCommand(createDraftSocial(playerCount, courtCount, options), startPlay);
}

export function generateAll(social) {
  return runCommand(social, generateRounds, {});
}

export function createTimedScore(a, b) {
  const leader = a > b ? 'a' : 'b';
  return { status: 'done', winner: a === b ? undefined : leader, sets: [{ a, b }] };
}

export function scoreMatch(social, matchId, a = 6, b = 4) {
  return runCommand(social, recordSocialResult, { matchId, score: createTimedScore(a, b) });
}

/** Gives side A a 6–4 win in each match of the current round. */
export function scoreRound(social) {
  return findCurrentRound(social).matchIds.reduce(
    (state, matchId) => scoreMatch(state, matchId),
    social,
  );
}

/** The ids of the entries that play in a round, in court order. */
export function listPlayingIds(social, roundNumber) {
  return listRoundMatches(social, social.rounds[roundNumber - 1]).flatMap(listEntryIds);
}

/** The numbers of the generated rounds in which `entryId` plays or rests. */
export function listAttendedRounds(social, entryId) {
  return social.rounds
    .filter(({ number, restingIds }) =>
      [...listPlayingIds(social, number), ...restingIds].includes(entryId),
    )
    .map((round) => round.number);
}

export function findEntryId(social, playerId) {
  return Object.values(social.entries).find((entry) => entry.playerIds.includes(playerId)).id;
}
