import { omit } from 'es-toolkit';

import { formatCount, formatList, indexById } from '../common';
import { validateNewEntry } from '../entries';
import { getEntryPlayers } from '../events';
import {
  createRefusal,
  type Box,
  type Discipline,
  type League,
  type Player,
  type Refusal,
} from '../model';
import { isValidBoxSize, MAX_BOX_SIZE, MIN_BOX_SIZE } from './boxLayout';

const MAX_LEAGUE_ENTRIES = 200;

export const MEMBER_NOUNS: Record<Discipline, string> = { singles: 'player', doubles: 'pair' };

/** "5 players" or "5 pairs" */
export function formatMemberCount(count: number, discipline: Discipline): string {
  return formatCount(count, MEMBER_NOUNS[discipline]);
}

export function getLeagueSizeError(count: number, discipline: Discipline): string | undefined {
  if (count >= MIN_BOX_SIZE && count <= MAX_LEAGUE_ENTRIES) return undefined;
  return `A league takes ${MIN_BOX_SIZE} to ${formatMemberCount(MAX_LEAGUE_ENTRIES, discipline)}. This one has ${count}.`;
}

/** Names those of `boxes` whose size is outside the limits. Undefined if there are none. */
export function getBoxSizeError(league: League, boxes: Box[]): string | undefined {
  const descriptions = boxes
    .filter((box) => !isValidBoxSize(box.entryIds.length))
    .map((box) => `${box.name} would have ${box.entryIds.length}`);
  if (descriptions.length === 0) return undefined;
  const maxSize = formatMemberCount(MAX_BOX_SIZE, league.config.discipline);
  return `${formatList(descriptions)}. A box should have ${MIN_BOX_SIZE} to ${maxSize}.`;
}

/** Returns the refusal for adding an entry to `boxes` when they hold the most a league takes. */
export function validateCapacity(league: League, boxes: Box[]): Refusal | undefined {
  if (boxes.flatMap((box) => box.entryIds).length < MAX_LEAGUE_ENTRIES) return undefined;
  const limit = formatMemberCount(MAX_LEAGUE_ENTRIES, league.config.discipline);
  return createRefusal('league_full', `The league is full: it takes up to ${limit}.`);
}

/** When a new entry starts to play. */
export type JoinTime = 'now' | 'next_period';

/** The players who are already members at `joinTime`, including those who are sitting out. */
export function listMemberPlayers(league: League, joinTime: JoinTime): Player[] {
  const isLeaving = (entryId: string): boolean =>
    joinTime === 'next_period' && league.reviewEdits[entryId]?.kind === 'leave';
  return Object.values(league.entries)
    .filter((entry) => !entry.withdrawn && !isLeaving(entry.id))
    .flatMap((entry) => getEntryPlayers(league, entry.id));
}

export function validateJoiner(
  league: League,
  players: Player[],
  joinTime: JoinTime,
): Refusal | undefined {
  const members = { players: indexById(listMemberPlayers(league, joinTime)) };
  return validateNewEntry(members, players, league.config.discipline);
}

/** Deletes the review's edits for `entryIds`, and the entries that only those edits refer to. */
export function deleteReviewEdits(league: League, entryIds: string[]): League {
  const joinerIds = entryIds.filter((entryId) => league.reviewEdits[entryId]?.kind === 'join');
  return {
    ...league,
    entries: omit(league.entries, joinerIds),
    reviewEdits: omit(league.reviewEdits, entryIds),
  };
}
