import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { pickRandom } from '../../../dev/sample/simulation';
import { createRandom } from '../../../src/rules';
import { readBackup } from '../../../src/storage/backup/readBackup';
import { restoreBackup } from '../../../src/storage/backup/restoreBackup';
import { createBackupOfEvents } from '../../support/backups';
import { loadEventOutputs } from '../../support/eventOutputs';
import { openTestClub } from '../../support/memoryDatabase';
import { createSmallClubEvents } from '../../support/smallClub';

let validText;

beforeAll(async () => {
  validText = await createBackupOfEvents(createSmallClubEvents());
});

function readEditedBackup(editDocument) {
  const document = JSON.parse(validText);
  editDocument(document);
  return readBackup(JSON.stringify(document));
}

test('accepts a backup that an editor has reformatted', () => {
  const text = JSON.stringify(JSON.parse(validText), null, 2).replaceAll('\n', '\r\n');
  expect(readBackup(`\ufeff${text}`)).toEqual(readBackup(validText));
});

test.each([
  ['empty', ' \n'],
  ['foreign', 'Name,Gender\nAnn Reid,F'],
  ['foreign', '{"version":1,"players":[]}'],
  ['foreign', 'null'],
  ['newer_version', '{"format":"drawsheet-backup","version":999,"anything":[]}'],
  ['invalid', '{"format":"drawsheet-backup","version":1}'],
])('gives the code %s for %j', (code, text) => {
  expect(readBackup(text)).toMatchObject({ ok: false, code });
});

test('refuses deeply nested JSON without overflowing the stack', () => {
  expect(readBackup('['.repeat(1e5) + ']'.repeat(1e5))).toMatchObject({ code: 'foreign' });
});

test('recognises a backup that is cut off at any length after its format name', () => {
  const lengths = fc.integer({ min: validText.indexOf(','), max: validText.trim().length - 1 });
  fc.assert(
    fc.property(lengths, (length) => {
      expect(readBackup(validText.slice(0, length))).toMatchObject({ code: 'truncated' });
    }),
    { seed: 1 },
  );
});

test('refuses a column name that is not in the schema', () => {
  const result = readEditedBackup(({ tables }) => {
    tables.players.columns[4] = 'rating") SELECT 1; --';
  });
  expect(result.message).toContain('its players are missing or incomplete');
});

test.each([
  ['players', 'gender', 'q', 'number 1 of its players has an impossible value'],
  ['players', 'id', 'player-2', 'one of its players is there twice'],
  ['players', 'id', 'nobody', 'in “Cup”, an entry’s player is missing'],
  ['events', 'date', '2027-02-30', 'number 1 of its events has an impossible value'],
  ['events', 'id', '__proto__', 'number 1 of its events has an impossible value'],
  ['events', 'id', 'other', 'it has courts for an event that is missing'],
  ['events', 'kind', 'social', 'in “Cup”, the social settings are missing'],
  ['events', 'start_time', null, 'in “Cup”, the times of play are missing'],
  ['matches', 'sets', '[{"a":6', 'number 1 of its matches has an impossible value'],
  ['matches', 'entry_a_ids', '["nobody"]', 'in “Cup”, a match’s entry is missing'],
  ['matches', 'entry_a_ids', '[]', 'in “Cup”, a match does not have two sides'],
  ['matches', 'id', 'main-R9-1', 'in “Cup”, a match is not in the draw'],
  ['draws', 'lines', '[null,null]', 'in “Cup”, the draw does not match the entries'],
  [
    'tournament_configs',
    'format',
    'rr_groups',
    'in “Cup”, the draw is the wrong shape for its format',
  ],
  ['social_rounds', 'match_ids', '[]', 'in “Club Night”, the rounds do not agree with the matches'],
  [
    'planned_rounds',
    'resting_ids',
    '["nobody"]',
    'in “Club Night”, a round has a player missing or twice',
  ],
  ['periods', 'index', 7, 'in “Boxes”, a period is missing'],
  ['boxes', 'level', 7, 'in “Boxes”, a box is missing'],
  ['boxes', 'entry_ids', '["nobody"]', 'in “Boxes”, a box’s player is missing'],
  ['boxes', 'entry_ids', '[]', 'in “Boxes”, a result does not belong to its box'],
])('names the cause when %s.%s is %j', (tableName, column, value, expectedCause) => {
  const result = readEditedBackup(({ tables }) => {
    const { columns, rows } = tables[tableName];
    rows[0][columns.indexOf(column)] = value;
  });
  expect(result.message).toBe(`This backup is damaged: ${expectedCause}. Try another backup.`);
});

test('refuses a match that is playing on no court', () => {
  const result = readEditedBackup(({ tables: { matches } }) => {
    matches.rows.find((row) => row.includes('playing'))[matches.columns.indexOf('court_id')] = null;
  });
  expect(result.message).toContain('a match’s court is missing');
});

describe('fuzzing', () => {
  const VALUES = [
    null,
    0,
    1,
    2,
    -1,
    999,
    1.5,
    '',
    '[]',
    '{}',
    '[null]',
    '[[]]',
    'constructor',
    true,
    {},
  ];
  const ENUM_VALUES = {
    status: 'draft live finished locked review active closed pending playing done walkover retired',
    kind: 'up stayed joined sat_out left join return sit_out leave pin move',
    format: 'knockout compass rr_groups mixed fixed ladder',
    match_format: 'timed one_set fast4 game_11',
    structure: 'pyramid',
  };

  /** Deletes or duplicates a row, or replaces one of its values, often with a plausible one. */
  function mutateTables(tables, pickItem) {
    const { columns, rows } = pickItem(
      Object.values(tables).filter((table) => table.rows.length > 0),
    );
    const row = pickItem(rows);
    const columnIndex = pickItem([...columns.keys()]);
    const plausibleValues =
      ENUM_VALUES[columns[columnIndex]]?.split(' ') ?? rows.map((other) => other[columnIndex]);
    const applyMutation = pickItem([
      () => rows.splice(rows.indexOf(row), 1),
      () => rows.push(row.with(columnIndex, pickItem(plausibleValues))),
      () => row.splice(columnIndex, 1, pickItem(VALUES)),
      () => row.splice(columnIndex, 1, pickItem(plausibleValues)),
    ]);
    applyMutation();
  }

  test('a mutated backup is refused, or else restores and opens whole', async () => {
    const { club, connection } = await openTestClub();
    const random = createRandom(1);
    const results = range(400).map(() =>
      readEditedBackup(({ tables }) => mutateTables(tables, (items) => pickRandom(items, random))),
    );
    const acceptedBackups = results.filter((result) => result.ok);
    expect(acceptedBackups.length).toBeGreaterThan(50);
    for (const backup of acceptedBackups) {
      await restoreBackup(club, backup);
      expect(await loadEventOutputs(connection)).toHaveLength(4);
    }
  });

  test('text spliced into a backup never makes the reader throw', () => {
    const splices = fc.tuple(
      fc.nat(validText.length),
      fc.nat(20),
      fc.oneof(fc.json(), fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(splices, ([start, length, insertion]) => {
        const text = validText.slice(0, start) + insertion + validText.slice(start + length);
        expect(() => readBackup(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
