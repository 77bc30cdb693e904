import { groupBy, union } from 'es-toolkit';

import { getAt, getById, memoizeByIdentity } from '../common';
import type { Tournament } from '../model';
import { getSlotEntryId, isNoShow, type DrawMatch } from './drawMatch';
import { rankGroup, type GroupTable } from './rankGroup';
import { resolveDraw } from './resolveDraw';
import type { Stage } from './wiring';

export interface Bracket {
  stage: Stage;
  /** The rounds to show, without any before the final that are made only of byes. */
  rounds: DrawMatch[][];
  final: DrawMatch;
  /** The champion's last win, which is the final unless that was a bye. */
  decidingMatch?: DrawMatch;
  championId?: string;
}

export const listBrackets = memoizeByIdentity((tournament: Tournament): Bracket[] => {
  const bracketMatches = resolveDraw(tournament).filter(({ node }) => node.stage.kind !== 'group');
  return Object.values(groupBy(bracketMatches, ({ node }) => node.stage.id)).map((matches) => {
    const final = getAt(matches, matches.length - 1);
    const winnerId = getSlotEntryId(final.winner);
    const wins = matches.filter(
      (match) => match.score && winnerId && getSlotEntryId(match.winner) === winnerId,
    );
    // Byes alone win no title, and nor do walkovers alone for an entry that has since withdrawn.
    const isWithdrawn = winnerId !== undefined && getById(tournament.entries, winnerId).withdrawn;
    const decidingMatch = isWithdrawn && wins.every(isNoShow) ? undefined : wins.at(-1);
    const rounds = Object.values(groupBy(matches, ({ node }) => node.round));
    const playedRounds = rounds.filter((round) => round.some((match) => match.status !== 'bye'));
    return {
      stage: final.node.stage,
      rounds: playedRounds.length > 0 ? union(playedRounds, rounds.slice(-1)) : [],
      final,
      decidingMatch,
      championId: decidingMatch && winnerId,
    };
  });
});

export const listGroupTables = memoizeByIdentity((tournament: Tournament): GroupTable[] =>
  tournament.draw.groups.map((_entryIds, groupIndex) =>
    rankGroup(tournament, resolveDraw(tournament), groupIndex),
  ),
);
