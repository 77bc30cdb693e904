import { getChampionTitle, listBrackets, listGroupTables } from '../draws';
import type { Tournament } from '../model';

export interface Champion {
  title: string;
  entryId: string;
}

/** The winners so far of each bracket or, without finals, of each group. */
export function listChampions(tournament: Tournament): Champion[] {
  if (tournament.config.format !== 'rr_groups') {
    return listBrackets(tournament).flatMap(({ stage, championId }) =>
      championId ? [{ title: getChampionTitle(stage), entryId: championId }] : [],
    );
  }
  return listGroupTables(tournament).flatMap(({ stage, rows: [leader], isComplete }) => {
    // Closing the event early makes each table final as it stands.
    const isFinal = isComplete || tournament.finishedAt !== undefined;
    return isFinal && leader?.played
      ? [{ title: getChampionTitle(stage), entryId: leader.entryId }]
      : [];
  });
}
