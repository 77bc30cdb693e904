import * as fc from 'fast-check';

import {
  judgeScore,
  listMatchFormats,
  listWinningScores,
  MATCH_FORMATS,
  validateScore,
} from '../../../src/rules';
import { parseSets } from '../../support/parseSets';

describe('judgeScore', () => {
  test.each([
    ['bo3', '6-4 6-3'],
    ['bo3', '7-5 7-6'],
    ['bo3', '6-0 6-7(5) 7-6(10)'],
    ['bo3_mtb', '6-4 3-6 10-8'],
    ['bo3_mtb', '6-4 3-6 14-12'],
    ['fast4', '4-0 4-3'],
    ['one_set', '7-6'],
    ['timed', '7-5'],
    ['game_11', '11-9'],
    ['game_11', '13-11'],
    ['game_15', '15-0'],
    ['game_21', '22-20'],
    ['bo3_11', '11-3 9-11 12-10'],
  ])('%s %s is a win', (format, score) => {
    expect(judgeScore(format, parseSets(score))).toEqual({ kind: 'won', winner: 'a' });
  });

  test.each([
    ['bo3', ''],
    ['bo3', '6-5'],
    ['bo3', '6-4 6-6'],
    ['bo3', '6-4 3-6'],
    ['bo3_mtb', '6-4 3-6 10-9'],
    ['fast4', '3-3'],
    ['game_11', '11-10'],
    ['timed', ''],
  ])('%s "%s" is unfinished', (format, score) => {
    expect(judgeScore(format, parseSets(score)).kind).toBe('unfinished');
  });

  test.each([
    ['bo3', '7-4'],
    ['bo3', '8-6'],
    ['bo3', '7-7'],
    ['bo3', '6-4 6-3 6-2'],
    ['bo3', '6-5 6-3'],
    ['bo3', '6-4(3) 6-3'],
    ['bo3_mtb', '6-4 3-6 13-10'],
    ['fast4', '5-3'],
    ['fast4', '4-4'],
    ['one_set', '6-4 6-4'],
    ['game_11', '13-9'],
    ['timed', '3-1 2-2'],
  ])('%s %s is impossible', (format, score) => {
    expect(judgeScore(format, parseSets(score)).kind).toBe('impossible');
  });

  test.each([-1, 1.5, NaN, Infinity])('a game count of %s is impossible', (count) => {
    expect(judgeScore('timed', [{ a: count, b: 0 }]).kind).toBe('impossible');
  });

  test('an equal timed score is level', () => {
    expect(judgeScore('timed', parseSets('5-5'))).toEqual({ kind: 'level' });
  });

  test.each([
    ['bo3', '6-2 6-5', 'Set 2 is unfinished at 6–5. It ends 7–5 or 7–6.'],
    ['bo3', '7-4', 'Set 1 cannot end 7–4. It ends 6–0 to 6–4, 7–5 or 7–6.'],
    ['bo3', '6-4 6-3 1-0', 'The match was over after set 2. Remove the score after it.'],
    ['fast4', '3-3', 'Set 1 is unfinished at 3–3. The tiebreak makes it 4–3.'],
    [
      'game_11',
      '13-9',
      'Game 1 cannot end 13–9. It ends at 11, or after that as soon as one side is two clear.',
    ],
  ])('the message for %s %s names the set and the valid scores', (format, score, message) => {
    expect(judgeScore(format, parseSets(score)).message).toBe(message);
  });

  test('play, one game at a time, never reaches an impossible score', () => {
    const formats = Object.keys(MATCH_FORMATS).filter((format) => format !== 'timed');
    const gameWinners = fc.array(fc.constantFrom('a', 'b'), { minLength: 80, maxLength: 80 });
    const property = fc.property(fc.constantFrom(...formats), gameWinners, (format, winners) => {
      const sets = [{ a: 0, b: 0 }];
      for (const side of winners) {
        sets.at(-1)[side] += 1;
        const verdict = judgeScore(format, sets);
        if (verdict.kind === 'won') return expect(verdict.winner).toBe(side);
        expect(verdict.kind).toBe('unfinished');
        if (verdict.message.endsWith('needs a score.')) sets.push({ a: 0, b: 0 });
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('validateScore', () => {
  test.each(['', '6-3 2-1', '6-3', '6-6'])(
    'a retirement accepts the unfinished score "%s"',
    (score) => {
      expect(
        validateScore('bo3', { status: 'retired', winner: 'b', sets: parseSets(score) }, false),
      ).toBeUndefined();
    },
  );

  test.each(['6-3 6-1', '7-3'])('a walkover refuses the score %s', (score) => {
    expect(
      validateScore('bo3', { status: 'walkover', winner: 'b', sets: parseSets(score) }, false).code,
    ).toBe('invalid_score');
  });

  test('a level timed score is a draw in round-robin play', () => {
    expect(
      validateScore('timed', { status: 'done', sets: parseSets('5-5') }, true),
    ).toBeUndefined();
  });

  test('a level timed score needs a deciding point in a bracket', () => {
    expect(
      validateScore('timed', { status: 'done', sets: parseSets('5-5') }, false).message,
    ).toContain('deciding point');
  });

  test('a winner who lost on the score is refused', () => {
    expect(
      validateScore('bo3', { status: 'done', winner: 'b', sets: parseSets('6-4 6-3') }, false).code,
    ).toBe('invalid_score');
  });
});

test('a standard set has seven winning scores', () => {
  expect(listWinningScores(MATCH_FORMATS.bo3.setRules[0])).toEqual(
    parseSets('6-0 6-1 6-2 6-3 6-4 7-5 7-6'),
  );
});

test('pickleball is offered only its own formats and timed matches', () => {
  expect(listMatchFormats('pickleball')).toEqual([
    'bo3_11',
    'game_21',
    'game_15',
    'game_11',
    'timed',
  ]);
});
