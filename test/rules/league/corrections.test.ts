import {
  applyCorrectionMoves,
  declineCorrectionMoves,
  listCorrectionMoves,
  listPeriodBoxes,
  planNextPeriod,
  recordBoxResult,
  startNextPeriod,
} from '../../../src/rules';
import { createLetteredLeague, formatBoxes, playInStartingOrder } from '../../support/leagues';
import { createWin, runCommand } from '../../support/tournaments';

const firstPeriod = playInStartingOrder(createLetteredLeague([4, 6]));
const secondPeriod = runCommand(firstPeriod, startNextPeriod);

/** Corrects a result of the first period's bottom box to a win for `a`. */
function correctResult(league, a, b) {
  const boxId = firstPeriod.boxes[1].id;
  return runCommand(league, recordBoxResult, { boxId, a, b, score: createWin() });
}

test('a correction that changes who should have gone up offers the exchange', () => {
  expect(listCorrectionMoves(correctResult(secondPeriod, 'B3', 'B2'))).toMatchObject([
    { entryId: 'B3', kind: 'up', reason: 'Finished 2nd in Box 2 after a corrected result' },
    { entryId: 'B2', kind: 'down', reason: 'Finished 3rd in Box 2 after a corrected result' },
  ]);
});

test('a correction within the promotion places offers nothing', () => {
  expect(listCorrectionMoves(correctResult(secondPeriod, 'B2', 'B1'))).toEqual([]);
});

test('a correction offers nothing if the overtaking entry filled a vacancy in the same box', () => {
  const withVacancy = runCommand(firstPeriod, planNextPeriod, { entryId: 'A1', plan: 'leave' });
  const league = correctResult(runCommand(withVacancy, startNextPeriod), 'B3', 'B2');

  expect(listCorrectionMoves(league)).toEqual([]);
});

test('accepting the offer exchanges the entries in the current period', () => {
  const league = runCommand(correctResult(secondPeriod, 'B3', 'B2'), applyCorrectionMoves);

  expect(formatBoxes(league, listPeriodBoxes(league))).toEqual([
    'A1 A2 B1 B3',
    'A3 A4 B4 B5 B6 B2',
  ]);
});

test('a declined offer is not made again', () => {
  const league = runCommand(correctResult(secondPeriod, 'B3', 'B2'), declineCorrectionMoves);

  expect(listCorrectionMoves(league)).toEqual([]);
});
