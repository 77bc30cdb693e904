import { createRandom, pairPlayers, validateNewEntry } from '../../../src/rules';

/** Creates players from codes such as "m9", a gender and a level. */
function createPlayers(codes) {
  return codes
    .split(' ')
    .map((code) => ({ id: code, name: code, gender: code[0], level: Number(code[1]) }));
}

function pairCodes(codes, category) {
  const { pairs, unpairedPlayers } = pairPlayers(createPlayers(codes), category, createRandom(1));
  return {
    pairs: pairs.map(([first, second]) => `${first.id}+${second.id}`),
    unpaired: unpairedPlayers.map(({ id }) => id),
  };
}

test('the strongest is paired with the weakest', () => {
  expect(pairCodes('m5 m9 f2 f7', 'open').pairs).toEqual(['m9+f2', 'f7+m5']);
});

test('an odd count leaves the middle player unpaired', () => {
  expect(pairCodes('m1 m5 m9', 'open').unpaired).toEqual(['m5']);
});

test('a mixed pair is one man and one woman', () => {
  expect(pairCodes('m9 m8 m7 f6 f1', 'mixed')).toEqual({
    pairs: ['m9+f1', 'm8+f6'],
    unpaired: ['m7'],
  });
});

test('a player of gender x fills whichever mixed position is short', () => {
  expect(pairCodes('m9 m8 f6 x1', 'mixed')).toEqual({ pairs: ['m9+x1', 'm8+f6'], unpaired: [] });
});

test.each([
  ['men', 'singles', 'f5', 'ineligible'],
  ['ladies', 'singles', 'm5', 'ineligible'],
  ['ladies', 'singles', 'x5', undefined],
  ['mixed', 'doubles', 'm5 m6', 'ineligible'],
  ['mixed', 'doubles', 'x5 x6', undefined],
  ['open', 'doubles', 'm5', 'entry_size'],
])('%s %s with "%s" gives the refusal code %s', (category, discipline, codes, expectedCode) => {
  expect(validateNewEntry({ players: {} }, createPlayers(codes), discipline, category)?.code).toBe(
    expectedCode,
  );
});
