import { measureRotation } from '../../../dev/sample/rotationQuality';
import {
  addRound,
  checkSocialFeasibility,
  clearSocialResult,
  closeEvent,
  getDayProgress,
  getOrderOfPlay,
  listLineups,
  reshuffleRounds,
  swapPlayers,
} from '../../../src/rules';
import {
  createDraftSocial,
  createLiveSocial,
  generateAll,
  listPlayingIds,
  scoreMatch,
  scoreRound,
} from '../../support/socials';
import { getTimeOfDay, START_TIME } from '../../support/time';
import { createContext, listPlayingMatches, runCommand } from '../../support/tournaments';

function swapEntries(social, roundNumber, ...entryIds) {
  return swapPlayers(social, { roundNumber, entryIds }, createContext());
}

function listPlayingMatchIds(social) {
  return listPlayingMatches(social).map((match) => match.id);
}

describe('generating rounds', () => {
  test('a new social has only round 1', () => {
    expect(Object.keys(createDraftSocial(9, 2).matches)).toEqual(['R1-1', 'R1-2']);
  });

  test('the last score of a round generates and starts the next', () => {
    const social = scoreMatch(createLiveSocial(9, 2), 'R1-1');
    expect(social.rounds).toHaveLength(1);
    expect(listPlayingMatchIds(scoreMatch(social, 'R1-2'))).toEqual(['R2-1', 'R2-2']);
  });

  test('a match generated ahead starts as soon as its court and players are free', () => {
    const social = scoreMatch(generateAll(createLiveSocial(16, 2)), 'R1-1');
    expect(listPlayingMatchIds(social)).toEqual(['R1-2', 'R2-1']);
  });

  test('one more round starts at once after the last planned round', () => {
    const social = scoreRound(createLiveSocial(4, 1, { rounds: 1 }));
    expect(listPlayingMatchIds(social)).toEqual([]);
    expect(listPlayingMatchIds(runCommand(social, addRound))).toEqual(['R2-1']);
  });

  test('round 31 is refused', () => {
    expect(addRound(createLiveSocial(4, 1, { rounds: 30 }), undefined, createContext()).code).toBe(
      'round_limit',
    );
  });
});

describe('time', () => {
  test('progress counts the matches of ungenerated rounds', () => {
    expect(getDayProgress(scoreRound(createLiveSocial(9, 2)))).toMatchObject({
      decidedCount: 2,
      totalCount: 12,
    });
  });

  test('the expected finish includes ungenerated rounds', () => {
    expect(getOrderOfPlay(createLiveSocial(9, 2), START_TIME).expectedFinish).toBe(
      getTimeOfDay('12:00'),
    );
  });

  test('6 rounds of 20 minutes fit 2 hours', () => {
    expect(checkSocialFeasibility(createDraftSocial(9, 2))).toMatchObject({
      matchCount: 12,
      failedTest: undefined,
    });
  });

  test('spare courts do not shorten a social that overruns', () => {
    const social = { ...createDraftSocial(9, 4), finishTime: '11:30' };
    expect(checkSocialFeasibility(social)).toMatchObject({
      failedTest: 'criticalPath',
      overrunMin: 30,
    });
  });
});

describe('reshuffle', () => {
  test('it changes the chosen round and leaves earlier rounds alone', () => {
    const social = generateAll(scoreRound(createLiveSocial(9, 2)));
    const reshuffled = runCommand(social, reshuffleRounds, { roundNumber: 3 });
    expect(listLineups(reshuffled).slice(0, 2)).toEqual(listLineups(social).slice(0, 2));
    expect(listPlayingIds(reshuffled, 3)).not.toEqual(listPlayingIds(social, 3));
  });

  test('it still lets everyone partner everyone', () => {
    const social = generateAll(createLiveSocial(12, 3, { rounds: 11 }));
    expect(
      measureRotation(runCommand(social, reshuffleRounds, { roundNumber: 4 })).partnerRepeatCount,
    ).toBe(0);
  });

  test('it warns before changing a round that is on court', () => {
    const { warning } = reshuffleRounds(
      createLiveSocial(9, 2),
      { roundNumber: 1 },
      createContext(),
    );
    expect(warning.title).toBe('Draw round 1 again?');
  });

  test('it refuses a round that has a score', () => {
    const social = scoreMatch(createLiveSocial(9, 2), 'R1-1');
    expect(reshuffleRounds(social, { roundNumber: 1 }, createContext()).code).toBe('round_scored');
  });
});

describe('swap', () => {
  test('two players on different courts change slots, and later rounds are unchanged', () => {
    const social = generateAll(createLiveSocial(8, 2));
    const [a, b, c, d, e, f, g, h] = listPlayingIds(social, 1);
    const { event } = swapEntries(social, 1, a, h);
    expect(listPlayingIds(event, 1)).toEqual([h, b, c, d, e, f, g, a]);
    expect(listLineups(event).slice(1)).toEqual(listLineups(social).slice(1));
  });

  test('a swap with a resting player keeps later rests fair', () => {
    const social = generateAll(createLiveSocial(6, 1));
    const { event, warning } = swapEntries(
      social,
      1,
      social.rounds[0].restingIds[0],
      social.rounds[1].restingIds[0],
    );
    expect(warning.message).toBe('Rounds 2–6 will be drawn again, to keep the rests fair.');
    expect(measureRotation(event)).toMatchObject({ doubleRestCount: 0, restSpread: 0 });
  });

  test('it refuses to rest a player twice running', () => {
    const social = scoreRound(createLiveSocial(9, 2));
    expect(swapEntries(social, 2, ...social.rounds.flatMap((round) => round.restingIds)).code).toBe(
      'double_rest',
    );
  });

  test('it refuses a man for a woman in mixed doubles', () => {
    const social = createLiveSocial(8, 2, { format: 'mixed' });
    const playingIds = listPlayingIds(social, 1);
    expect(swapEntries(social, 1, playingIds[0], playingIds[7]).code).toBe('not_mixed');
  });

  test('it refuses a round that has a score', () => {
    const social = scoreMatch(createLiveSocial(8, 2), 'R1-2');
    const playingIds = listPlayingIds(social, 1);
    expect(swapEntries(social, 1, playingIds[0], playingIds[2]).code).toBe('round_scored');
  });
});

describe('a closed social', () => {
  const closedSocial = runCommand(scoreRound(createLiveSocial(4, 1)), closeEvent);

  test('a late score does not reopen it or generate a round', () => {
    expect(scoreMatch(closedSocial, 'R2-1')).toMatchObject({
      status: 'finished',
      rounds: closedSocial.rounds,
    });
  });

  test('clearing a result reopens it and replays the match', () => {
    const cleared = runCommand(closedSocial, clearSocialResult, { matchId: 'R1-1' });
    expect(cleared.status).toBe('live');
    expect(listPlayingMatchIds(cleared)).toEqual(['R1-1']);
  });

  test('its rounds cannot be reshuffled', () => {
    expect(reshuffleRounds(closedSocial, { roundNumber: 2 }, createContext()).code).toBe(
      'event_closed',
    );
  });
});
