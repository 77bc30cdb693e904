import { compareNames, formatCount, formatList } from '../common';
import { getEntryName } from '../events';
import {
  hasScore,
  type Match,
  type RankBy,
  type Social,
  type SocialRound,
  type Sport,
} from '../model';
import { formatPairing } from '../schedule';
import { describeResult, getScoreUnits } from '../scoring';
// The `summary` barrel imports this directory through `day`.
import { createBlock, describeEvent, joinBlocks } from '../summary/textBlocks';
import { describeLeaders, getLeaderboard, type LeaderboardRow } from './leaderboard';
import { listRoundMatches } from './rounds';
import { describeMatchCourt, getSocialMatchDetails } from './socialFixtures';
import { SOCIAL_FORMATS } from './socialFormats';

export function getEntryNoun(social: Social): string {
  return social.config.format === 'fixed' ? 'pair' : 'player';
}

/** "wins" and "games", or "points" in pickleball. */
export function getMeasureNames(sport: Sport): Record<RankBy, string> {
  return { wins: 'wins', games: getScoreUnits(sport).games };
}

/** "3 wins" and "21 games" */
export function formatMeasures(row: LeaderboardRow, sport: Sport): Record<RankBy, string> {
  return {
    wins: formatCount(row.won, 'win'),
    games: formatCount(row.gamesWon, getScoreUnits(sport).games.replace(/s$/, '')),
  };
}

/** "Ann Reid, Bea Shah and Cat Lin", in alphabetical order. */
export function formatEntryNames(social: Social, entryIds: string[]): string {
  return formatList(entryIds.map((entryId) => getEntryName(social, entryId)).sort(compareNames));
}

/** The result of `match` or, until it has one, its pairing. */
export function describeSocialMatch(social: Social, match: Match): string {
  const details = getSocialMatchDetails(social, match.id);
  return hasScore(match)
    ? describeResult(details.format, match, details.sideNames)
    : formatPairing(details);
}

/** The results summary: name, date, winners and the leaderboard. */
export function buildSocialSummary(social: Social, rankBy: RankBy): string {
  const leaderboard = getLeaderboard(social, rankBy);
  const leaders = describeLeaders(social, leaderboard);
  const lines = leaderboard.map((row) => {
    if (row.position === undefined) return `– ${row.name}: no matches played`;
    const { wins, games } = formatMeasures(row, social.sport);
    const measures = rankBy === 'wins' ? `${wins}, ${games}` : `${games}, ${wins}`;
    return `${row.position}. ${row.name}: ${measures} (played ${row.played})`;
  });
  const heading = social.finishedAt === undefined ? 'Standings so far' : 'Final standings';
  return joinBlocks([
    [social.name, describeSocial(social)],
    leaders ? [`${leaders.title}: ${formatList(leaders.names)}`] : [],
    createBlock(`${heading}, by ${getMeasureNames(social.sport)[rankBy]}`, lines),
  ]);
}

/** Every generated round: who is on which court, the results so far, and who rests. */
export function buildRoundsText(social: Social): string {
  return joinBlocks([
    [`${social.name}: the rounds`, describeSocial(social)],
    ...social.rounds.map((round) =>
      createBlock(`Round ${round.number}`, listRoundLines(social, round)),
    ),
  ]);
}

function describeSocial(social: Social): string {
  return describeEvent(social, SOCIAL_FORMATS[social.config.format].label);
}

function listRoundLines(social: Social, round: SocialRound): string[] {
  const lines = listRoundMatches(social, round).map(
    (match) => `${describeMatchCourt(social, match)}: ${describeSocialMatch(social, match)}`,
  );
  if (round.restingIds.length === 0) return lines;
  return [...lines, `Resting: ${formatEntryNames(social, round.restingIds)}`];
}
