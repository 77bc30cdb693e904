import { readRoster } from '../../../src/rules';

const ANN = { name: 'Ann Reid', gender: 'f', level: 6, rating: 7.5 };
const TOM = { name: 'Tom Bell', gender: 'm', level: 4, rating: 5 };

test.each([
  ['tabs', 'Name\tGender\tLevel\tRating\nAnn Reid\tF\t6\t7.5\nTom Bell\tM\t4\t5'],
  ['commas', 'name,gender,level,rating\r\nAnn Reid,Female,6,7.5\r\nTom Bell,Male,4,5\r\n'],
  [
    'semicolons and decimal commas',
    'sep=;\nNAME;SEX;LEVEL;RATING\nAnn Reid;LADY;6;7,5\nTom Bell;man;4,0;5,00',
  ],
  [
    'quotes and spaces',
    '"Name", "M/F", "Level", "UTR"\n"Ann Reid", "Woman", 6, "7,5"\n Tom  Bell , m , 4 , 5',
  ],
  [
    'a title and empty rows',
    'Members,,,\nPrinted 9 Jan\n,,,\nPlayer,Gender,Level,Rating\n\nAnn Reid,F,6,7.5\n,,,\nTom Bell,M,4,5',
  ],
  [
    'first name and surname',
    'Rating,Surname,First_Name,Level (1-10),Gender\n7.5,Reid,Ann,6,F\n5,Bell,Tom,4,M',
  ],
  [
    'name_first and name_last',
    'name_first,name_last,gender,level,rating\nAnn,Reid,F,6,7.5\nTom,Bell,M,4,5',
  ],
  ['name and surname', 'Name,Surname,Gender,Level,Rating\nAnn,Reid,F,6,7.5\nTom Bell,Bell,M,4,5'],
  [
    'the surname first in one cell',
    'Member name,Gender,Level,Rating\n"Reid, Ann",F,6,7.5\n"Bell, Tom",M,4,5',
  ],
  [
    'an empty first column',
    '\tName\tGender\tLevel\tRating\n1\tAnn Reid\tF\t6\t7.5\n2\tTom Bell\tM\t4\t5',
  ],
  [
    'a sign-up form’s questions',
    'What is your name?,Your gender,What’s your level?,Rating\nAnn Reid,F,6,7.5\nTom Bell,M,4,5',
  ],
  ['spaces for tabs', 'Name Gender Level Rating\nAnn Reid F 6 7.5\nTom Bell    Male   4  5 '],
  [
    'a repeated header',
    'Name,Gender,Level,Rating\nAnn Reid,F,6,7.5\nName,Gender,Level,Rating\nTom Bell,M,4,5',
  ],
])('reads a table with %s', (_form, text) => {
  expect(readRoster(text)).toEqual({ players: [ANN, TOM], problems: [] });
});

test('reads nothing from the columns that are not ours', () => {
  const text = [
    'Emergency contact name,Name (parent),First name,Last name,Membership level,Medical notes,Gender',
    'John Reid,Sue Reid,Ann,Reid,3,"Asthma,\ncarries an inhaler",F',
  ].join('\n');
  expect(readRoster(text)).toEqual({
    players: [{ name: 'Ann Reid', gender: 'f' }],
    problems: [],
    ignoredColumns: [
      'Emergency contact name',
      'Name (parent)',
      'Membership level',
      'Medical notes',
    ],
  });
});

test('reads the first of two columns with the same label, and says so', () => {
  expect(readRoster('Name,Phone,Name\nAnn Reid,1,John Reid')).toMatchObject({
    players: [{ name: 'Ann Reid' }],
    problems: [{ line: 1, message: expect.stringContaining('more than one column like “Name”') }],
  });
});

test('does not read a rating on which lower is stronger', () => {
  const { players, problems } = readRoster('Name,Rating (WTN)\nAnn Reid,24.5');
  expect(players).toEqual([{ name: 'Ann Reid' }]);
  expect(problems[0].message).toContain('lower is stronger');
});

test('refuses a table whose header has no name column', () => {
  expect(readRoster('Next of kin,Gender,Level\nJohn Reid,F,6')).toEqual({
    players: [],
    problems: [{ line: 1, message: expect.stringContaining('No column is headed Name') }],
  });
});

test('reads Player 1 and Player 2 as a pair', () => {
  expect(readRoster('Player 1\tPlayer 2\nAnn Reid\tTom Bell').players).toEqual([
    { name: 'Ann Reid', pairId: '2' },
    { name: 'Tom Bell', pairId: '2' },
  ]);
});

test('treats placeholders as blank cells', () => {
  expect(readRoster('Name,Gender,Level,Rating\nAnn Reid,Prefer not to say,-,N/A')).toEqual({
    players: [{ name: 'Ann Reid' }],
    problems: [],
  });
});

test('keeps a surname that is also a placeholder word', () => {
  expect(readRoster('First name,Surname\nAnn,Guest\nNa,Li').players).toEqual([
    { name: 'Ann Guest' },
    { name: 'Na Li' },
  ]);
});

test.each([
  ['Ann Reid,Q,,', 'The gender “Q” was not read. Use M, F or X.'],
  ['Ann Reid,,3.5,', 'The level “3.5” was not read. A level is a whole number from 1 to 10.'],
  [
    'Ann Reid,,,good',
    'The rating “good” was not read. A rating is a number from 0 to 9999, such as 4.25.',
  ],
  ['Ann Reid,,,"1,850"', 'The rating “1,850” was not read. Write it as 1850 or 1.850.'],
])('keeps the player and reports the value in %s', (row, message) => {
  expect(readRoster(`Name,Gender,Level,Rating\n${row}`)).toEqual({
    players: [{ name: 'Ann Reid' }],
    problems: [{ line: 2, message }],
  });
});

test.each([
  [
    ['2,875', '3,5'],
    [2.875, 3.5],
  ],
  [
    ['1,850', '2,100.5'],
    [1850, 2100.5],
  ],
  [
    ['1.850', '950'],
    [1850, 950],
  ],
  [
    ['1 850', '９５０'],
    [1850, 950],
  ],
])('reads the ratings %j on one scale', (cells, expectedRatings) => {
  const { players } = readRoster(`Name;Rating\nAnn Reid;${cells[0]}\nTom Bell;${cells[1]}`);
  expect(players.map((player) => player.rating)).toEqual(expectedRatings);
});

test.each([
  [',F,5', 'has no name'],
  ['Ann Reid,F,7,5', 'more cells than there are headings'],
  ['"Ann Reid,F,5', 'quotation mark'],
  ['#REF!,F,5', 'is not a name'],
  ['Total,,12', 'is not a player'],
])('leaves out and reports the row %s', (row, cause) => {
  expect(readRoster(`Name,Gender,Rating\nTom Bell,,\n${row}`)).toEqual({
    players: [{ name: 'Tom Bell' }],
    problems: [{ line: 3, message: expect.stringContaining(cause) }],
  });
});

test('counts the line breaks inside a cell when it numbers lines', () => {
  const { problems } = readRoster(
    'Name,Address,Level\nAnn Reid,"1 High St\nLeeds",6\n\nTom Bell,,11',
  );
  expect(problems.map((problem) => problem.line)).toEqual([5]);
});

test.each(['John Smith, Jr.', 'Smith, John, Jr.', 'Smith, Jr., John'])(
  'reads the cell %j as a name with a suffix',
  (cell) => {
    expect(readRoster(`Name,Gender\n"${cell}",M`).players).toEqual([
      { name: 'John Smith, Jr.', gender: 'm' },
    ]);
  },
);

test.each([
  ['a Rating column', 'Name,Rating\nAnn Reid,3.5C\nTom Bell,4.0 S'],
  ['a Level column', 'Name,Level\nAnn Reid,3.5C\nTom Bell,4.0 S'],
  ['a table without a header', 'Ann Reid\t3.5C\nTom Bell\t4.0 S'],
  ['space-separated rows', 'Ann Reid F 3.5C\nTom Bell M 4.0 S'],
])('reads NTRP ratings with type codes from %s', (_form, text) => {
  expect(readRoster(text).players.map((player) => player.rating)).toEqual([3.5, 4]);
});

describe('with a Level column and no rating column', () => {
  test('reads decimal levels as ratings, and reports the conversion', () => {
    expect(readRoster('Name,Level\nAnn,3.5\nBea,4.0\nCat,4.5\nDee,3.0')).toEqual({
      players: [
        { name: 'Ann', rating: 3.5 },
        { name: 'Bea', rating: 4 },
        { name: 'Cat', rating: 4.5 },
        { name: 'Dee', rating: 3 },
      ],
      problems: [
        { line: 1, message: 'The “Level” column has decimals, so it was read as ratings.' },
      ],
    });
  });

  test.each(['4.0', '11', 'Int.'])('keeps the levels when another cell is %j', (cell) => {
    const { players } = readRoster(`Name,Level\nAnn,6\nBea,${cell}`);
    expect(players[0]).toEqual({ name: 'Ann', level: 6 });
  });
});

describe('with one column per gender', () => {
  const expectedPlayers = [
    { name: 'Bob Day', gender: 'm' },
    { name: 'Ann Reid', gender: 'f' },
    { name: 'Cat Lee', gender: 'f' },
  ];

  test.each([
    ['tabs', 'Men\tLadies\nBob Day\tAnn Reid\n\tCat Lee'],
    ['commas', 'Male,Female\nBob Day,Ann Reid\nTBC,Cat Lee'],
    ['a title and counts', 'Club night\nMen (1)\tWomen (2)\nBob Day\tAnn Reid\n\tCat Lee'],
    ['row numbers', '\tMen\tLadies\n1\tBob Day\tAnn Reid\n2\t\tCat Lee'],
  ])('reads both columns from a table with %s', (_form, text) => {
    expect(readRoster(text)).toEqual({ players: expectedPlayers, problems: [] });
  });

  test('reads one column when the other is empty', () => {
    expect(readRoster('Men\tLadies\n\tAnn Reid').players).toEqual([
      { name: 'Ann Reid', gender: 'f' },
    ]);
  });

  test('does not treat a greeting as a header', () => {
    const { players } = readRoster('Ladies, gents\n1. Bob Day, paid\n2. Ann Reid\n3. Cat Lee');
    expect(players).toEqual([{ name: 'Bob Day' }, { name: 'Ann Reid' }, { name: 'Cat Lee' }]);
  });

  test('gives the pairs in one row different ids', () => {
    const { players } = readRoster('Men\tLadies\nBob & Dan\tAnn & Cat');
    expect(players.map((player) => player.pairId)).toEqual(['2.0', '2.0', '2.1', '2.1']);
  });

  test('reports a malformed row once', () => {
    expect(readRoster('Men,Ladies\nBob Day,Ann Reid,Cat Lee').problems).toEqual([
      { line: 2, message: expect.stringContaining('more cells than there are headings') },
    ]);
  });

  test('does not treat a gender beside a shirt size as a header', () => {
    expect(readRoster('Ann Reid,F,M\nBob Day,M,XL').players).toEqual([
      { name: 'Ann Reid', gender: 'f' },
      { name: 'Bob Day', gender: 'm' },
    ]);
  });
});

describe('without a header', () => {
  test('reads names and genders without comment', () => {
    expect(readRoster('Ann Reid, F\nTom Bell, M')).toEqual({
      players: [
        { name: 'Ann Reid', gender: 'f' },
        { name: 'Tom Bell', gender: 'm' },
      ],
      problems: [],
    });
  });

  test('states how it read the columns', () => {
    expect(readRoster('1\tAnn\tReid\tF\t6\t7.5\n2\tTom\tBell\tM\t4\t5')).toEqual({
      players: [ANN, TOM],
      problems: [
        {
          line: 1,
          message: expect.stringContaining('column 2 as the first name, column 3 as the surname'),
        },
      ],
    });
  });

  test.each([
    ['surnames before a comma', 'Reid, Ann\nBell, Tom'],
    ['a second person in each row', 'Ann Reid\tJohn Reid\t47\nTom Bell\tSue Bell\t52'],
    ['a value that is also a column label', 'Ann Reid,Member\nTom Bell,Member'],
    ['titles', 'Mrs\tAnn\tReid\nMr\tTom\tBell'],
  ])('reads only the players’ names from rows with %s', (_form, text) => {
    expect(readRoster(text).players).toEqual([{ name: 'Ann Reid' }, { name: 'Tom Bell' }]);
  });

  test.each(['Ann Reid\tJohn Reid\tAsthma', 'Ann Reid,John Reid,07700 900123'])(
    'reads one player from the single row %j',
    (text) => {
      expect(readRoster(text).players).toEqual([{ name: 'Ann Reid' }]);
    },
  );
});
