import { createSamplePlayers } from '../../dev/sample/players';
import { applyCommand, createSimulationContext } from '../../dev/sample/simulation';
import { planTournament } from '../../dev/sample/tournaments';
import {
  closeEvent,
  findDrawMatch,
  getSlotEntryId,
  isUnfinished,
  recordResult,
  resolveDraw,
  startPlay,
} from '../../src/rules';
import { START_TIME } from './time';

/** A context whose ids differ from those of the events that `createDraft` makes. */
export function createContext(now = START_TIME) {
  return createSimulationContext(now, -1);
}

/** A draft tournament. `options` are those of `planTournament`, with `randomSeed` for the lots. */
export function createDraft(entryCount, { randomSeed = 1, ...options } = {}) {
  const players = createSamplePlayers(
    options.discipline === 'doubles' ? entryCount * 2 : entryCount,
  );
  return planTournament({ players, ...options }, createSimulationContext(START_TIME, randomSeed));
}

export function runCommand(event, command, input?, now = START_TIME) {
  return applyCommand(event, command, input, createContext(now));
}

export function createLive(entryCount, options?) {
  return runCommand(createDraft(entryCount, options), startPlay);
}

/** A 6–4 6–3 win for `winner`. */
export function createWin(winner = 'a') {
  const sets = [
    { a: 6, b: 4 },
    { a: 6, b: 3 },
  ];
  return {
    status: 'done',
    winner,
    sets: winner === 'a' ? sets : sets.map(({ a, b }) => ({ a: b, b: a })),
  };
}

export function recordWin(tournament, matchId, winner = 'a', now = START_TIME) {
  return runCommand(tournament, recordResult, { matchId, score: createWin(winner) }, now);
}

/** Gives side A each playable match whose id starts with `idPrefix`, until none is left. */
export function playAll(tournament, idPrefix = '') {
  const match = resolveDraw(tournament).find(
    (candidate) =>
      isUnfinished(candidate) &&
      candidate.status !== 'pending' &&
      candidate.node.id.startsWith(idPrefix),
  );
  return match ? playAll(recordWin(tournament, match.node.id), idPrefix) : tournament;
}

/** A tournament that side A won throughout, closed at `START_TIME`. */
export function createFinished(entryCount, options?) {
  return runCommand(playAll(createLive(entryCount, options)), closeEvent);
}

/** The entry ids on sides A and B. A bye or an undecided side is undefined. */
export function getSideIds(tournament, matchId) {
  const { a, b } = findDrawMatch(tournament, matchId);
  return [getSlotEntryId(a), getSlotEntryId(b)];
}

export function getMatchStatus(tournament, matchId) {
  return findDrawMatch(tournament, matchId).status;
}

export function listPlayingMatches(event) {
  return Object.values(event.matches).filter((match) => match.status === 'playing');
}

export function createNewcomer(id = 'newcomer', gender = 'f') {
  return { id, name: `Nia ${id}`, gender, archived: false, createdAt: START_TIME };
}

/** Records a walkover to `winner`, or a double walkover if `winner` is undefined. */
export function recordWalkover(tournament, matchId, winner, withdrawLoser = true) {
  return runCommand(tournament, recordResult, {
    matchId,
    score: { status: 'walkover', winner, sets: [] },
    withdrawLoser,
  });
}
