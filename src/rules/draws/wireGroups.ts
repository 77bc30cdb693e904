import { range } from 'es-toolkit';

import { buildRoundRobin, getAt } from '../common';
import { getDrawSize } from './seeding';
import { appendBracket, BYE, type MatchNode, type Source, type Stage } from './wiring';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FINALS_STAGE: Stage = { id: 'finals', name: 'Finals', kind: 'main' };

export const QUALIFIERS_PER_GROUP = 2;

/** Groups are lettered A to Z, then AA, AB and so on. */
export function getGroupStage(groupIndex: number): Stage {
  const prefix = ALPHABET.charAt(Math.floor(groupIndex / ALPHABET.length) - 1);
  const letters = prefix + ALPHABET.charAt(groupIndex % ALPHABET.length);
  return { id: `group-${letters}`, name: `Group ${letters}`, kind: 'group' };
}

export function appendGroup(nodes: MatchNode[], entryIds: string[], groupIndex: number): void {
  const stage = getGroupStage(groupIndex);
  buildRoundRobin(entryIds.length).forEach((pairs, roundIndex) => {
    pairs.forEach(([indexA, indexB], indexInRound) => {
      nodes.push({
        id: `${stage.id}-${indexA + 1}v${indexB + 1}`,
        index: nodes.length,
        stage,
        round: roundIndex + 1,
        indexInRound,
        roundMatchCount: pairs.length,
        sourceA: { kind: 'entry', entryId: getAt(entryIds, indexA) },
        sourceB: { kind: 'entry', entryId: getAt(entryIds, indexB) },
      });
    });
  });
}

/** Appends the knockout for the top two of each group, who are drawn into opposite halves. */
export function appendFinals(nodes: MatchNode[], groupCount: number): void {
  const topHalf = listHalfLines(groupCount, 0);
  const bottomHalf = listHalfLines(groupCount, 1).reverse();
  appendBracket(nodes, FINALS_STAGE, [...topHalf, ...bottomHalf]);
}

/** A half holds the winners of alternate groups, ranked first, and the other groups' runners-up. */
function listHalfLines(groupCount: number, halfIndex: number): Source[] {
  const qualifiers = range(groupCount)
    .map((groupIndex) => ({ groupIndex, rankIndex: groupIndex % 2 === halfIndex ? 0 : 1 }))
    .sort((first, second) => first.rankIndex - second.rankIndex)
    .map((qualifier): Source => ({ kind: 'groupRank', ...qualifier }));
  const halfSize = getDrawSize(groupCount * QUALIFIERS_PER_GROUP) / 2;
  return listRanksByLine(halfSize).map((rank) => qualifiers[rank] ?? BYE);
}

/** Orders ranks so that the best meets the worst in each round: 0, 3, 1, 2 for four lines. */
function listRanksByLine(lineCount: number): number[] {
  if (lineCount === 1) return [0];
  return listRanksByLine(lineCount / 2).flatMap((rank) => [rank, lineCount - 1 - rank]);
}
