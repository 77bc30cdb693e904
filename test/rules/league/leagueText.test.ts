import {
  buildBoxGridsHtml,
  buildBoxText,
  buildMovesText,
  buildOutstandingText,
  buildTablesText,
  describeTimeLeft,
  joinMidPeriod,
  leaveMidPeriod,
  listBoxTables,
  startNextPeriod,
} from '../../../src/rules';
import {
  createLetteredLeague,
  createNamedPlayer,
  playInStartingOrder,
  recordBoxWins,
} from '../../support/leagues';
import { runCommand } from '../../support/tournaments';

const league = recordBoxWins(createLetteredLeague([4, 4], { moveCount: 1 }), ['A1', 'A2']);
const [period] = league.periods;
const nextLeague = runCommand(playInStartingOrder(league), startNextPeriod);

test('one box is shared with its table, former members, results and fixtures', () => {
  const left = runCommand(league, leaveMidPeriod, { entryId: 'A2' });

  expect(buildBoxText(left, period, listBoxTables(left)[0]).split('\n')).toEqual([
    'Club boxes: Box 1',
    'Period 1 · 9 Jan – 19 Feb 2027 · Tennis',
    '',
    '1. A1: 3 points (won 1 of 1)',
    '2. A3: 0 points (won 0 of 0)',
    '3. A4: 0 points (won 0 of 0)',
    '– A2: 1 point (won 0 of 1, left)',
    '',
    'RESULTS',
    'A1 beat A2 6–4 6–3',
    '',
    'STILL TO PLAY',
    'A1 v A3',
    'A1 v A4',
    'A3 v A4',
  ]);
});

test('a closed period’s tables name the box winners', () => {
  expect(buildTablesText(nextLeague, nextLeague.periods[0])).toContain(
    'WINNERS\nBox 1: A1\nBox 2: B1',
  );
});

test('the outstanding fixtures give the deadline and leave out played ones', () => {
  expect(buildOutstandingText(league, period)).toContain(
    'Please play by Fri 19 Feb 2027.\n\nBOX 1\nA1 v A3',
  );
});

test('the ups and downs give each reason', () => {
  expect(buildMovesText(nextLeague, nextLeague.periods[1])).toContain(
    'GOING UP\nB1: Up to Box 1 (Finished 1st in Box 2)\n\nGOING DOWN\nA4: Down to Box 2 (Finished 4th in Box 1)',
  );
});

test('a printed grid shows a score from each side', () => {
  expect(buildBoxGridsHtml(league, period).match(/\d–\d/g)).toEqual(['6–4', '6–3', '4–6', '3–6']);
});

test('a printed grid escapes names', () => {
  const input = { players: [createNamedPlayer('<b>Jo</b>')], boxId: league.boxes[0].id };

  expect(buildBoxGridsHtml(runCommand(league, joinMidPeriod, input), period)).toContain(
    '&lt;b&gt;Jo&lt;/b&gt;',
  );
});

test.each([
  ['2027-01-06T12:00Z', 'Starts in 3 days'],
  ['2027-02-18T23:59Z', '1 day left'],
  ['2027-02-19T00:00Z', 'Last day'],
  ['2027-02-21T12:00Z', 'Ended 2 days ago'],
])('at %s the time left is "%s"', (time, expectedText) => {
  expect(describeTimeLeft(period, Date.parse(time))).toBe(expectedText);
});
