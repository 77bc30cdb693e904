import {
  addJoiner,
  editLeagueDetails,
  getEntryPlayers,
  moveInReview,
  planNextPeriod,
  proposeChangeover,
  rebalanceReview,
  resetReview,
  setNextPeriodEnd,
  startNextPeriod,
} from '../../../src/rules';
import {
  createDraftLeague,
  createLetteredLeague,
  createLiveLeague,
  createNamedPlayer,
  formatProposedBoxes,
  recordBoxWins,
} from '../../support/leagues';
import { createContext, runCommand } from '../../support/tournaments';

function moveToBox(league, entryId, boxIndex) {
  const boxId = proposeChangeover(league).boxes[boxIndex].id;
  return runCommand(league, moveInReview, { entryId, boxId });
}

test('a manual move displaces nobody else', () => {
  const league = moveToBox(createLetteredLeague([5, 5]), 'B5', 0);

  expect(formatProposedBoxes(league)).toEqual(['A1 A2 A3 B1 B2 B5', 'A4 A5 B3 B4']);
});

test('a manual move leaves the current boxes alone', () => {
  const league = createLetteredLeague([5, 5]);

  expect(moveToBox(league, 'B5', 0).boxes).toBe(league.boxes);
});

test('moving an entry back to its proposed box deletes the edit', () => {
  const league = moveToBox(moveToBox(createLetteredLeague([5, 5]), 'B5', 0), 'B5', 1);

  expect(league.reviewEdits).toEqual({});
});

test('a new result refreshes the proposal and keeps the manual moves', () => {
  const league = recordBoxWins(moveToBox(createLetteredLeague([5, 5]), 'A2', 1), ['B5', 'B4']);

  expect(formatProposedBoxes(league)).toEqual(['A1 A3 B5 B4', 'A2 A4 A5 B1 B2 B3']);
});

test('a period cannot start while a manual move leaves a box too small', () => {
  const league = moveToBox(createLetteredLeague([4, 5]), 'A2', 1);

  expect(startNextPeriod(league, undefined, createContext()).message).toBe(
    'Box 1 would have 3. A box should have 4 to 8 players.',
  );
});

test('fixing the sizes keeps the manual moves', () => {
  const league = moveToBox(createLetteredLeague([4, 5]), 'A2', 1);
  const fixed = runCommand(league, rebalanceReview, { evenOut: false });

  expect(formatProposedBoxes(fixed)).toEqual(['A1 B1 B2 B3', 'A2 A3 A4 B4 B5']);
});

test('evening out gives the sizes that splitting gives', () => {
  const league = runCommand(createLetteredLeague([4, 8, 5]), rebalanceReview, { evenOut: true });

  expect(formatProposedBoxes(league)).toEqual([
    'A1 A2 B1 B2 B3 B4',
    'A3 A4 B5 B6 C1 C2',
    'B7 B8 C3 C4 C5',
  ]);
});

test('evening out a pyramid moves an entry across its level', () => {
  const pyramid = createLetteredLeague([5, 4, 6], {
    structure: 'pyramid',
    boxSize: 5,
    moveCount: 1,
  });
  const league = runCommand(pyramid, rebalanceReview, { evenOut: true });

  expect(formatProposedBoxes(league)).toEqual([
    'A1 A2 A3 B1 C1',
    'A4 B2 B3 B4 C6',
    'A5 C2 C3 C4 C5',
  ]);
});

test('a reset restores the proposal and deletes the joiners', () => {
  const league = createLetteredLeague([5, 5]);
  const edited = runCommand(moveToBox(league, 'B5', 0), addJoiner, {
    players: [createNamedPlayer('New')],
  });
  const reset = runCommand(edited, resetReview);

  expect(proposeChangeover(reset)).toEqual(proposeChangeover(league));
  expect(reset.entries).toEqual(league.entries);
});

test('the first period starts with the reviewed boxes and no promotions', () => {
  const draft = createDraftLeague(10, { boxSize: 5 });
  const [topIds, [movedId, ...bottomIds]] = draft.boxes.map((box) => box.entryIds);
  const league = runCommand(moveToBox(draft, movedId, 0), startNextPeriod);

  expect(league.boxes.map((box) => box.entryIds)).toEqual([[...topIds, movedId], bottomIds]);
});

test('the next period runs from the day it is started to the chosen end', () => {
  const league = runCommand(createLetteredLeague([4]), setNextPeriodEnd, { end: '2027-03-31' });
  const started = runCommand(league, startNextPeriod, undefined, Date.parse('2027-02-21T12:00Z'));

  expect(started.periods).toMatchObject([
    { start: '2027-01-09', end: '2027-02-19', status: 'closed' },
    { start: '2027-02-21', end: '2027-03-31', status: 'active' },
  ]);
});

test('a joiner is refused when the league has 200 entries', () => {
  const input = { players: [createNamedPlayer('New')] };

  expect(addJoiner(createLiveLeague(200), input, createContext()).code).toBe('league_full');
});

describe('a player who changes partner', () => {
  const league = createLiveLeague(5, { discipline: 'doubles' });
  const [entryId] = league.boxes[0].entryIds;
  const players = [getEntryPlayers(league, entryId)[0], createNamedPlayer('New')];
  const leaving = runCommand(league, planNextPeriod, { entryId, plan: 'leave' });
  const rejoined = runCommand(leaving, addJoiner, { players });

  test('can leave and join in one changeover', () => {
    expect(startNextPeriod(rejoined, undefined, createContext()).ok).toBe(true);
  });

  test('cannot start a period in both pairs', () => {
    const staying = runCommand(rejoined, planNextPeriod, { entryId, plan: 'play' });

    expect(startNextPeriod(staying, undefined, createContext()).code).toBe('already_entered');
  });
});

test('the first period keeps an end date that was edited in the draft', () => {
  const draft = runCommand(createDraftLeague(8), editLeagueDetails, {
    name: 'Boxes',
    end: '2027-03-31',
  });

  expect(runCommand(draft, startNextPeriod).periods[0].end).toBe('2027-03-31');
});
