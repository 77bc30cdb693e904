// The draw sheet for the wall: each name on a line, and each pair of lines joined to its winner's.
import { range } from 'es-toolkit';

import { getAt } from '../common';
import {
  getRoundHeading,
  getSlotEntryId,
  includesEntry,
  listBrackets,
  listGroupTables,
  type Bracket,
  type DrawMatch,
  type GroupTable,
} from '../draws';
import { getEntryName } from '../events';
import type { Tournament } from '../model';
import { formatGridScore, formatScore } from '../scoring';
import { getNodeFormat } from '../tournament';
import { buildGridHtml, GRID_CSS } from './gridHtml';
import { buildPrintDocument, html, type Html } from './html';
import { describeSeededSlot, describeTournament } from './tournamentText';

/** The first-round matches that fit legibly on one page, and the rounds that reduce them to one. */
const MATCHES_PER_PAGE = 16;
const ROUNDS_PER_PAGE = 5;
const MAX_BRACKET_HEIGHT_MM = 224;
const MAX_LINE_HEIGHT_MM = 24;

const BRACKET_CSS = `
  .bracket { display: flex; break-inside: avoid; page-break-inside: avoid; }
  .round { flex: 1; min-width: 0; }
  .round:first-child { flex: 1.9; }
  .round h2 { margin: 0 0 5mm; color: #1b6844; font-size: 7.5pt; text-transform: uppercase; }
  .lines { display: flex; flex-direction: column; }
  .line { position: relative; flex: 1; }
  .line .entry, .line .score { position: absolute; left: 0; right: 0; padding: 0.3mm 1.5mm; line-height: 1.05; }
  .line .entry { bottom: 50%; border-bottom: 0.7pt solid #000; overflow-wrap: anywhere; }
  .line .score { top: 50%; color: #333; font-size: 0.88em; }
  .line .undecided { color: #555; font-size: 0.88em; font-style: italic; }
  .round:not(:last-child) .line:nth-child(odd)::after { content: ''; position: absolute; top: 50%; right: 0; height: 100%; border-right: 0.7pt solid #000; }
`;

interface BracketPage {
  name: string;
  rounds: DrawMatch[][];
}

export function buildDrawSheetHtml(tournament: Tournament): string {
  const groupGrids = listGroupTables(tournament).map((table, index) =>
    buildGroupGrid(tournament, table, index),
  );
  const sections = listBrackets(tournament)
    .flatMap(paginateBracket)
    .map(({ name, rounds }) => ({ name, body: buildBracket(tournament, rounds) }));
  if (groupGrids.length > 0) sections.unshift({ name: 'Groups', body: html`${groupGrids}` });

  const pages = sections.map(({ name, body }) => ({
    title: tournament.name,
    subtitle: `${name} · ${describeTournament(tournament)}`,
    body,
  }));
  return buildPrintDocument(tournament.name, pages, BRACKET_CSS + GRID_CSS);
}

/** A bracket too large for one page is split into sections, followed by a page of closing rounds. */
function paginateBracket({ stage, rounds }: Bracket): BracketPage[] {
  const name = `${stage.name} draw`;
  const pageCount = (rounds[0]?.length ?? 0) / MATCHES_PER_PAGE;
  if (pageCount === 0) return [];
  if (pageCount <= 1) return [{ name, rounds }];

  const sectionRounds = rounds.filter((round) => round.length >= pageCount);
  const sections = range(pageCount).map((pageIndex) => ({
    name: `${name}, section ${pageIndex + 1} of ${pageCount}`,
    rounds: sectionRounds.map((round) => {
      const matchCount = round.length / pageCount;
      return round.slice(pageIndex * matchCount, (pageIndex + 1) * matchCount);
    }),
  }));
  const closingRounds = rounds.slice(sectionRounds.length);
  return closingRounds.length > 0
    ? [...sections, { name: `${name}, closing rounds`, rounds: closingRounds }]
    : sections;
}

function buildBracket(tournament: Tournament, rounds: DrawMatch[][]): Html {
  const lineCount = getAt(rounds, 0).length * 2;
  const heightMm = Math.min(MAX_BRACKET_HEIGHT_MM, lineCount * MAX_LINE_HEIGHT_MM);
  const entrantLines = getAt(rounds, 0)
    .flatMap(({ a, b }) => [a, b])
    .map((slot) => buildLine(describeSeededSlot(tournament, slot), '', slot.kind !== 'entry'));
  const columns = [
    entrantLines,
    ...rounds.map((round) => round.map((match) => buildWinnerLine(tournament, match))),
  ];

  const nodes = rounds.map((round) => getAt(round, 0).node);
  const { nextNode } = getAt(nodes, nodes.length - 1);
  const headings = [...nodes.map(getRoundHeading), nextNode ? getRoundHeading(nextNode) : 'Winner'];
  const fontSizePt = rounds.length === ROUNDS_PER_PAGE ? 7.5 : 10;
  return html`<div class="bracket" style="font-size: ${fontSizePt}pt">
    ${columns.map(
      (lines, index) =>
        html`<div class="round">
          <h2>${getAt(headings, index)}</h2>
          <div class="lines" style="height: ${heightMm}mm">${lines}</div>
        </div>`,
    )}
  </div>`;
}

/** The line is blank until the winner is known, so that it can be filled in by hand. */
function buildWinnerLine(tournament: Tournament, { node, winner, score }: DrawMatch): Html {
  const isKnown = winner.kind === 'entry' || winner.kind === 'bye';
  const scoreText = score ? formatScore(getNodeFormat(tournament, node), score) : '';
  return buildLine(
    isKnown ? describeSeededSlot(tournament, winner) : '',
    scoreText,
    winner.kind === 'bye',
  );
}

function buildLine(name: string, score: string, isUndecided: boolean): Html {
  return html`<div class="line">
    <div class="entry ${isUndecided ? 'undecided' : ''}"><bdi>${name}</bdi></div>
    <div class="score">${score}</div>
  </div>`;
}

function buildGroupGrid(tournament: Tournament, table: GroupTable, groupIndex: number): Html {
  const entryIds = getAt(tournament.draw.groups, groupIndex);
  function getScoreText(entryId: string, opponentId: string): string {
    const match = table.matches.find(
      (candidate) => includesEntry(candidate, entryId) && includesEntry(candidate, opponentId),
    );
    if (!match?.score) return '';
    return formatGridScore(
      tournament.config.matchFormat,
      match.score,
      getSlotEntryId(match.a) === entryId ? 'a' : 'b',
    );
  }
  const rows = entryIds.map((entryId) => {
    const row = [...table.rows, ...table.withdrawnRows].find(
      (candidate) => candidate.entryId === entryId,
    );
    return {
      name: getEntryName(tournament, entryId),
      scores: entryIds.map((opponentId) => getScoreText(entryId, opponentId)),
      points: row?.played ? String(row.points) : '',
    };
  });
  return buildGridHtml(table.stage.name, rows);
}
