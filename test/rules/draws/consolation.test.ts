import { range, uniq } from 'es-toolkit';

import {
  describeSlot,
  findDrawMatch,
  getEntryName,
  getTournamentMatchDetails,
  listBrackets,
  listSlotEntryIds,
  listTournamentFixtures,
  resolveDraw,
  withdrawEntry,
} from '../../../src/rules';
import {
  createDraft,
  createLive,
  getMatchStatus,
  getSideIds,
  playAll,
  recordWalkover,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const CONSOLATION = { format: 'knockout_consolation', courtCount: 1 };
const TWO_MATCHES = { ...CONSOLATION, firstMatchConsolation: true };

function listConsolationMatches(tournament) {
  return resolveDraw(tournament).filter(
    ({ node, status }) => node.stage.id === 'cons' && status !== 'bye',
  );
}

function listConsolationEntryIds(tournament) {
  return uniq(
    listConsolationMatches(tournament).flatMap(({ a, b }) => [a, b].flatMap(listSlotEntryIds)),
  );
}

function getConsolation(tournament) {
  return listBrackets(tournament)[1];
}

describe('first-round consolation', () => {
  test.each([
    [6, 2, 1],
    [13, 5, 4],
    [20, 4, 3],
  ])('%i entries give %i players and %i matches', (entryCount, playerCount, matchCount) => {
    const tournament = playAll(createLive(entryCount, CONSOLATION));
    expect(listConsolationEntryIds(tournament)).toHaveLength(playerCount);
    expect(listConsolationMatches(tournament)).toHaveLength(matchCount);
  });

  test('with 6 entries only the final is shown', () => {
    expect(getConsolation(createDraft(6, CONSOLATION)).rounds.map((round) => round.length)).toEqual(
      [1],
    );
  });

  test('with 7 entries the loser beside the top seed’s bye goes straight to the final', () => {
    const tournament = recordWin(createLive(7, CONSOLATION), 'main-R1-2');
    expect(getSideIds(tournament, 'cons-R2-1')[0]).toBe(getSideIds(tournament, 'main-R1-2')[1]);
  });

  test('a match is ready when its two feeders are decided, whatever the rest of the round', () => {
    const afterOne = recordWin(createLive(16, CONSOLATION), 'main-R1-1');
    expect(getMatchStatus(afterOne, 'cons-R1-1')).toBe('pending');
    expect(getMatchStatus(recordWin(afterOne, 'main-R1-2'), 'cons-R1-1')).toBe('ready');
  });

  test.each([5, 9, 17, 33, 65])('%i entries give no consolation match or winner', (entryCount) => {
    expect(getConsolation(playAll(createLive(entryCount, CONSOLATION)))).toMatchObject({
      rounds: [],
      championId: undefined,
    });
  });

  test('an undecided side names the match that it comes from', () => {
    const tournament = createDraft(4, CONSOLATION);
    const opponentSurname = getEntryName(tournament, tournament.draw.lines[1]).split(' ')[1];
    expect(describeSlot(tournament, findDrawMatch(tournament, 'cons-R1-1').a)).toBe(
      `Loser of Okafor v ${opponentSurname}`,
    );
  });

  test('a shorter consolation format sets the scoring and the duration', () => {
    const tournament = createDraft(4, { ...CONSOLATION, consolationMatchFormat: 'one_set' });
    expect(getTournamentMatchDetails(tournament, 'cons-R1-1').format).toBe('one_set');
    expect(listTournamentFixtures(tournament).map((fixture) => fixture.durationMin)).toEqual([
      90, 90, 90, 35,
    ]);
  });
});

describe('walkovers', () => {
  test('a no-show who is out of the event leaves an empty line', () => {
    expect(
      getMatchStatus(recordWalkover(createLive(8, CONSOLATION), 'main-R1-1', 'a'), 'cons-R1-1'),
    ).toBe('bye');
  });

  test('a no-show who stays in the event takes the line', () => {
    const tournament = recordWalkover(createLive(8, CONSOLATION), 'main-R1-1', 'a', false);
    expect(getSideIds(tournament, 'cons-R1-1')[0]).toBe(tournament.draw.lines[1]);
  });

  test('a latecomer’s consolation result stands after a later withdrawal', () => {
    const late = recordWalkover(createLive(8, CONSOLATION), 'main-R1-1', 'a', false);
    const played = recordWin(recordWin(late, 'main-R1-2'), 'cons-R1-1');
    const withdrawn = runCommand(played, withdrawEntry, { entryId: played.draw.lines[1] });
    expect(withdrawn.matches['cons-R1-1']).toEqual(played.matches['cons-R1-1']);
  });

  test('when neither side turns up, both onward positions become byes', () => {
    const tournament = recordWalkover(createLive(8, CONSOLATION), 'main-R1-1', undefined);
    expect(
      ['main-R2-1', 'cons-R1-1'].map((matchId) => getMatchStatus(tournament, matchId)),
    ).toEqual(['bye', 'bye']);
  });

  test('if two of four leave, the winner of the other match wins the consolation', () => {
    const afterMain = playAll(createLive(8, CONSOLATION), 'main');
    const afterLeaving = getSideIds(afterMain, 'cons-R1-1').reduce(
      (state, entryId) => runCommand(state, withdrawEntry, { entryId }),
      afterMain,
    );
    const tournament = recordWin(afterLeaving, 'cons-R1-2');
    expect(getConsolation(tournament).championId).toBe(getSideIds(tournament, 'cons-R1-2')[0]);
    expect(listTournamentFixtures(tournament)).toEqual([]);
  });

  test('a double walkover in one semi-final makes the other’s winner the champion', () => {
    const tournament = recordWin(
      recordWalkover(playAll(createLive(8, CONSOLATION), 'main'), 'cons-R1-1', undefined),
      'cons-R1-2',
    );
    expect(getConsolation(tournament).championId).toBe(getSideIds(tournament, 'cons-R1-2')[0]);
  });
});

describe('first-match consolation', () => {
  test('9 entries give four or five consolation players', () => {
    const counts = range(20).map(
      (randomSeed) =>
        listConsolationEntryIds(playAll(createLive(9, { ...TWO_MATCHES, randomSeed }))).length,
    );
    expect(new Set(counts)).toEqual(new Set([4, 5]));
  });

  test('the match count assumes that bye-holders lose', () => {
    expect(listTournamentFixtures(createDraft(9, TWO_MATCHES))).toHaveLength(8 + 4);
  });

  test('a bye-holder who loses its first match takes its line', () => {
    const tournament = recordWin(
      recordWin(createLive(7, TWO_MATCHES), 'main-R1-2'),
      'main-R2-1',
      'b',
    );
    expect(getSideIds(tournament, 'cons-R1-1')[0]).toBe(tournament.draw.lines[0]);
  });

  test('the line becomes a bye when the bye-holder wins', () => {
    const tournament = recordWin(
      recordWin(createLive(7, TWO_MATCHES), 'main-R1-2'),
      'main-R2-1',
      'a',
    );
    expect(getMatchStatus(tournament, 'cons-R1-1')).toBe('bye');
  });

  test('an entry that advanced through a no-show takes the line on losing next', () => {
    const afterNoShow = recordWalkover(createLive(8, TWO_MATCHES), 'main-R1-1', 'a');
    const tournament = recordWin(recordWin(afterNoShow, 'main-R1-2'), 'main-R2-1', 'b');
    expect(getSideIds(tournament, 'cons-R1-1')[0]).toBe(tournament.draw.lines[0]);
  });

  test('the loser of the final never joins', () => {
    const afterNoShow = recordWalkover(createLive(4, TWO_MATCHES), 'main-R1-1', 'a');
    const tournament = recordWin(recordWin(afterNoShow, 'main-R1-2'), 'main-R2-1', 'b');
    expect(listConsolationMatches(tournament)).toEqual([]);
  });

  test.each(range(4, 34))('each of %i entries plays at least twice', (entryCount) => {
    const tournament = playAll(createLive(entryCount, { ...TWO_MATCHES, randomSeed: entryCount }));
    const appearances = Object.values(tournament.matches).flatMap((match) => [
      ...match.entryAIds,
      ...match.entryBIds,
    ]);
    const matchCounts = Object.keys(tournament.entries).map(
      (entryId) => appearances.filter((id) => id === entryId).length,
    );
    expect(Math.min(...matchCounts)).toBeGreaterThanOrEqual(2);
  });
});

test('a bye and then a no-show opponent still leave an entry its consolation line', () => {
  const afterFirstRound = playAll(createLive(15, TWO_MATCHES), 'main-R1');
  const afterSecondRound = playAll(recordWalkover(afterFirstRound, 'main-R2-1', 'a'), 'main-R2');
  const tournament = recordWin(afterSecondRound, 'main-R3-1', 'b');
  expect(getSideIds(tournament, 'cons-R1-1')[0]).toBe(tournament.draw.lines[0]);
});
