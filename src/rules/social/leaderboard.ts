import { zip } from 'es-toolkit';

import { getAt } from '../common';
import { listNamedEntries } from '../events';
import { hasScore, type RankBy, type Result, type Social } from '../model';
import { DEFAULT_POINTS, tallyTable, type TableRow } from '../standings';

export interface LeaderboardRow extends Pick<
  TableRow,
  'entryId' | 'played' | 'won' | 'drawn' | 'lost' | 'gamesWon'
> {
  name: string;
  /** Shared by rows that are level on both measures. Absent until the entry has played. */
  position?: number;
}

/** Ranks by `rankBy`, then by the other measure. It omits entries that left without playing. */
export function getLeaderboard(social: Social, rankBy: RankBy): LeaderboardRow[] {
  const entries = listNamedEntries(social);
  const entryIds = entries.map((entry) => entry.id);
  const tableRows = tallyTable(
    entryIds,
    listEntryResults(social),
    social.config.matchFormat,
    DEFAULT_POINTS,
  );

  function compareRows(first: TableRow, second: TableRow): number {
    const winsOrder = second.won - first.won;
    const gamesOrder = second.gamesWon - first.gamesWon;
    return rankBy === 'wins' ? winsOrder || gamesOrder : gamesOrder || winsOrder;
  }

  const rows = tableRows
    .map((row, index) => ({ ...row, name: getAt(entries, index).name }))
    .filter((row, index) => row.played > 0 || !getAt(entries, index).withdrawn)
    .sort(
      (first, second) =>
        compareRows(first, second) || Math.sign(second.played) - Math.sign(first.played),
    );
  let position = 1;
  return rows.map((row, index) => {
    if (index > 0 && compareRows(getAt(rows, index - 1), row) !== 0) position = index + 1;
    return { ...row, position: row.played > 0 ? position : undefined };
  });
}

/** Splits each match into results between single entries, so that each entry appears once. */
function listEntryResults(social: Social): Result[] {
  return Object.values(social.matches)
    .filter(hasScore)
    .flatMap(({ entryAIds, entryBIds, status, winner, sets }) =>
      zip(entryAIds, entryBIds).map(([a, b]) => ({ a, b, status, winner, sets })),
    );
}

/** "Leader", "Joint leaders", "Winner" or "Joint winners", with their names. */
export function describeLeaders(
  social: Social,
  leaderboard: LeaderboardRow[],
): { title: string; names: string[] } | undefined {
  const names = leaderboard.filter((row) => row.position === 1).map((row) => row.name);
  if (names.length === 0) return undefined;
  const title = social.finishedAt === undefined ? 'Leader' : 'Winner';
  return { title: names.length === 1 ? title : `Joint ${title.toLowerCase()}s`, names };
}
