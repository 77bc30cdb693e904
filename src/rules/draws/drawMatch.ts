import type { Match, Score, ScoreStatus } from '../model';
import type { FixedSource, MatchNode } from './wiring';

/** Who is on one side of a match or, until that is known, the result that will decide it. */
export type Slot =
  | FixedSource
  /** With `onlyEntryId`, the slot becomes a bye unless that entry is the loser. */
  | { kind: 'winner' | 'loser'; node: MatchNode; onlyEntryId?: string }
  | { kind: 'groupRank'; groupIndex: number; rankIndex: number };

export type DrawMatchStatus = 'bye' | 'pending' | 'ready' | 'playing' | ScoreStatus;

/** A match as the resolver derives it from the draw and the stored facts. */
export interface DrawMatch {
  node: MatchNode;
  a: Slot;
  b: Slot;
  status: DrawMatchStatus;
  winner: Slot;
  loser: Slot;
  score?: Score;
  /** The stored facts, if they belong to the two entries now in the match. */
  record?: Match;
}

export function getSlotEntryId(slot: Slot): string | undefined {
  return slot.kind === 'entry' ? slot.entryId : undefined;
}

/** The slot's entry id as a list, which is empty unless the slot holds an entry. */
export function listSlotEntryIds(slot: Slot): string[] {
  return slot.kind === 'entry' ? [slot.entryId] : [];
}

export function includesEntry(match: DrawMatch, entryId: string): boolean {
  return getSlotEntryId(match.a) === entryId || getSlotEntryId(match.b) === entryId;
}

/** Whether the match is on court or will need one. */
export function isUnfinished({ status }: DrawMatch): boolean {
  return status === 'pending' || status === 'ready' || status === 'playing';
}

/** Whether the match was given as a walkover before any play. */
export function isNoShow({ score }: DrawMatch): boolean {
  return score?.status === 'walkover' && score.sets.length === 0;
}
