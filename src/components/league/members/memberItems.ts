import {
  compareNames,
  describeRank,
  getEntryName,
  listBoxTables,
  type BoxTable,
  type League,
} from '../../../rules';

export interface RankedMember {
  /** The entry's id. */
  id: string;
  name: string;
  /** "2nd in Box 3", or "Box 3" until the box has a result. */
  description: string;
  table: BoxTable;
}

/** The entries in the latest period's boxes, sorted by name. */
export function listRankedMembers(league: League): RankedMember[] {
  return listBoxTables(league)
    .flatMap((table) =>
      table.rows.map(({ entryId }, index) => ({
        id: entryId,
        name: getEntryName(league, entryId),
        description: table.results.length > 0 ? describeRank(index + 1, table.box) : table.box.name,
        table,
      })),
    )
    .sort((first, second) => compareNames(first.name, second.name));
}

/** Says why an entry is in none of the latest period's boxes. */
export function describeUnranked(league: League, entryId: string): string {
  if (league.absences[entryId]) return 'Sitting out';
  return league.reviewEdits[entryId] ? 'Waiting for a box' : 'Left the league';
}
