import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { unparse } from 'papaparse';

import { createSamplePlayers } from '../../../dev/sample/players';
import { getNameError, normalizeName, readRoster } from '../../../src/rules';

const FRAGMENTS = [
  ...'Name|Surname|Gender|Level|Rating|Player 2|Ann|Reid|F|6|7,5|1. |- |Reserves:|Men| & | and |/|(|)|"|~|*|?|@|🎾|❌|ليلى'.split(
    '|',
  ),
  ...[
    '\n',
    '\n',
    '\r',
    '\t',
    ',',
    ';',
    '|',
    ' ',
    '\u200b',
    '\u200d',
    '\u0301\u0316',
    '\ud83c',
    '\0',
  ],
];

function createRows(rowCount, formatRow) {
  return range(rowCount).map(formatRow).join('\n');
}

describe.each([
  [
    'a numbered list',
    (rowCount) => `Club night\n${createRows(rowCount, (index) => `${index + 1}. Ann Reid`)}`,
  ],
  ['a table', (rowCount) => `Members\nName,Gender\n${createRows(rowCount, () => 'Ann Reid,F\n')}`],
  ['a table without a header', (rowCount) => createRows(rowCount, () => 'Ann Reid\tF')],
  ['one line', (rowCount) => Array(rowCount).fill('Ann Reid').join(', ')],
])('the row limit of %s', (_form, createText) => {
  test('admits 5,000 rows', () => {
    expect(readRoster(createText(5000)).players).toHaveLength(5000);
  });

  test.each([5001, 200_000])('refuses all of %i rows', (rowCount) => {
    expect(readRoster(createText(rowCount))).toEqual({
      players: [],
      problems: [
        {
          line: expect.any(Number),
          message: 'This list is too long. Paste up to 5,000 rows at a time.',
        },
      ],
    });
  });
});

test('any text gives storable names, and problems on lines that exist', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200 }),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 80, size: 'max' }),
  );
  fc.assert(
    fc.property(anyText, (text) => {
      const { players, problems } = readRoster(text);
      const lineCount = text.split(/\r\n?|[\n\v\u0085\u2028\u2029]/).length;
      expect(
        players.filter(({ name }) => getNameError(name) || name !== normalizeName(name)),
      ).toEqual([]);
      expect(problems.filter(({ line }) => line < 1 || line > lineCount)).toEqual([]);
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test.each(['Ann ', '\u0301\u0316', '\u200d', '(', '"a"b', ', a', ' & ', '1. ', '~', '\t'])(
  'a line of 90,000 characters of %j gives a player or a problem',
  (fragment) => {
    const { players, problems } = readRoster(
      `Tom Bell\nA${fragment.repeat(90_000 / fragment.length)}z`,
    );
    expect(players.length + problems.length).toBeGreaterThan(0);
  },
);

test('a table reads the same in any column order, delimiter and line ending', () => {
  const players = createSamplePlayers(40).map(({ name, gender, level, rating }) => ({
    name,
    gender,
    level,
    rating,
  }));
  const layouts = fc.record({
    columns: fc.shuffledSubarray(Object.keys(players[0]), { minLength: 4 }),
    delimiter: fc.constantFrom('\t', ',', ';'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  fc.assert(
    fc.property(layouts, (layout) => {
      expect(readRoster(unparse(players, layout))).toEqual({ players, problems: [] });
    }),
    { seed: 1 },
  );
});
