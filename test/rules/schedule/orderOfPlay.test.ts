import { intersection, range } from 'es-toolkit';

import {
  checkFeasibility,
  formatTime,
  getOrderOfPlay,
  listEntryIds,
  listFixtures,
  recordResult,
  saveCourt,
  setCheckedIn,
  setCourtAvailable,
} from '../../../src/rules';
import { getTimeOfDay, START_TIME } from '../../support/time';
import {
  createContext,
  createDraft,
  createLive,
  createWin,
  getMatchStatus,
  listPlayingMatches,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const HOUR_MS = 3_600_000;

function checkDraft(entryCount, options) {
  const tournament = createDraft(entryCount, options);
  return checkFeasibility(tournament, listFixtures(tournament));
}

/** Scores all the matches on court each hour, one at a time. Returns the matches of each hour. */
function playHourly(liveTournament) {
  const matchesByHour = [];
  let tournament = liveTournament;
  while (listPlayingMatches(tournament).length > 0) {
    matchesByHour.push(listPlayingMatches(tournament));
    for (const { id } of matchesByHour.at(-1))
      tournament = recordWin(tournament, id, 'a', START_TIME + matchesByHour.length * HOUR_MS);
  }
  return matchesByHour;
}

/** Hu's bound: the matches with a chain of at least k after them must end k slots before the finish. */
function getMinimumSlotCount(fixtures, courtCount) {
  return Math.max(
    ...fixtures.map(({ chainLength }) => {
      const earlierCount = fixtures.filter((fixture) => fixture.chainLength >= chainLength).length;
      return chainLength + Math.ceil(earlierCount / courtCount);
    }),
  );
}

describe('feasibility', () => {
  test('16 entries on 4 courts overrun 4 hours by 60 minutes, though the slots suffice', () => {
    expect(checkDraft(16, { courtCount: 4, avgMatchMin: 60, hours: 4 })).toMatchObject({
      matchCount: 15,
      slotCount: 16,
      overrunMin: 60,
      failedTest: 'playThrough',
    });
  });

  test('32 entries at best of three on 2 courts overrun 3 hours by 1,260 minutes', () => {
    expect(checkDraft(32, { courtCount: 2, hours: 3 })).toMatchObject({
      overrunMin: 1260,
      failedTest: 'slots',
    });
  });

  test('spare courts cannot shorten the chain of rounds', () => {
    expect(checkDraft(8, { courtCount: 8, avgMatchMin: 60, hours: 2 })).toMatchObject({
      criticalPathMin: 180,
      failedTest: 'criticalPath',
    });
  });

  test('a day that ends exactly on time fits', () => {
    expect(checkDraft(8, { avgMatchMin: 60, hours: 3 })).toMatchObject({
      overrunMin: 0,
      failedTest: undefined,
    });
  });

  test('byes are not counted as matches', () => {
    expect(checkDraft(13, { format: 'knockout_consolation' }).matchCount).toBe(16);
  });

  test('a finish before the start is on the next day', () => {
    expect(checkDraft(4, { hours: 15 }).windowMin).toBe(900);
  });
});

describe.each(['knockout', 'knockout_consolation'])('a %s', (format) => {
  const cases = range(4, 33).flatMap((entryCount) =>
    range(1, 9).map((courtCount) => ({ entryCount, courtCount })),
  );
  const createCase = ({ entryCount, courtCount }) =>
    createLive(entryCount, {
      format,
      courtCount,
      avgMatchMin: 60,
      randomSeed: entryCount * courtCount,
    });
  const listLateCases = (countSlots) =>
    cases.filter((testCase) => {
      const tournament = createCase(testCase);
      return (
        countSlots(tournament) > getMinimumSlotCount(listFixtures(tournament), testCase.courtCount)
      );
    });

  test('of 4–32 entries on 1–8 courts is projected to end as early as possible', () => {
    expect(
      listLateCases(
        (tournament) =>
          (getOrderOfPlay(tournament, START_TIME).expectedFinish - START_TIME) / HOUR_MS,
      ),
    ).toEqual([]);
  });

  test('of 4–32 entries on 1–8 courts ends as early as possible under auto-start', () => {
    expect(listLateCases((tournament) => playHourly(tournament).length)).toEqual([]);
  });
});

describe('a group of 5', () => {
  const tournament = createLive(5, { format: 'rr_groups', groupSize: 5, courtCount: 1 });

  test('is listed by the circle method', () => {
    expect(
      listFixtures(tournament)
        .map(({ id }) => id.slice(-3))
        .join(' '),
    ).toBe('2v5 3v4 1v5 2v3 1v4 3v5 1v3 2v4 1v2 4v5');
  });

  test('has nobody playing twice running on one court', () => {
    const entryIds = playHourly(tournament).map(([match]) => listEntryIds(match));
    expect(entryIds).toHaveLength(10);
    expect(entryIds.slice(1).flatMap((ids, index) => intersection(ids, entryIds[index]))).toEqual(
      [],
    );
  });
});

describe('auto-start', () => {
  test('fills the freed court before other idle courts', () => {
    const tournament = recordWin(recordWin(createLive(4), 'main-R1-1'), 'main-R1-2');
    expect(tournament.matches['main-R2-1'].courtId).toBe(tournament.courts[1].id);
  });

  test('announces who goes on next and where', () => {
    const outcome = recordResult(
      createLive(3),
      { matchId: 'main-R1-2', score: createWin('b') },
      createContext(),
    );
    expect(outcome.notice).toBe('Next on Court 1: Amara Okafor v Tom Reid');
  });

  test('passes over an entry that is not here, until it checks in', () => {
    const live = createLive(4);
    const entryId = live.draw.lines[0];
    const absent = runCommand(live, setCheckedIn, { entryId, checkedIn: false });
    expect(getMatchStatus(absent, 'main-R1-1')).toBe('ready');
    expect(
      getMatchStatus(runCommand(absent, setCheckedIn, { entryId, checkedIn: true }), 'main-R1-1'),
    ).toBe('playing');
  });
});

test('the expected finish slips when a match runs over', () => {
  const tournament = createLive(4, { avgMatchMin: 60 });
  const getFinishAt = (time) =>
    formatTime(getOrderOfPlay(tournament, getTimeOfDay(time)).expectedFinish);
  expect([getFinishAt('10:30'), getFinishAt('11:30')]).toEqual(['12:00', '12:35']);
});

describe('courts', () => {
  const live = createLive(8, { courtCount: 1 });
  const courtId = live.courts[0].id;

  test('an added court takes a match at once', () => {
    expect(listPlayingMatches(runCommand(live, saveCourt, { name: 'Show court' }))).toHaveLength(2);
  });

  test('a duplicate name is refused, whatever its case and spacing', () => {
    expect(saveCourt(live, { name: ' court  1' }, createContext()).code).toBe('invalid_name');
  });

  test('a match on a court taken out of use moves to a free court', () => {
    const tournament = createLive(2, { courtCount: 2 });
    const edited = runCommand(tournament, setCourtAvailable, {
      courtId: tournament.courts[0].id,
      available: false,
    });
    expect(edited.matches['main-R1-1'].courtId).toBe(tournament.courts[1].id);
  });

  test('the last court cannot be taken out of use', () => {
    expect(setCourtAvailable(live, { courtId, available: false }, createContext()).code).toBe(
      'last_court',
    );
  });
});
