import {
  cancelMove,
  findBestSlot,
  moveMatch,
  refreshEvent,
  resolveClockTime,
  startMatchNow,
  startPlay,
} from '../../../src/rules';
import { getTimeOfDay, START_TIME } from '../../support/time';
import {
  createContext,
  createDraft,
  createLive,
  getMatchStatus,
  listPlayingMatches,
  recordWin,
  runCommand,
} from '../../support/tournaments';

function createMove(tournament, matchId, courtNumber, time) {
  return { matchId, courtId: tournament.courts[courtNumber - 1].id, start: getTimeOfDay(time) };
}

describe('a match moved to Court 2 at 15:00, when Court 1 is freed at 14:20', () => {
  const draft = createDraft(3, { format: 'rr_groups', courtCount: 2, avgMatchMin: 60 });
  const moved = runCommand(draft, moveMatch, createMove(draft, 'group-A-1v2', 2, '15:00'));
  const now = getTimeOfDay('14:20');
  const tournament = recordWin(
    runCommand(moved, startPlay, undefined, getTimeOfDay('13:20')),
    'group-A-2v3',
    'a',
    now,
  );

  test('is passed over, and so is its player’s other match', () => {
    expect(listPlayingMatches(tournament)).toEqual([]);
  });

  test('makes a move of its player’s other match to 14:30 a named clash', () => {
    const outcome = moveMatch(
      tournament,
      createMove(tournament, 'group-A-1v3', 1, '14:30'),
      createContext(now),
    );
    expect(outcome.message).toBe(
      'Amara Okafor would be in two places: Amara Okafor v Tom Reid is on Court 2 from 15:00 to about 16:00.',
    );
  });

  test('allows a move that starts as it ends', () => {
    expect(
      moveMatch(tournament, createMove(tournament, 'group-A-1v3', 2, '16:00'), createContext(now))
        .ok,
    ).toBe(true);
  });

  test('does not start at 14:59', () => {
    expect(refreshEvent(tournament, createContext(getTimeOfDay('14:59')))).toBeUndefined();
  });

  test('starts on Court 2 at 15:00', () => {
    const { event } = refreshEvent(tournament, createContext(getTimeOfDay('15:00')));
    expect(listPlayingMatches(event)).toMatchObject([
      { id: 'group-A-1v2', courtId: tournament.courts[1].id },
    ]);
  });
});

describe('with both courts in play until 11:00', () => {
  const tournament = createLive(8, { courtCount: 2, avgMatchMin: 60 });

  test('a move onto a court in play names the match on it', () => {
    const outcome = moveMatch(
      tournament,
      createMove(tournament, 'main-R1-3', 1, '10:30'),
      createContext(),
    );
    expect(outcome.message).toMatch(
      /^Court 1 is taken by Amara Okafor v .+ from 10:00 to about 11:00\.$/,
    );
  });

  test('a move to a time that has passed is refused', () => {
    expect(
      moveMatch(tournament, createMove(tournament, 'main-R1-3', 1, '09:00'), createContext()).code,
    ).toBe('time_passed');
  });

  test('the best slot for a ready match is Court 1 at 11:00', () => {
    expect(findBestSlot(tournament, 'main-R1-4', START_TIME)).toEqual({
      courtId: tournament.courts[0].id,
      start: getTimeOfDay('11:00'),
    });
  });

  test('the best slot for the final is after the semi-finals', () => {
    expect(findBestSlot(tournament, 'main-R3-1', START_TIME).start).toBe(getTimeOfDay('13:00'));
  });

  test('Start now asks, then returns the match on that court to the queue', () => {
    const { event, warning } = startMatchNow(
      tournament,
      { matchId: 'main-R1-4', courtId: tournament.courts[0].id },
      createContext(),
    );
    expect(warning.title).toBe('Take over Court 1?');
    expect(['main-R1-4', 'main-R1-1'].map((matchId) => getMatchStatus(event, matchId))).toEqual([
      'playing',
      'ready',
    ]);
  });
});

test('a moved final keeps its court and time as its sides are decided', () => {
  const live = createLive(4);
  const moved = runCommand(live, moveMatch, createMove(live, 'main-R2-1', 3, '16:00'));
  const tournament = recordWin(recordWin(moved, 'main-R1-1'), 'main-R1-2');
  expect(tournament.matches['main-R2-1']).toMatchObject({
    status: 'pending',
    courtId: live.courts[2].id,
    scheduledAt: getTimeOfDay('16:00'),
  });
});

test('a moved final does not block the semi-final that it waits for', () => {
  const live = createLive(4, { courtCount: 1 });
  const moved = runCommand(live, moveMatch, createMove(live, 'main-R2-1', 1, '12:30'));
  const tournament = recordWin(moved, 'main-R1-1', 'a', getTimeOfDay('11:25'));
  expect(getMatchStatus(tournament, 'main-R1-2')).toBe('playing');
});

test('cancelling a move lets the match start at once', () => {
  const live = createLive(2);
  const moved = runCommand(live, moveMatch, createMove(live, 'main-R1-1', 1, '15:00'));
  expect(getMatchStatus(runCommand(moved, cancelMove, { matchId: 'main-R1-1' }), 'main-R1-1')).toBe(
    'playing',
  );
});

test('a time after midnight is read as the next day', () => {
  expect(resolveClockTime('00:30', getTimeOfDay('23:00'))).toBe(Date.parse('2027-01-10T00:30:00Z'));
});
