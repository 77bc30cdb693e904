// The one resolver: it derives every side, status and winner from the wiring and the stored facts.
import { getAt, getById, memoizeByIdentity } from '../common';
import { getOppositeSide, hasEnteredScore, hasScore, type Score, type Tournament } from '../model';
import type { DrawMatch, Slot } from './drawMatch';
import { rankGroup } from './rankGroup';
import { resolveConsolationLine } from './resolveConsolationLine';
import { getWiring } from './wireDraw';
import { BYE, type MatchNode, type Source } from './wiring';

/** Lists every match of `tournament`, byes included, indexed by `node.index`. */
export const resolveDraw = memoizeByIdentity((tournament: Tournament): DrawMatch[] => {
  const matches: DrawMatch[] = [];
  for (const node of getWiring(tournament)) {
    const a = resolveSource(tournament, matches, node.sourceA);
    const b = resolveSource(tournament, matches, node.sourceB);
    matches.push(resolveMatch(tournament, node, a, b));
  }
  return matches;
});

export function findDrawMatch(tournament: Tournament, matchId: string): DrawMatch | undefined {
  return resolveDraw(tournament).find((match) => match.node.id === matchId);
}

function resolveSource(tournament: Tournament, matches: DrawMatch[], source: Source): Slot {
  switch (source.kind) {
    case 'entry':
    case 'bye':
      return source;
    case 'winner':
    case 'loser':
      return getAt(matches, source.node.index)[source.kind];
    case 'consolationLine':
      return resolveConsolationLine(tournament, matches, source.node);
    case 'groupRank': {
      const { rows, isComplete } = rankGroup(tournament, matches, source.groupIndex);
      const row = rows[source.rankIndex];
      if (!isComplete) return source;
      return row ? { kind: 'entry', entryId: row.entryId } : BYE;
    }
  }
}

function resolveMatch(tournament: Tournament, node: MatchNode, a: Slot, b: Slot): DrawMatch {
  if (a.kind === 'loser' && b.kind === 'loser' && a.node === b.node) {
    // Two bye-holders play each other, so exactly one of their consolation lines will be filled.
    return resolveMatch(tournament, node, { kind: 'loser', node: a.node }, BYE);
  }
  if (a.kind === 'bye' || b.kind === 'bye') {
    return { node, a, b, status: 'bye', winner: a.kind === 'bye' ? b : a, loser: BYE };
  }

  const record = findRecord(tournament, node, a, b);
  const score = hasScore(record) ? record : getWithdrawalScore(tournament, a, b);
  if (score) {
    const sides = { a, b };
    const winner = score.winner ? sides[score.winner] : BYE;
    // An entry that forfeits through a withdrawal enters no other bracket.
    const loser =
      score.winner && hasEnteredScore(record) ? sides[getOppositeSide(score.winner)] : BYE;
    return { node, a, b, status: score.status, winner, loser, score, record };
  }

  const waitingStatus = a.kind === 'entry' && b.kind === 'entry' ? 'ready' : 'pending';
  const status = record?.status === 'playing' ? 'playing' : waitingStatus;
  return {
    node,
    a,
    b,
    status,
    winner: { kind: 'winner', node },
    loser: { kind: 'loser', node },
    record,
  };
}

/** A record names who played, so it applies only while the same two entries are in the match. */
function findRecord(
  tournament: Tournament,
  node: MatchNode,
  a: Slot,
  b: Slot,
): DrawMatch['record'] {
  if (a.kind !== 'entry' || b.kind !== 'entry') return undefined;
  const record = tournament.matches[node.id];
  return record?.entryAIds[0] === a.entryId && record.entryBIds[0] === b.entryId
    ? record
    : undefined;
}

/** The walkover that follows when either side has withdrawn. */
function getWithdrawalScore(tournament: Tournament, a: Slot, b: Slot): Score | undefined {
  const isWithdrawnA = a.kind === 'entry' && getById(tournament.entries, a.entryId).withdrawn;
  const isWithdrawnB = b.kind === 'entry' && getById(tournament.entries, b.entryId).withdrawn;
  if (!isWithdrawnA && !isWithdrawnB) return undefined;
  if (isWithdrawnA && isWithdrawnB) return { status: 'walkover', sets: [] };
  return { status: 'walkover', winner: isWithdrawnA ? 'b' : 'a', sets: [] };
}
