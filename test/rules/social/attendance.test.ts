import { range } from 'es-toolkit';

import {
  addLatecomer,
  findOutdatedRound,
  leaveSocial,
  listEntryIds,
  listLineups,
  rejoinSocial,
  saveCourt,
  setCheckedIn,
} from '../../../src/rules';
import {
  createDraftSocial,
  createLiveSocial,
  createPlayersByGender,
  findEntryId,
  generateAll,
  listAttendedRounds,
  listPlayingIds,
  scoreMatch,
  scoreRound,
} from '../../support/socials';
import { createContext, createNewcomer, runCommand } from '../../support/tournaments';

function addNewcomer(social, options = {}) {
  return addLatecomer(social, { players: [createNewcomer()], ...options }, createContext());
}

function listNewcomerRounds(social) {
  return listAttendedRounds(social, findEntryId(social, 'newcomer'));
}

/** Takes the first player on the first court of round 1 out of the session. */
function removeFirstPlayer(social, options = {}) {
  const [entryId] = listPlayingIds(social, 1);
  return { entryId, ...leaveSocial(social, { entryId, ...options }, createContext()) };
}

describe('late arrival', () => {
  test('arriving in round 2 of 6 leaves rounds 1–2 alone', () => {
    const social = scoreRound(createLiveSocial(9, 2));
    expect(listLineups(addNewcomer(social).event)).toEqual(listLineups(social));
  });

  test('arriving in round 2 of 6, the newcomer plays round 3', () => {
    const social = scoreRound(addNewcomer(scoreRound(createLiveSocial(9, 2))).event);
    expect(listPlayingIds(social, 3)).toContain(findEntryId(social, 'newcomer'));
  });

  test('the newcomer waits if playing would rest someone twice running', () => {
    const social = scoreRound(addNewcomer(createLiveSocial(8, 1)).event);
    expect(listPlayingIds(social, 2).sort()).toEqual([...social.rounds[0].restingIds].sort());
  });

  test('the newcomer starts on the lowest rest count and gets no extra rests', () => {
    const afterTenRounds = range(10).reduce(scoreRound, createLiveSocial(5, 1, { rounds: 14 }));
    const social = generateAll(addNewcomer(afterTenRounds).event);
    const newcomerId = findEntryId(social, 'newcomer');
    expect(
      social.rounds
        .filter((round) => round.restingIds.includes(newcomerId))
        .map((round) => round.number),
    ).toEqual([14]);
  });

  test('rounds generated ahead omit the newcomer and are reported as outdated', () => {
    const { event } = addNewcomer(generateAll(createLiveSocial(9, 2)));
    expect(listNewcomerRounds(event)).toEqual([]);
    expect(findOutdatedRound(event).number).toBe(2);
  });

  test('a reshuffle in the same step includes the newcomer in every round not started', () => {
    const { event } = addNewcomer(generateAll(createLiveSocial(9, 2)), { reshuffle: true });
    expect(listNewcomerRounds(event)).toEqual([2, 3, 4, 5, 6]);
  });

  test('an arrival that forces consecutive rests raises a warning', () => {
    expect(addNewcomer(createLiveSocial(16, 2)).warning.message).toContain('With 3 courts');
  });

  test('fixed partners must arrive as a pair', () => {
    expect(addNewcomer(createLiveSocial(8, 2, { format: 'fixed' })).code).toBe('entry_size');
  });

  test('player 201 is refused', () => {
    expect(addNewcomer(createLiveSocial(200, 40, { rounds: 1 })).code).toBe('too_many_players');
  });
});

describe('early leave', () => {
  test('a leaver who finishes the match is taken out of every round not started', () => {
    const { event, entryId } = removeFirstPlayer(generateAll(createLiveSocial(9, 2)), {
      finishesMatch: true,
    });
    expect(listAttendedRounds(event, entryId)).toEqual([1]);
    expect(event.rounds).toHaveLength(6);
  });

  test('a resting player replaces a leaver who goes at once', () => {
    const social = createLiveSocial(9, 2);
    const { event } = removeFirstPlayer(social);
    expect(listPlayingIds(event, 1)).toEqual([
      ...social.rounds[0].restingIds,
      ...listPlayingIds(social, 1).slice(1),
    ]);
    expect(event.matches['R1-1'].status).toBe('playing');
  });

  test('in mixed doubles the substitute has the leaver’s gender', () => {
    const social = createLiveSocial(6, 1, {
      format: 'mixed',
      players: createPlayersByGender('mmmfff'),
    });
    const [, restingWomanId] = social.rounds[0].restingIds;
    const [, playingWomanId] = listPlayingIds(social, 1);
    expect(listPlayingIds(runCommand(social, leaveSocial, { entryId: playingWomanId }), 1)[1]).toBe(
      restingWomanId,
    );
  });

  test('with no substitute, a round without scores is drawn again after a warning', () => {
    const { event, warning } = removeFirstPlayer(createLiveSocial(8, 2));
    expect(warning.title).toBe('Draw round 1 again?');
    expect(event.rounds[0].restingIds).toHaveLength(3);
  });

  test('with no substitute, a round with a score loses only the leaver’s match', () => {
    const social = scoreMatch(createLiveSocial(8, 2), 'R1-2');
    const { event, warning } = removeFirstPlayer(social);
    expect(warning.title).toBe('Cancel their match?');
    expect(listLineups(event)[0]).toEqual({
      matchups: [social.matches['R1-2']],
      restingIds: listEntryIds(social.matches['R1-1']).slice(1),
    });
  });

  test('a match restarts with a substitute while another leaver is finishing it', () => {
    const { event } = removeFirstPlayer(createLiveSocial(6, 1), { finishesMatch: true });
    const [, partnerId] = listPlayingIds(event, 1);
    expect(runCommand(event, leaveSocial, { entryId: partnerId }).matches['R1-1'].status).toBe(
      'playing',
    );
  });

  test('before play, a leaver is deleted from the event', () => {
    const { event, entryId } = removeFirstPlayer(createDraftSocial(9, 2));
    expect(event.entries).not.toHaveProperty(entryId);
    expect(listPlayingIds(event, 1).sort()).toEqual(Object.keys(event.entries).sort());
  });

  test('play stops with three players and resumes when the leaver returns', () => {
    const { event, entryId } = removeFirstPlayer(createLiveSocial(4, 1));
    expect(event.rounds).toEqual([]);
    expect(runCommand(event, rejoinSocial, { entryId }).matches['R1-1'].status).toBe('playing');
  });
});

test('a player who is not here is left out of the next round', () => {
  const social = createLiveSocial(9, 2);
  const [entryId] = social.rounds[0].restingIds;
  const nextRound = scoreRound(runCommand(social, setCheckedIn, { entryId, checkedIn: false }));
  expect(listAttendedRounds(nextRound, entryId)).toEqual([1]);
});

test('a court added mid-session is used from the next round', () => {
  const social = scoreRound(runCommand(createLiveSocial(12, 2), saveCourt, { name: 'Court 3' }));
  expect(social.rounds.map((round) => round.matchIds.length)).toEqual([2, 3]);
});
