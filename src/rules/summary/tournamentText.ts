import { formatCount, getAt, getById } from '../common';
import {
  describeSlot,
  getMatchTitle,
  getRoundHeading,
  listBrackets,
  listGroupTables,
  type DrawMatch,
  type GroupTable,
  type Slot,
} from '../draws';
import { CATEGORY_LABELS, getEntryName } from '../events';
import type { Tournament } from '../model';
import { formatPairing, getCourtName } from '../schedule';
import { describeResult } from '../scoring';
import { getNodeFormat, listChampions, listStandings, listTournamentFixtures } from '../tournament';
import { createBlock, describeEvent, joinBlocks } from './textBlocks';

/** "Sat 9 Jan 2027 · Tennis · Ladies’ singles" */
export function describeTournament(tournament: Tournament): string {
  const { category, discipline } = tournament.config;
  return describeEvent(tournament, `${CATEGORY_LABELS[category]} ${discipline}`);
}

/** The side's name with its seed and wildcard marks: "Ann Reid [1]". */
export function describeSeededSlot(tournament: Tournament, slot: Slot): string {
  const name = describeSlot(tournament, slot);
  if (slot.kind !== 'entry') return name;
  const { seed, wildcard } = getById(tournament.entries, slot.entryId);
  return `${name}${seed ? ` [${seed}]` : ''}${wildcard ? ' [WC]' : ''}`;
}

/** The results summary: name, date, winners, finals and standings. */
export function buildTournamentSummary(tournament: Tournament): string {
  const champions = listChampions(tournament).map(
    ({ title, entryId }) => `${title}: ${getEntryName(tournament, entryId)}`,
  );
  const finals = listBrackets(tournament)
    .flatMap(({ decidingMatch }) => decidingMatch ?? [])
    .map((match) => `${getMatchTitle(match.node)}: ${describeMatch(tournament, match)}`);
  const standings = listStandings(tournament).map(
    ({ entryId, position, description }) =>
      `${position ? `${position}.` : '–'} ${getEntryName(tournament, entryId)}${description ? ` (${description})` : ''}`,
  );
  const isClosed = tournament.finishedAt !== undefined;
  const unplayedCount = listTournamentFixtures(tournament).length;
  return joinBlocks([
    [tournament.name, describeTournament(tournament)],
    isClosed && unplayedCount > 0
      ? [`Play stopped with ${formatCount(unplayedCount, 'match', 'matches')} unplayed.`]
      : [],
    champions,
    finals,
    createBlock(isClosed ? 'Final standings' : 'Standings so far', standings),
    ...listGroupTables(tournament).map((table) =>
      createBlock(table.stage.name, listTableLines(tournament, table)),
    ),
  ]);
}

/** The whole draw, round by round, with the results so far. */
export function buildDrawText(tournament: Tournament): string {
  const listLines = (matches: DrawMatch[]): string[] =>
    matches
      .filter(({ a, b }) => a.kind !== 'bye' || b.kind !== 'bye')
      .map((match) => describeMatch(tournament, match));
  const groupBlocks = listGroupTables(tournament).map(({ stage, matches }) =>
    createBlock(stage.name, listLines(matches)),
  );
  const roundBlocks = listBrackets(tournament).flatMap(({ stage, rounds }) =>
    rounds.map((round) => {
      const heading = getRoundHeading(getAt(round, 0).node);
      return createBlock(
        stage.kind === 'main' ? heading : `${stage.name} ${heading}`,
        listLines(round),
      );
    }),
  );
  return joinBlocks([
    [`${tournament.name}: the draw`, describeTournament(tournament)],
    ...groupBlocks,
    ...roundBlocks,
  ]);
}

function describeMatch(tournament: Tournament, match: DrawMatch): string {
  if (match.status === 'bye') return `${describeSeededSlot(tournament, match.winner)}: bye`;
  const sideNames = {
    a: describeSeededSlot(tournament, match.a),
    b: describeSeededSlot(tournament, match.b),
  };
  if (match.score && match.record)
    return describeResult(getNodeFormat(tournament, match.node), match.score, sideNames);
  const pairing = formatPairing({ sideNames });
  if (match.score)
    return `${pairing} (walkover: ${sideNames[match.score.winner === 'a' ? 'b' : 'a']} has withdrawn)`;
  return match.status === 'playing'
    ? `${pairing} (on ${getCourtName(tournament, match.record?.courtId)})`
    : pairing;
}

function listTableLines(tournament: Tournament, { rows, withdrawnRows }: GroupTable): string[] {
  return [...rows, ...withdrawnRows].map((row, index) => {
    const record = `won ${row.won} of ${row.played}${index >= rows.length ? ', withdrew' : ''}`;
    return `${index + 1}. ${getEntryName(tournament, row.entryId)}: ${formatCount(row.points, 'point')} (${record})`;
  });
}
