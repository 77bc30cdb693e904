import { clearResult, hasScore, recordResult, resolveDraw } from '../../../src/rules';
import { parseSets } from '../../support/parseSets';
import {
  createContext,
  createDraft,
  createFinished,
  createLive,
  createWin,
  getSideIds,
  playAll,
  recordWalkover,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const CONSOLATION = { format: 'knockout_consolation' };

function listScoredIds(tournament) {
  return Object.values(tournament.matches)
    .filter(hasScore)
    .map(({ id }) => id);
}

describe('correcting the games but not the winner', () => {
  const score = { status: 'done', winner: 'a', sets: parseSets('6-4 6-4') };
  const outcome = recordResult(
    createFinished(8, CONSOLATION),
    { matchId: 'main-R1-1', score },
    createContext(),
  );

  test('resets nothing and does not warn', () => {
    expect(listScoredIds(outcome.event)).toHaveLength(10);
    expect(outcome.warning).toBeUndefined();
  });

  test('leaves the event finished', () => {
    expect(outcome.event.status).toBe('finished');
  });
});

describe('reversing a first-round winner in a finished draw of 8', () => {
  const finished = createFinished(8, CONSOLATION);
  const outcome = recordResult(
    finished,
    { matchId: 'main-R1-1', score: createWin('b') },
    createContext(),
  );

  test('warns of one semi-final in each draw and both finals', () => {
    expect(outcome.warning.details.map((detail) => detail.split(':')[0])).toEqual([
      'Semi-final',
      'Final',
      'Consolation semi-final',
      'Consolation final',
    ]);
  });

  test.each(['main-R1-2', 'main-R1-3', 'main-R1-4', 'main-R2-2', 'cons-R1-2'])(
    'leaves %s unchanged',
    (matchId) => {
      expect(outcome.event.matches[matchId]).toBe(finished.matches[matchId]);
    },
  );

  test('makes the event live again', () => {
    expect(outcome.event).toMatchObject({ status: 'live', finishedAt: undefined });
  });

  test('deletes the reset results for good', () => {
    expect(listScoredIds(recordWin(outcome.event, 'main-R1-1', 'a'))).toHaveLength(6);
  });
});

test('the warning names a dependent match that is on court', () => {
  const tournament = playAll(createLive(4, { courtCount: 1 }), 'main-R1');
  const outcome = recordResult(
    tournament,
    { matchId: 'main-R1-1', score: createWin('b') },
    createContext(),
  );
  expect(outcome.warning.details).toEqual([
    expect.stringMatching(/^Final: Amara Okafor v .+, now on Court 1$/),
  ]);
});

test('clearing every result gives back the fresh draw with its byes', () => {
  const fresh = createLive(13, CONSOLATION);
  let tournament = playAll(fresh);
  while (listScoredIds(tournament).length > 0) {
    tournament = runCommand(tournament, clearResult, { matchId: listScoredIds(tournament)[0] });
  }
  const listSides = (state) =>
    resolveDraw(state).map(({ node, a, b }) => [node.id, a.kind, a.entryId, b.kind, b.entryId]);
  expect(listSides(tournament)).toEqual(listSides(fresh));
});

test('reversing a walkover withdraws the other side instead', () => {
  const tournament = recordWalkover(
    recordWalkover(createLive(4), 'main-R1-1', 'a'),
    'main-R1-1',
    'b',
  );
  expect(
    getSideIds(tournament, 'main-R1-1').map((entryId) => tournament.entries[entryId].withdrawn),
  ).toEqual([true, false]);
});

test('clearing a walkover reinstates the side that gave it', () => {
  const tournament = runCommand(recordWalkover(createLive(4), 'main-R1-1', 'a'), clearResult, {
    matchId: 'main-R1-1',
  });
  expect(tournament.matches['main-R1-1'].status).toBe('playing');
});

test.each([
  ['a draft', createDraft(4), 'main-R1-1', 'not_started'],
  ['a bye', createLive(3), 'main-R1-1', 'not_ready'],
  ['an undecided match', createLive(4), 'main-R2-1', 'not_ready'],
])('a score for %s is refused', (_description, tournament, matchId, expectedCode) => {
  expect(recordResult(tournament, { matchId, score: createWin() }, createContext()).code).toBe(
    expectedCode,
  );
});
