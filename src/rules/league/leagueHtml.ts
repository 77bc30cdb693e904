import { getEntryName } from '../events';
import type { League, Period } from '../model';
import { formatGridScore, MATCH_FORMATS } from '../scoring';
import { buildGridHtml, buildPrintDocument, GRID_CSS, html, type Html } from '../summary';
import { getBoxFixture, listBoxTables, listGridEntryIds, type BoxTable } from './boxTable';
import { describePeriod } from './leagueText';
import { describeLastMove } from './moves';

/** Every box's grid for the noticeboard, with blank cells for the scores still to come. */
export function buildBoxGridsHtml(league: League, period: Period): string {
  const grids = listBoxTables(league, period).map((table) => buildBoxGrid(league, period, table));
  const page = {
    title: league.name,
    subtitle: `${describePeriod(league, period)} · ${MATCH_FORMATS[league.config.matchFormat].label}`,
    body: html`${grids}`,
  };
  return buildPrintDocument(league.name, [page], GRID_CSS);
}

function buildBoxGrid(league: League, period: Period, table: BoxTable): Html {
  const { box } = table;
  const entryIds = listGridEntryIds(table);

  function getScoreText(entryId: string, opponentId: string): string {
    const { a, score } = getBoxFixture(league, { boxId: box.id, a: entryId, b: opponentId });
    return score
      ? formatGridScore(league.config.matchFormat, score, a === entryId ? 'a' : 'b')
      : '';
  }

  const gridRows = entryIds.map((entryId) => {
    const name = getEntryName(league, entryId);
    const row = table.rows.find((candidate) => candidate.entryId === entryId);
    return {
      name: row ? name : `${name} (${describeLastMove(league, period, entryId)})`,
      scores: entryIds.map((opponentId) => getScoreText(entryId, opponentId)),
      points: row?.played ? String(row.points) : '',
    };
  });
  return buildGridHtml(box.name, gridRows);
}
