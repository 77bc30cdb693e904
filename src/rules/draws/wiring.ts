// A wiring says where each side of each match comes from. Every format is a different wiring.
import { getAt } from '../common';

/** A source that needs no results to resolve. */
export type FixedSource = { kind: 'entry'; entryId: string } | { kind: 'bye' };

export type Source =
  | FixedSource
  | { kind: 'winner' | 'loser'; node: MatchNode }
  /** The consolation line that belongs to the first-round match `node`. */
  | { kind: 'consolationLine'; node: MatchNode }
  | { kind: 'groupRank'; groupIndex: number; rankIndex: number };

export const BYE: FixedSource = { kind: 'bye' };

/** A bracket or a round-robin group. */
export interface Stage {
  id: string;
  name: string;
  kind: 'main' | 'consolation' | 'direction' | 'group';
  /** In a compass, the final position of this bracket's winner. */
  winnerPosition?: number;
}

export interface MatchNode {
  /** The draw key, such as `cons-R2-1`. */
  id: string;
  /** The index in the wiring. Each source refers only to nodes with lower indexes. */
  index: number;
  stage: Stage;
  /** From 1, within the stage. */
  round: number;
  /** From 0, within the round. */
  indexInRound: number;
  roundMatchCount: number;
  sourceA: Source;
  sourceB: Source;
  /** The match that the winner advances to. */
  nextNode?: MatchNode;
}

/** Appends a single-elimination bracket over `lines` to `nodes`, and returns its rounds. */
export function appendBracket(nodes: MatchNode[], stage: Stage, lines: Source[]): MatchNode[][] {
  const rounds: MatchNode[][] = [];
  let sources = lines;
  while (sources.length > 1) {
    const round = rounds.length + 1;
    const roundMatchCount = sources.length / 2;
    const roundNodes: MatchNode[] = [];
    for (let indexInRound = 0; indexInRound < roundMatchCount; indexInRound++) {
      roundNodes.push({
        id: `${stage.id}-R${round}-${indexInRound + 1}`,
        index: nodes.length + indexInRound,
        stage,
        round,
        indexInRound,
        roundMatchCount,
        sourceA: getAt(sources, indexInRound * 2),
        sourceB: getAt(sources, indexInRound * 2 + 1),
        nextNode: undefined,
      });
    }
    for (const feeder of rounds.at(-1) ?? []) {
      feeder.nextNode = roundNodes[Math.floor(feeder.indexInRound / 2)];
    }
    nodes.push(...roundNodes);
    rounds.push(roundNodes);
    sources = roundNodes.map((node) => ({ kind: 'winner', node }));
  }
  return rounds;
}
