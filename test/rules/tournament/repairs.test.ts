import {
  addEntry,
  fillBye,
  getEntryName,
  listFillableByes,
  redrawTournament,
  reinstateEntry,
  removeEntry,
  substituteEntry,
  swapPositions,
  withdrawEntry,
} from '../../../src/rules';
import {
  createContext,
  createDraft,
  createLive,
  createNewcomer,
  getMatchStatus,
  getSideIds,
  playAll,
  recordWalkover,
  recordWin,
  runCommand,
} from '../../support/tournaments';

const players = [createNewcomer()];

describe('withdrawal', () => {
  const live = createLive(8, { courtCount: 1 });
  const [entryId, opponentId] = live.draw.lines;
  const withdrawn = runCommand(live, withdrawEntry, { entryId });

  test('advances the opponent at once', () => {
    expect(getSideIds(withdrawn, 'main-R2-1')[0]).toBe(opponentId);
  });

  test('gives the court to the next match', () => {
    expect(getMatchStatus(withdrawn, 'main-R1-2')).toBe('playing');
  });

  test('gives a walkover to an opponent who is decided later', () => {
    const tournament = recordWin(
      runCommand(recordWin(live, 'main-R1-1'), withdrawEntry, { entryId }),
      'main-R1-2',
    );
    expect(getSideIds(tournament, 'main-R3-1')[0]).toBe(live.draw.lines[2]);
  });

  test('of the walkover’s winner leaves that winner’s later results alone', () => {
    const played = recordWin(recordWin(withdrawn, 'main-R1-2'), 'main-R2-1');
    const tournament = runCommand(played, withdrawEntry, { entryId: opponentId });
    expect(tournament.matches['main-R2-1']).toBe(played.matches['main-R2-1']);
  });

  test('is reversed by reinstating', () => {
    expect(getMatchStatus(runCommand(withdrawn, reinstateEntry, { entryId }), 'main-R1-1')).toBe(
      'ready',
    );
  });

  test('warns on reinstating after the opponent has played on', () => {
    const outcome = reinstateEntry(playAll(withdrawn), { entryId }, createContext());
    expect(outcome.warning.title).toBe('Reset 2 matches?');
  });
});

describe('swapping', () => {
  test('a bye-holder with a first-round entry exchanges their rounds', () => {
    const draft = createDraft(6);
    const [byeHolderId, , otherId] = draft.draw.lines;
    const tournament = runCommand(draft, swapPositions, { first: 0, second: 2 });
    expect(getSideIds(tournament, 'main-R2-1')[0]).toBe(otherId);
    expect(getSideIds(tournament, 'main-R1-2')[0]).toBe(byeHolderId);
    expect(new Set(tournament.draw.lines)).toEqual(new Set(draft.draw.lines));
  });

  test('is refused if a bye would meet a bye', () => {
    expect(swapPositions(createDraft(6), { first: 0, second: 6 }, createContext()).code).toBe(
      'bye_meets_bye',
    );
  });

  test('is refused for an entry that is on court', () => {
    const outcome = swapPositions(
      createLive(8, { courtCount: 1 }),
      { first: 0, second: 7 },
      createContext(),
    );
    expect(outcome.message).toBe('Amara Okafor has already started a match.');
  });

  test('exchanges entries between groups', () => {
    const draft = createDraft(6, { format: 'rr_groups', groupSize: 3 });
    const [[a1, a2, a3], [b1, b2, b3]] = draft.draw.groups;
    expect(runCommand(draft, swapPositions, { first: 2, second: 4 }).draw.groups).toEqual([
      [a1, a2, b2],
      [b1, a3, b3],
    ]);
  });
});

describe('substitution', () => {
  test('replaces a no-show and puts the match back on', () => {
    const afterNoShow = recordWalkover(createLive(4), 'main-R1-1', 'a');
    const tournament = runCommand(afterNoShow, substituteEntry, {
      entryId: afterNoShow.draw.lines[1],
      players,
    });
    expect(getEntryName(tournament, tournament.draw.lines[1])).toBe('Nia newcomer');
    expect(getMatchStatus(tournament, 'main-R1-1')).toBe('playing');
  });

  test('is refused for an entry that has played', () => {
    const tournament = recordWin(createLive(4), 'main-R1-1');
    expect(
      substituteEntry(tournament, { entryId: tournament.draw.lines[0], players }, createContext())
        .code,
    ).toBe('already_played');
  });

  test('can keep one partner of a pair', () => {
    const draft = createDraft(4, { discipline: 'doubles' });
    const tournament = runCommand(draft, substituteEntry, {
      entryId: draft.draw.lines[0],
      players: [draft.players['player-1'], ...players],
    });
    expect(getEntryName(tournament, tournament.draw.lines[0])).toBe('Amara Okafor / Nia newcomer');
  });
});

describe('filling a bye', () => {
  test('gives the bye-holder a first-round match', () => {
    expect(
      getMatchStatus(runCommand(createLive(7), fillBye, { lineIndex: 1, players }), 'main-R1-1'),
    ).toBe('playing');
  });

  test('is refused once the bye-holder’s next match has started', () => {
    const tournament = recordWin(createLive(7), 'main-R1-2');
    expect(fillBye(tournament, { lineIndex: 1, players }, createContext()).code).toBe(
      'already_started',
    );
  });

  test('is refused for a player who is already entered', () => {
    const tournament = createLive(7);
    const outcome = fillBye(
      tournament,
      { lineIndex: 1, players: [tournament.players['player-2']] },
      createContext(),
    );
    expect(outcome.message).toBe('Tom Reid is already in this event.');
  });

  test('offers the top seed’s bye last', () => {
    expect(listFillableByes(createDraft(5)).slice(1)).toEqual([6, 1]);
  });
});

describe('before play', () => {
  test('adding a ninth entry makes a draw of 16', () => {
    expect(runCommand(createDraft(8), addEntry, { players }).draw.lines).toHaveLength(16);
  });

  test('removing the top seed renumbers the other seeds', () => {
    const draft = createDraft(6);
    const tournament = runCommand(draft, removeEntry, { entryId: draft.draw.lines[0] });
    expect(tournament.entries[tournament.draw.lines[0]]).toMatchObject({
      seed: 1,
      playerIds: ['player-2'],
    });
  });

  test('a compass draw cannot lose an entry', () => {
    const draft = createDraft(8, { format: 'compass' });
    expect(removeEntry(draft, { entryId: draft.draw.lines[0] }, createContext()).code).toBe(
      'entry_count',
    );
  });
});

test('a redraw is refused during play', () => {
  expect(redrawTournament(createLive(8), undefined, createContext()).code).toBe('already_live');
});
