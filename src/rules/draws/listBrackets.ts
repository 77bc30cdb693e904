import { groupBy } from 'es-toolkit';

import { getAt, memoizeByIdentity } from '../common';
import type { Tournament } from '../model';
import { getSlotEntryId, type DrawMatch } from './drawMatch';
import { rankGroup, type GroupTable } from './rankGroup';
import { resolveDraw } from './resolveDraw';
import type { Stage } from './wiring';

export interface Bracket {
  stage: Stage;
  /** The rounds to show, which leaves out any made only of byes. */
  rounds: DrawMatch[][];
  final: DrawMatch;
  championId?: string;
}

export const listBrackets = memoizeByIdentity((tournament: Tournament): Bracket[] => {
  const bracketMatches = resolveDraw(tournament).filter(({ node }) => node.stage.kind !== 'group');
  return Object.values(groupBy(bracketMatches, ({ node }) => node.stage.id)).map((matches) => {
    const final = getAt(matches, matches.length - 1);
    const winnerId = getSlotEntryId(final.winner);
    // An entry that reached the end through byes alone has won nothing.
    const hasWonMatch = matches.some(
      (match) => match.score && getSlotEntryId(match.winner) === winnerId,
    );
    const rounds = Object.values(groupBy(matches, ({ node }) => node.round));
    return {
      stage: final.node.stage,
      rounds: rounds.filter((round) => round.some((match) => match.status !== 'bye')),
      final,
      championId: hasWonMatch ? winnerId : undefined,
    };
  });
});

export const listGroupTables = memoizeByIdentity((tournament: Tournament): GroupTable[] =>
  tournament.draw.groups.map((_entryIds, groupIndex) =>
    rankGroup(tournament, resolveDraw(tournament), groupIndex),
  ),
);
