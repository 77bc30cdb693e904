// Promotion and relegation: equal numbers each way between every box and each box directly below it.
import { sum, takeRight } from 'es-toolkit';

import { getAt } from '../common';
import type { Box, BoxPosition, LeagueConfig } from '../model';
import type { TableRow } from '../standings';
import { fillSnake, getParentPosition, isSamePosition, toPosition } from './boxLayout';
import type { BoxTable } from './boxTable';

type ExchangeRules = Pick<LeagueConfig, 'moveCount' | 'minMatchCount'>;

export interface Exchange {
  upperBox: Box;
  lowerBox: Box;
  promotedIds: string[];
  /** As many as `promotedIds`. */
  relegatedIds: string[];
  /** Why fewer than `moveCount` go each way. */
  limitedBy?: 'box_size' | 'min_matches';
}

/** A walkover that the entry gave does not count towards the minimum for promotion. */
export function countQualifyingMatches(row: TableRow): number {
  return row.played - row.walkoverLosses;
}

/** The tables of the boxes directly below `parent`. */
export function listChildTables(tables: BoxTable[], parent: BoxPosition): BoxTable[] {
  return tables.filter(({ box }) => isSamePosition(parent, getParentPosition(box)));
}

/** Lists the exchanges that `tables`, which are sorted from the top box down, give. */
export function listExchanges(tables: BoxTable[], rules: ExchangeRules): Exchange[] {
  const exchanges: Exchange[] = [];
  for (const { box, rows } of tables) {
    const children = listChildTables(tables, box);
    const promotedIds = exchanges.find(({ lowerBox }) => lowerBox === box)?.promotedIds ?? [];
    // The winner never goes down, and nobody goes both ways.
    const relegatableIds = rows
      .slice(1)
      .map((row) => row.entryId)
      .filter((entryId) => !promotedIds.includes(entryId));
    exchanges.push(...exchangeWithChildren(box, relegatableIds, children, rules));
  }
  return exchanges;
}

function exchangeWithChildren(
  upperBox: Box,
  relegatableIds: string[],
  children: BoxTable[],
  { moveCount, minMatchCount }: ExchangeRules,
): Exchange[] {
  const eligibleIds = children.map(({ rows }) =>
    rows.filter((row) => countQualifyingMatches(row) >= minMatchCount).map((row) => row.entryId),
  );
  const counts = eligibleIds.map((entryIds) => Math.min(moveCount, entryIds.length));
  while (sum(counts) > relegatableIds.length) {
    const largestCount = Math.max(...counts);
    counts[counts.lastIndexOf(largestCount)] = largestCount - 1;
  }
  const relegatedIds = fillSnake(takeRight(relegatableIds, sum(counts)), counts);

  return children.map(({ box, rows }, index) => {
    const count = getAt(counts, index);
    const candidateIds = getAt(eligibleIds, index);
    const limit = count === candidateIds.length && count < rows.length ? 'min_matches' : 'box_size';
    return {
      upperBox,
      lowerBox: box,
      promotedIds: candidateIds.slice(0, count),
      relegatedIds: getAt(relegatedIds, index),
      limitedBy: count < moveCount ? limit : undefined,
    };
  });
}

/** The box that each promoted or relegated entry goes to, by entry id. */
export function getDestinations(exchanges: Exchange[]): Map<string, Box> {
  const destinations = new Map<string, Box>();
  for (const { upperBox, lowerBox, promotedIds, relegatedIds } of exchanges) {
    for (const entryId of promotedIds) destinations.set(entryId, upperBox);
    for (const entryId of relegatedIds) destinations.set(entryId, lowerBox);
  }
  return destinations;
}

/** The form of `exchanges` that a closed period stores. */
export function toAppliedExchanges(exchanges: Exchange[]): Record<string, BoxPosition> {
  const destinations = [...getDestinations(exchanges)];
  return Object.fromEntries(destinations.map(([entryId, box]) => [entryId, toPosition(box)]));
}

/** Says why a pair of boxes exchanges fewer than usual. Undefined if it does not. */
export function describeShortExchange(exchange: Exchange): string | undefined {
  const { upperBox, lowerBox, promotedIds, limitedBy } = exchange;
  if (!limitedBy) return undefined;
  const amount = promotedIds.length === 0 ? 'nobody' : `only ${promotedIds.length}`;
  const cause =
    limitedBy === 'min_matches'
      ? `${amount} in ${lowerBox.name} played enough matches to go up`
      : 'a box is too small for more';
  return `${upperBox.name} and ${lowerBox.name} exchange ${amount}, as ${cause}.`;
}
