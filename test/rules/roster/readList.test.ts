import { readRoster } from '../../../src/rules';

const ANN_AND_BEA = [{ name: 'Ann Reid' }, { name: 'Bea Shah' }];

function readNames(text) {
  return readRoster(text).players.map((player) => player.name);
}

test.each([
  ['one name a line', 'Ann Reid\nBea Shah'],
  ['full stops', '1. Ann Reid\n2.Bea Shah'],
  ['brackets', '1) Ann Reid\n(2) Bea Shah'],
  ['bare numbers', '1 Ann Reid\n2Bea Shah'],
  ['numbers with dashes', '1 - Ann Reid\n#2: Bea Shah'],
  ['keycap emoji', '1️⃣ Ann Reid\n🔟 Bea Shah'],
  ['bullets', '• Ann Reid\n* Bea Shah'],
  ['dashes', '- Ann Reid\n–Bea Shah'],
  ['emoji bullets', '🎾 Ann Reid\n🙋🏽‍♀️ Bea Shah'],
  ['a word processor’s list', '1.\tAnn Reid\n2.\tBea Shah'],
  ['WhatsApp’s word joiners', '1.\u2060 \u2060Ann Reid\n 2.\u2060 \u2060Bea\u00a0 Shah\u200e '],
  ['stray joiners', '\u200dAnn Reid\u200c\n\u200d\n\u2800\nBea Shah'],
  ['mentions', '@\u2068Ann Reid\u2069\n@\u2068~Bea Shah\u2069'],
  ['bold and italic marks', '1. *Ann Reid*\n2. _Bea Shah_'],
  ['ticks', 'Ann Reid ✅\nBea Shah👍🏻'],
  ['empty slots', '1. Ann Reid\n2. Bea Shah\n3.\n4. ??\n5. TBC'],
  ['Windows line endings', '\ufeffAnn Reid\r\n\r\nBea Shah\r\n'],
  ['Unicode line separators', 'Ann Reid\u2028Bea Shah'],
  ['a title', '*Saturday social, 2pm*\nAdd your name below:\n\n1. Ann Reid\n2. Bea Shah'],
  ['event details', '📅 Sun 10 Jan\n📍 Riverside\n✅ Ann Reid\n✅ Bea Shah\n⚪ ??'],
  ['a heading', 'Players:\nAnn Reid\nBea Shah'],
  ['copied messages', '[09/01/2027, 18:02] Sam: Ann Reid\n09/01/2027, 18:05 - Jo: Bea Shah'],
  ['commas on one line', 'Ann Reid, Bea Shah'],
  ['numbers on one line', '1. Ann Reid 2. Bea Shah'],
  ['trailing punctuation', 'Ann Reid,\nBea Shah.'],
])('reads a list with %s', (_form, text) => {
  expect(readRoster(text)).toEqual({ players: ANN_AND_BEA, problems: [] });
});

test.each([
  'Siobhán O’Connor',
  "D'Arcy Smith-Jones",
  '<b>Ann</b> Reid',
  'Ann Reid 🎾',
  'ليلى حداد',
  '王芳',
  'María del Carmen de la Cruz y Fernández',
  'ann reid',
  'Dave 2',
  'J. P. Smith Jr.',
  'Ann R.',
  'Will May',
])('keeps the name %s unchanged', (name) => {
  expect(readRoster(`Bea Shah\n${name}`)).toEqual({
    players: [{ name: 'Bea Shah' }, { name }],
    problems: [],
  });
});

test.each([
  'Ann Reid & Bea Shah',
  'Ann Reid/Bea Shah',
  '1. Ann Reid and Bea Shah',
  'Ann Reid + Bea Shah',
  'Team 1: Ann Reid & Bea Shah',
])('reads %s as a pair', (text) => {
  const [first, second] = readRoster(text).players;
  expect(first).toEqual({ name: 'Ann Reid', pairId: expect.any(String) });
  expect(second).toEqual({ name: 'Bea Shah', pairId: first.pairId });
});

test.each(['Ann & Bea, Cat & Di', 'Ann & Bea v Cat & Di', 'Court 1: Ann/Bea vs. Cat/Di'])(
  'reads %s as two pairs',
  (text) => {
    const pairIds = readRoster(text).players.map((player) => player.pairId);
    expect(pairIds).toEqual(['1.0', '1.0', '1.1', '1.1']);
  },
);

test('the "and" that ends a list does not make a pair', () => {
  expect(readRoster('Ann, Bea and Cat').players).toEqual([
    { name: 'Ann' },
    { name: 'Bea' },
    { name: 'Cat' },
  ]);
});

test.each([
  'Hi all, here is the list\nAnn Reid, Bea, Cat Lin, Di',
  'Court 1: Ann Reid, Bea\nCourt 2: Cat Lin, Di',
  'Playing: Ann Reid, Bea\nLadies: Cat Lin, Di',
])('does not take the commas in %j for columns', (text) => {
  expect(readNames(text)).toEqual(['Ann Reid', 'Bea', 'Cat Lin', 'Di']);
});

test('a partner who is not yet known leaves a single player', () => {
  expect(readRoster('Ann Reid / TBC').players).toEqual([{ name: 'Ann Reid' }]);
});

test.each([
  ['Ann Reid (F)', { gender: 'f' }],
  ['Ann Reid F', { gender: 'f' }],
  ['Ann F', { name: 'Ann F' }],
  ['1. Ann Reid - lady, level 6', { gender: 'f', level: 6 }],
  ['Ann Reid (F, rating 4,25)', { gender: 'f', rating: 4.25 }],
  ['Ann Reid?', { exclusionReason: 'Marked “?” in the list' }],
  ['~Ann Reid~', { exclusionReason: 'Crossed out in the list' }],
  ['Ann Reid ❌', { exclusionReason: 'Crossed out in the list' }],
  ['❌ Ann Reid', { exclusionReason: 'Crossed out in the list' }],
])('reads the annotation in %s', (text, expectedFields) => {
  expect(readRoster(text)).toEqual({
    players: [{ name: 'Ann Reid', ...expectedFields }],
    problems: [],
  });
});

test.each([
  ['Ann Reid (paid)', 'paid'],
  ['Ann Reid - late and leaving early', 'late and leaving early'],
  ['Ann Reid, arriving late', 'arriving late'],
  ['Ann Reid +1', '+1'],
  ['Ann Reid 6.30', '6.30'],
  ['Ann Reid 07700 900123', '07700 900123'],
  ['Ann Reid ann@example.com', 'ann@example.com'],
  ['Ann (Annie) Reid', 'Annie'],
  ['Ann Reid from 7pm', 'from 7pm'],
])('reports the remark that it leaves off %s', (text, remark) => {
  expect(readRoster(`1. Bea Shah\n2. ${text}`)).toEqual({
    players: [{ name: 'Bea Shah' }, { name: 'Ann Reid' }],
    problems: [{ line: 2, message: `“${remark}” was left off the name “Ann Reid”.` }],
  });
});

test.each([
  ['Thanks all, see you there!', 'does not look like a name'],
  ['Tuesday night padel', 'looks like a title'],
  ['07700 900123', 'is not a name'],
  ['https://example.com/sign-in', 'is not a name'],
  ['Ren\ufffde Dubois', 'garbled'],
  ['A'.repeat(61), 'up to 60 characters. This one has 61.'],
])('leaves out and reports the line %s', (line, cause) => {
  expect(readRoster(`Ann Reid\n\n${line}\nBea Shah`)).toEqual({
    players: ANN_AND_BEA,
    problems: [{ line: 3, message: expect.stringContaining(cause) }],
  });
});

test('does not guess whether two words around a comma are one player or two', () => {
  expect(readRoster('1. Reid, Ann\n2. Bea Shah').problems).toEqual([
    { line: 1, message: expect.stringContaining('could be one player or two') },
  ]);
});

test('a marker makes a name of a line that looks like a title', () => {
  expect(readNames('Ann Reid\n- Sunday Bello')).toEqual(['Ann Reid', 'Sunday Bello']);
});

test('a few markers in a plain list do not make titles of the names above them', () => {
  expect(readNames('Ann\nBea\nCat\n- Di\n- Eve')).toEqual(['Ann', 'Bea', 'Cat', 'Di', 'Eve']);
});

test.each(['Cat Lin', 'Cat Lin +1'])(
  'reports the possible name %s above a numbered list',
  (text) => {
    expect(readRoster(`${text}\n1. Ann Reid\n2. Bea Shah`).problems).toEqual([
      { line: 1, message: `“${text}” is above the list, so it was taken as a title.` },
    ]);
  },
);

test('reads a name that was added below a numbered list without a number', () => {
  expect(readNames('1. Ann Reid\n2. Bea Shah\nCat Lin')).toContain('Cat Lin');
});

test.each(['*Reserves*\n1. Cat Lin', 'Reserves: Cat Lin'])(
  'marks the player in %j as a reserve',
  (text) => {
    expect(readRoster(`1. Ann Reid\n2. Bea Shah\n${text}`).players).toEqual([
      ...ANN_AND_BEA,
      { name: 'Cat Lin', exclusionReason: 'Listed under “Reserves”' },
    ]);
  },
);

test.each(['Balls provided', '£5 each'])(
  'leaves out the remark %s below a numbered list',
  (remark) => {
    expect(readRoster(`1. Ann Reid\n2. Bea Shah\n${remark}`)).toEqual({
      players: ANN_AND_BEA,
      problems: [{ line: 3, message: expect.stringContaining('looks like a remark') }],
    });
  },
);

test('reads an email’s recipients', () => {
  expect(readNames('Ann Reid <ann@example.com>; "Shah, Bea" <bea@example.com>')).toEqual([
    'Ann Reid',
    'Bea Shah',
  ]);
});

test('reads plain names above numbered reserves', () => {
  expect(readNames('Ann\nBea\nReserves\n1. Cat\n2. Di')).toEqual(['Ann', 'Bea', 'Cat', 'Di']);
});

test('takes genders from headings', () => {
  expect(readRoster('Ladies:\n1. Ann Reid\nMen\n1. Tom Bell\nJuniors:\n1. Jo Lin').players).toEqual(
    [{ name: 'Ann Reid', gender: 'f' }, { name: 'Tom Bell', gender: 'm' }, { name: 'Jo Lin' }],
  );
});

test.each(['Jr.', 'Jr', 'jr', 'Sr.', 'Jnr', 'Snr', 'II', 'III', 'IV'])(
  'reads the suffix %s after a comma as part of the name',
  (suffix) => {
    expect(readRoster(`Ann Reid\nBea Shah\nJohn Smith, ${suffix}`)).toEqual({
      players: [...ANN_AND_BEA, { name: `John Smith, ${suffix}` }],
      problems: [],
    });
  },
);

test.each([
  ['on every line', 'John Smith, Jr.\nJohn Smith, Sr.'],
  ['on one line', 'John Smith, Jr., John Smith, Sr.'],
  ['in quotes', '"John Smith, Jr.", "Smith, John, Sr."'],
  ['in a pair', 'John Smith, Jr. & John Smith, Sr.'],
])('keeps name suffixes %s', (_form, text) => {
  expect(readNames(text)).toEqual(['John Smith, Jr.', 'John Smith, Sr.']);
});

test('reports a surname-first line with a suffix as ambiguous', () => {
  expect(readRoster('Ann Reid\nBea Shah\nSmith, John, Jr.')).toEqual({
    players: ANN_AND_BEA,
    problems: [{ line: 3, message: expect.stringContaining('could be one player or two') }],
  });
});

test.each(['JR Smith', 'Srini Rao', 'IVY LEE'])('does not treat %s as a name suffix', (name) => {
  expect(readNames(`Ann Reid, ${name}`)).toEqual(['Ann Reid', name]);
});

test.each(['Ann Reid 3.5C', 'Ann Reid (NTRP 3.5 S)'])('reads the NTRP rating in %j', (text) => {
  expect(readRoster(text)).toEqual({ players: [{ name: 'Ann Reid', rating: 3.5 }], problems: [] });
});
