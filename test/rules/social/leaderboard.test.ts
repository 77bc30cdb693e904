import {
  buildRoundsText,
  buildSocialSummary,
  closeEvent,
  getEntryName,
  getLeaderboard,
  getSideName,
} from '../../../src/rules';
import { createLiveSocial, scoreMatch } from '../../support/socials';
import { runCommand } from '../../support/tournaments';

/** One ladder round, in which strength fixes the pairs: 9–8 on the top court and 3–1 below. */
function createPlayedLadder(options = {}) {
  const social = createLiveSocial(8, 2, { format: 'ladder', rounds: 1, ...options });
  return scoreMatch(scoreMatch(social, 'R1-1', 9, 8), 'R1-2', 3, 1);
}

function listColumn(social, rankBy, field) {
  return getLeaderboard(social, rankBy).map((row) => row[field]);
}

test('a tie on wins goes to games', () => {
  expect(listColumn(createPlayedLadder(), 'wins', 'gamesWon')).toEqual([9, 9, 3, 3, 8, 8, 1, 1]);
});

test('a tie on games goes to wins', () => {
  const social = scoreMatch(createPlayedLadder(), 'R1-2', 8, 1);
  expect(listColumn(social, 'games', 'won')).toEqual([1, 1, 1, 1, 0, 0, 0, 0]);
});

test('ranking by games can put a loser above a winner', () => {
  expect(listColumn(createPlayedLadder(), 'games', 'gamesWon')).toEqual([9, 9, 8, 8, 3, 3, 1, 1]);
});

test('rows that are level on both measures share a position', () => {
  expect(listColumn(createPlayedLadder(), 'wins', 'position')).toEqual([1, 1, 3, 3, 5, 5, 7, 7]);
});

test('a draw adds games and no win', () => {
  const [row] = getLeaderboard(scoreMatch(createLiveSocial(4, 1), 'R1-1', 5, 5), 'wins');
  expect(row).toMatchObject({ played: 1, won: 0, drawn: 1, gamesWon: 5 });
});

test('a player without a match has no position', () => {
  const social = scoreMatch(createLiveSocial(5, 1), 'R1-1', 6, 0);
  expect(listColumn(social, 'wins', 'position')).toEqual([1, 1, 3, 3, undefined]);
});

test('the summary has the name, date, winners and final standings', () => {
  expect(
    buildSocialSummary(runCommand(createPlayedLadder(), closeEvent), 'wins').split('\n'),
  ).toEqual([
    'Club Night',
    'Sat 9 Jan 2027 · Tennis · Performance ladder',
    '',
    'Joint winners: Amara Okafor and Mateo Álvarez',
    '',
    'FINAL STANDINGS, BY WINS',
    '1. Amara Okafor: 1 win, 9 games (played 1)',
    '1. Mateo Álvarez: 1 win, 9 games (played 1)',
    '3. Femi Adeyemi: 1 win, 3 games (played 1)',
    '3. Siobhán O’Connor: 1 win, 3 games (played 1)',
    '5. Priya Shah: 0 wins, 8 games (played 1)',
    '5. Tom Reid: 0 wins, 8 games (played 1)',
    '7. Hannah Whitfield: 0 wins, 1 game (played 1)',
    '7. Kenji Tanaka: 0 wins, 1 game (played 1)',
  ]);
});

test('a pickleball summary counts points', () => {
  const summary = buildSocialSummary(createPlayedLadder({ sport: 'pickleball' }), 'games');
  expect(summary).toContain('STANDINGS SO FAR, BY POINTS\n1. Amara Okafor: 9 points, 1 win');
});

test('the rounds text names each court and who rests', () => {
  const social = createLiveSocial(5, 1);
  const { entryAIds, entryBIds } = social.matches['R1-1'];
  expect(buildRoundsText(social).split('\n').slice(3)).toEqual([
    'ROUND 1',
    `Court 1: ${getSideName(social, entryAIds)} v ${getSideName(social, entryBIds)}`,
    `Resting: ${getEntryName(social, social.rounds[0].restingIds[0])}`,
  ]);
});
