import { planLeague } from '../../dev/sample/leagues';
import { createSamplePlayers } from '../../dev/sample/players';
import { createSimulationContext } from '../../dev/sample/simulation';
import {
  createBoxes,
  findEntryBox,
  getEntryName,
  listBoxPositions,
  listBoxTables,
  proposeChangeover,
  recordBoxResult,
  startNextPeriod,
} from '../../src/rules';
import { START_TIME } from './time';
import { createWin, runCommand } from './tournaments';

/** A draft league of sample players. `options` are those of `planLeague`. */
export function createDraftLeague(entryCount, options = {}) {
  const players = createSamplePlayers(entryCount * (options.discipline === 'doubles' ? 2 : 1));
  return planLeague({ players, ...options }, createSimulationContext(START_TIME));
}

export function createLiveLeague(entryCount, options?) {
  return runCommand(createDraftLeague(entryCount, options), startNextPeriod);
}

export function createNamedPlayer(name) {
  return { id: `player-${name}`, name, gender: 'x', archived: false, createdAt: START_TIME };
}

/**
 * A live league with boxes of `sizes` and no results. The first box holds A1, A2, … in starting
 * order, the second B1, B2, …, and each entry's id is its name.
 */
export function createLetteredLeague(sizes, options = {}) {
  const names = sizes.map((size, boxIndex) =>
    Array.from({ length: size }, (_, index) => `${'ABCDEFGH'[boxIndex]}${index + 1}`),
  );
  const ids = ['league', ...names.flat()];
  const draft = planLeague(
    { players: names.flat().map(createNamedPlayer), ...options },
    { ...createSimulationContext(START_TIME), createId: () => ids.shift() },
  );
  const [period] = draft.periods;
  const positions = listBoxPositions(draft.config.structure, sizes.length);
  return {
    ...draft,
    status: 'live',
    periods: [{ ...period, status: 'active' }],
    boxes: createBoxes(
      period.id,
      positions.map((position, index) => ({ ...position, entryIds: names[index] })),
    ),
  };
}

/** Records a 6–4 6–3 win for the first entry of each of `pairs`, in its current box. */
export function recordBoxWins(league, ...pairs) {
  return pairs.reduce((current, [a, b]) => {
    const boxId = findEntryBox(current, a).id;
    return runCommand(current, recordBoxResult, { boxId, a, b, score: createWin() });
  }, league);
}

/** Plays every remaining fixture, each won by the entry that is earlier in the starting order. */
export function playInStartingOrder(league) {
  const fixtures = listBoxTables(league).flatMap((table) => table.unplayedFixtures);
  return recordBoxWins(league, ...fixtures.map(({ a, b }) => [a, b]));
}

/** Each box's names, joined by spaces. */
export function formatBoxes(league, boxes) {
  return boxes.map((box) => box.entryIds.map((id) => getEntryName(league, id)).join(' '));
}

export function formatProposedBoxes(league) {
  return formatBoxes(league, proposeChangeover(league).boxes);
}

export function findProposedMove(league, entryId) {
  return proposeChangeover(league).moves.find((move) => move.entryId === entryId);
}
