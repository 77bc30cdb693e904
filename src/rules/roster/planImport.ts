// Turns matched names and the organiser's choices into the players to save and to enter.
import { groupBy, isEqual, partition, pick, uniqBy } from 'es-toolkit';

import { getAt } from '../common';
import { canPartner, isEligible } from '../entries';
import type { Category, Gender, Player, Timestamp } from '../model';
import type { RosterMatch } from './matchRoster';

export const CATEGORY_GENDERS: Partial<Record<Category, Gender>> = { men: 'm', ladies: 'f' };

/** One pasted player in the preview. The organiser edits `identity`, `gender` and `isIncluded`. */
export interface ImportRow extends RosterMatch {
  /** Becomes the player's id if `identity` is `new`. */
  id: string;
  gender?: Gender;
  isIncluded: boolean;
}

export interface ImportOptions {
  /** The category of the event being created. Absent when pasting into the roster alone. */
  category?: Category;
  /** Copies pasted levels and ratings to the players who are already on the roster. */
  updatesStrength: boolean;
}

export interface ImportPlan {
  newPlayers: Player[];
  /** The roster's players who are restored from the archive or get a new level or rating. */
  updatedPlayers: Player[];
  /** The included players whom `category` admits, in the pasted order. */
  eligiblePlayers: Player[];
  ineligiblePlayers: Player[];
  pairs: Player[][];
  /** The pasted pairs that `category` does not allow. */
  invalidPairs: Player[][];
}

export function createImportRow(match: RosterMatch, id: string, category?: Category): ImportRow {
  const { pasted, isDuplicate } = match;
  // A reserve belongs on the roster but not in the event. An archived player returns only to play.
  const isExcluded = category ? pasted.exclusionReason : getKnownPlayer(match)?.archived;
  const gender = pasted.gender ?? (category && CATEGORY_GENDERS[category]);
  return { ...match, id, gender, isIncluded: !isExcluded && !isDuplicate };
}

export function getKnownPlayer({ identity }: RosterMatch): Player | undefined {
  return identity === 'new' ? undefined : identity;
}

/** The choice that the organiser must make before `row` can be saved. */
export function getMissingChoice(row: ImportRow): 'identity' | 'gender' | undefined {
  if (!row.isIncluded) return undefined;
  if (!row.identity) return 'identity';
  return row.identity === 'new' && !row.gender ? 'gender' : undefined;
}

/** Whether `row` gives a player on the roster a different level or rating. */
export function hasNewStrength(row: ImportRow): boolean {
  const player = getKnownPlayer(row);
  return player !== undefined && !isEqual(applyStrength(player, row), player);
}

/** Ignores the rows that have a missing choice. New players are created at `now`. */
export function planImport(rows: ImportRow[], options: ImportOptions, now: Timestamp): ImportPlan {
  const { category = 'open', updatesStrength } = options;
  const items = uniqBy(
    rows.flatMap((row) => {
      const player = row.isIncluded && resolvePlayer(row, updatesStrength, now);
      return player ? [{ row, player }] : [];
    }),
    ({ player }) => player.id,
  );
  const getPlayers = (subset: typeof items): Player[] => subset.map(({ player }) => player);

  const [newItems, knownItems] = partition(items, ({ row }) => row.identity === 'new');
  const [eligibleItems, ineligibleItems] = partition(items, ({ player }) =>
    isEligible(category, player),
  );
  const pastedPairs = Object.values(
    groupBy(eligibleItems, ({ row }) => row.pasted.pairId ?? row.id),
  )
    .filter((group) => group.length === 2)
    .map(getPlayers);
  const [pairs, invalidPairs] = partition(pastedPairs, (pair) =>
    canPartner(category, getAt(pair, 0), getAt(pair, 1)),
  );
  return {
    newPlayers: getPlayers(newItems),
    updatedPlayers: getPlayers(
      knownItems.filter(({ row, player }) => !isEqual(player, row.identity)),
    ),
    eligiblePlayers: getPlayers(eligibleItems),
    ineligiblePlayers: getPlayers(ineligibleItems),
    pairs,
    invalidPairs,
  };
}

function resolvePlayer(
  row: ImportRow,
  updatesStrength: boolean,
  now: Timestamp,
): Player | undefined {
  const { id, identity, gender, pasted } = row;
  if (identity === 'new') {
    return (
      gender &&
      applyStrength({ id, name: pasted.name, gender, archived: false, createdAt: now }, row)
    );
  }
  return (
    identity && { ...(updatesStrength ? applyStrength(identity, row) : identity), archived: false }
  );
}

function applyStrength(player: Player, { pasted }: ImportRow): Player {
  return { ...player, ...pick(pasted, ['level', 'rating']) };
}
