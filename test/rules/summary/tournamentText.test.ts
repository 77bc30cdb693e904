import {
  buildDrawSheetHtml,
  buildDrawText,
  buildOrderOfPlayText,
  buildTournamentSummary,
  formatScore,
} from '../../../src/rules';
import { parseSets } from '../../support/parseSets';
import { START_TIME } from '../../support/time';
import { createDraft, createFinished, createLive } from '../../support/tournaments';

test('the summary has the name, date, winner and final standings', () => {
  expect(buildTournamentSummary(createFinished(3)).split('\n')).toEqual([
    'Club Championship',
    'Sat 9 Jan 2027 · Tennis · Open singles',
    '',
    'Winner: Amara Okafor',
    '',
    'Final: Amara Okafor [1] beat Priya Shah 6–4 6–3',
    '',
    'FINAL STANDINGS',
    '1. Amara Okafor (Winner)',
    '2. Priya Shah (Runner-up)',
    '3. Tom Reid (Lost in the semi-finals)',
  ]);
});

test('the draw text shows seeds, byes and undecided sides', () => {
  expect(buildDrawText(createDraft(3)).split('\n').slice(3)).toEqual([
    'SEMI-FINALS',
    'Amara Okafor [1]: bye',
    'Priya Shah v Tom Reid [2]',
    '',
    'FINAL',
    'Amara Okafor [1] v (Winner of Shah v Reid)',
  ]);
});

test('the order of play lists each court’s matches with their times', () => {
  expect(buildOrderOfPlayText(createLive(3), START_TIME).split('\n').slice(3, 6)).toEqual([
    'Court 1',
    'Now: Priya Shah v Tom Reid · Semi-final',
    'About 11:30: Amara Okafor v (Winner of Shah v Reid) · Final',
  ]);
});

test.each([
  ['bo3_mtb', 'done', 'b', '4-6 7-6(5) 8-10', '6–4 6–7(5) [10–8]'],
  ['bo3', 'retired', 'b', '6-3 2-1', '3–6 1–2 ret.'],
  ['bo3', 'walkover', 'a', '', 'w/o'],
])(
  'a %s %s score is written from the winner’s side',
  (format, status, winner, sets, expectedText) => {
    expect(formatScore(format, { status, winner, sets: parseSets(sets) })).toBe(expectedText);
  },
);

test.each([
  [8, 1],
  [32, 1],
  [64, 3],
  [128, 5],
])('the draw sheet for %i entries has %i pages', (entryCount, pageCount) => {
  expect(buildDrawSheetHtml(createDraft(entryCount)).match(/<section>/g)).toHaveLength(pageCount);
});

test('the draw sheet escapes markup in the event name', () => {
  const sheet = buildDrawSheetHtml(createDraft(4, { name: '<b>Cup</b> & Plate' }));
  expect(sheet).toContain('&lt;b&gt;Cup&lt;/b&gt; &amp; Plate');
  expect(sheet).not.toContain('<b>');
});
