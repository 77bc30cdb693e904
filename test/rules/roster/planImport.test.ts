import { createImportRow, matchRoster, planImport, readRoster } from '../../../src/rules';
import { START_TIME } from '../../support/time';

function createPlayer(name, gender = 'f', fields = {}) {
  return { id: name, name, gender, archived: false, createdAt: 0, ...fields };
}

const ANN = createPlayer('Ann Reid', 'f', { level: 5 });
const OTHER_ANN = createPlayer('Ann Shah');
const TOM = createPlayer('Tom Bell', 'm');

function matchText(text, roster) {
  return matchRoster(readRoster(text).players, roster);
}

function planText(text, roster, options = {}) {
  const rows = matchText(text, roster).map((match, index) =>
    createImportRow(match, `new-${index}`, options.category),
  );
  return planImport(rows, { updatesStrength: false, ...options }, START_TIME);
}

describe('matchRoster', () => {
  test('ignores case, accents, apostrophes and emoji', () => {
    const player = createPlayer('Siobhán O’Connor');
    expect(matchText("SIOBHAN O'CONNOR 🎾", [player])).toMatchObject([
      { identity: player, candidates: [] },
    ]);
  });

  test.each(['Ann', 'Ann R.'])('suggests the only player whom %s can mean', (text) => {
    expect(matchText(text, [ANN, TOM])).toMatchObject([{ identity: ANN, candidates: [ANN] }]);
  });

  test('does not take a shorter surname for an abbreviation', () => {
    expect(matchText('Tom Bel', [TOM])).toMatchObject([{ identity: 'new', candidates: [] }]);
  });

  test.each([
    ['a first name that two players have', 'Ann', [ANN, OTHER_ANN]],
    ['a whole name that two players have', 'Ann Reid', [ANN, { ...ANN, id: 'namesake' }]],
    ['a known name with another gender', 'Ann Reid (M)', [ANN]],
  ])('leaves the choice to the organiser for %s', (_case, text, roster) => {
    const [match] = matchText(text, roster);
    expect([match.identity, match.candidates]).toEqual([undefined, roster]);
  });

  test('does not suggest a player who is also listed in full', () => {
    expect(matchText('Ann\nAnn Reid', [ANN, OTHER_ANN])[0].identity).toBe(OTHER_ANN);
  });

  test('prefers an active player to an archived namesake', () => {
    expect(matchText('Ann Reid', [{ ...ANN, id: 'old', archived: true }, ANN])[0].identity).toBe(
      ANN,
    );
  });
});

describe('planImport', () => {
  test('creates only the players who are not on the roster', () => {
    expect(planText('Ann Reid\nBea Lin (F, level 3)', [ANN]).newPlayers).toEqual([
      {
        id: 'new-1',
        name: 'Bea Lin',
        gender: 'f',
        level: 3,
        archived: false,
        createdAt: START_TIME,
      },
    ]);
  });

  test('creates one player for a name that is listed twice', () => {
    expect(planText('Bea Lin (F)\nbea lin (F)', []).newPlayers).toHaveLength(1);
  });

  test('keeps the roster’s levels by default', () => {
    expect(planText('Name,Level\nAnn Reid,8', [ANN]).updatedPlayers).toEqual([]);
  });

  test('updates a rating on request without clearing the level', () => {
    const plan = planText('Name,Level,Rating\nAnn Reid,,7.5', [ANN], { updatesStrength: true });
    expect(plan.updatedPlayers).toEqual([{ ...ANN, rating: 7.5 }]);
  });

  test('leaves an archived player archived when pasting into the roster', () => {
    expect(planText('Ann Reid', [{ ...ANN, archived: true }]).updatedPlayers).toEqual([]);
  });

  test('restores an archived player who enters an event', () => {
    expect(
      planText('Ann Reid', [{ ...ANN, archived: true }], { category: 'open' }).updatedPlayers,
    ).toEqual([ANN]);
  });

  test('does not enter reserves', () => {
    expect(
      planText('Ann Reid\nReserves\nTom Bell', [ANN, TOM], { category: 'open' }).eligiblePlayers,
    ).toEqual([ANN]);
  });

  test('gives a new player the gender of a ladies’ event', () => {
    expect(planText('Bea Lin', [], { category: 'ladies' }).newPlayers).toMatchObject([
      { gender: 'f' },
    ]);
  });

  test('does not enter a player whom the category excludes', () => {
    expect(planText('Ann Reid\nTom Bell', [ANN, TOM], { category: 'men' })).toMatchObject({
      eligiblePlayers: [TOM],
      ineligiblePlayers: [ANN],
    });
  });

  test('does not pair two women in a mixed event', () => {
    expect(planText('Ann Reid & Ann Shah', [ANN, OTHER_ANN], { category: 'mixed' })).toMatchObject({
      pairs: [],
      invalidPairs: [[ANN, OTHER_ANN]],
    });
  });
});
