// The plain-text messages that an organiser shares with a league's players.
import { lowerFirst } from 'es-toolkit';

import { formatCount, formatDate } from '../common';
import { getEntryName, SPORT_LABELS } from '../events';
import type { League, MoveKind, Period } from '../model';
import { formatPairing } from '../schedule';
import { describeResult } from '../scoring';
import { describeTiebreaker, type TableRow } from '../standings';
import { createBlock, joinBlocks } from '../summary';
import { getFixtureSideNames, listBoxTables, type BoxTable } from './boxTable';
import { describeLastMove, describeMove, listPeriodMoves } from './moves';
import { formatPeriodDates, getPeriodName } from './periods';

const MOVE_BLOCKS: { heading: string; kinds: MoveKind[] }[] = [
  { heading: 'Going up', kinds: ['up'] },
  { heading: 'Going down', kinds: ['down'] },
  { heading: 'Joining', kinds: ['joined', 'returned'] },
  { heading: 'Other changes', kinds: ['across', 'stayed', 'sat_out', 'left'] },
];

/** "Period 3 · 9 Jan – 19 Feb 2027 · Tennis" */
export function describePeriod(league: League, period: Period): string {
  const parts = [
    getPeriodName(period.index),
    formatPeriodDates(period),
    SPORT_LABELS[league.sport],
  ];
  return parts.join(' · ');
}

/** Every table of `period`, after the box winners if it has closed. */
export function buildTablesText(league: League, period: Period): string {
  const tables = listBoxTables(league, period);
  const winnerLines = tables.flatMap(({ box, rows: [winner] }) =>
    period.closedAt !== undefined && winner?.played
      ? `${box.name}: ${getEntryName(league, winner.entryId)}`
      : [],
  );
  return joinBlocks([
    [league.name, describePeriod(league, period)],
    createBlock('Winners', winnerLines),
    ...tables.map((table) => createBlock(table.box.name, listTableLines(league, period, table))),
  ]);
}

/** One box's table, results and unplayed fixtures. */
export function buildBoxText(league: League, period: Period, table: BoxTable): string {
  const resultLines = table.results.map((result) =>
    describeResult(league.config.matchFormat, result.score, getFixtureSideNames(league, result)),
  );
  return joinBlocks([
    [`${league.name}: ${table.box.name}`, describePeriod(league, period)],
    listTableLines(league, period, table),
    createBlock('Results', resultLines),
    createBlock(getUnplayedHeading(period), listUnplayedLines(league, table)),
  ]);
}

export function buildOutstandingText(league: League, period: Period): string {
  const blocks = listBoxTables(league, period).map((table) =>
    createBlock(table.box.name, listUnplayedLines(league, table)),
  );
  const isComplete = blocks.every((lines) => lines.length === 0);
  return joinBlocks([
    [`${league.name}: still to play`, describePeriod(league, period)],
    [isComplete ? 'Every fixture has been played.' : `Please play by ${formatDate(period.end)}.`],
    ...blocks,
  ]);
}

/** Who moved at the start of `period` or during it, and why. */
export function buildMovesText(league: League, period: Period): string {
  const moves = listPeriodMoves(league, period);
  const blocks = MOVE_BLOCKS.map(({ heading, kinds }) => {
    const lines = moves
      .filter((move) => kinds.includes(move.kind))
      .map(
        (move) =>
          `${getEntryName(league, move.entryId)}: ${describeMove(league, move)} (${move.reason})`,
      );
    return createBlock(heading, lines);
  });
  return joinBlocks([[`${league.name}: ups and downs`, describePeriod(league, period)], ...blocks]);
}

export function getUnplayedHeading(period: Period): string {
  return period.closedAt === undefined ? 'Still to play' : 'Not played';
}

function listTableLines(league: League, period: Period, { rows, formerRows }: BoxTable): string[] {
  function describeRow(row: TableRow, remark: string | undefined): string {
    const record = [`won ${row.won} of ${row.played}`, remark].filter(Boolean).join(', ');
    return `${getEntryName(league, row.entryId)}: ${formatCount(row.points, 'point')} (${record})`;
  }
  return [
    ...rows.map((row, index) => {
      const tiebreaker = row.played > 0 ? describeTiebreaker(row, league.sport) : undefined;
      return `${index + 1}. ${describeRow(row, tiebreaker && lowerFirst(tiebreaker))}`;
    }),
    ...formerRows.map(
      (row) => `– ${describeRow(row, lowerFirst(describeLastMove(league, period, row.entryId)))}`,
    ),
  ];
}

function listUnplayedLines(league: League, { unplayedFixtures }: BoxTable): string[] {
  return unplayedFixtures.map((fixture) =>
    formatPairing({ sideNames: getFixtureSideNames(league, fixture) }),
  );
}
