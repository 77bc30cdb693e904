// Derives what the screens, the share sheet and the printer show for each event in a club.
import {
  buildBoxGridsHtml,
  buildBoxText,
  buildDrawSheetHtml,
  buildDrawText,
  buildMovesText,
  buildOrderOfPlayText,
  buildOutstandingText,
  buildRoundsText,
  buildSocialSummary,
  buildTablesText,
  buildTournamentSummary,
  describeLastMove,
  getMatchDetails,
  listBoxTables,
  listCorrectionMoves,
  listNamedEntries,
  listResults,
  listStandings,
  proposeChangeover,
} from '../../src/rules';
import { listEvents, loadEvent } from '../../src/storage/eventRepository';
import {
  listRecentPeriods,
  loadLeaguePeriod,
  loadMemberPath,
} from '../../src/storage/leagueRepository';
import { START_TIME } from './time';

const ROW_LIMIT = 1000;

/** Returns `{ event, texts, pages, views }` for each event. Throws wherever a screen would. */
export async function loadEventOutputs(connection) {
  const outputs = [];
  for (const { id } of await listEvents(connection, ROW_LIMIT)) {
    const event = await loadEvent(connection, id);
    const output =
      event.kind === 'league' ? await loadLeagueOutput(connection, event) : createDayOutput(event);
    outputs.push({ event, ...output });
  }
  return outputs;
}

function createDayOutput(event) {
  const orderOfPlay = buildOrderOfPlayText(event, START_TIME);
  const views = [
    listNamedEntries(event),
    listResults(event).map(({ id }) => getMatchDetails(event, id)),
  ];
  if (event.kind === 'social') {
    return {
      texts: [buildSocialSummary(event, 'wins'), buildRoundsText(event), orderOfPlay],
      pages: [],
      views,
    };
  }
  return {
    texts: [buildTournamentSummary(event), buildDrawText(event), orderOfPlay],
    pages: [buildDrawSheetHtml(event)],
    views: [...views, listStandings(event)],
  };
}

async function loadLeagueOutput(connection, league) {
  const [{ playerIds }] = listNamedEntries(league);
  const path = await loadMemberPath(connection, league, playerIds, ROW_LIMIT);
  const output = {
    texts: [],
    pages: [],
    views: [proposeChangeover(league), listCorrectionMoves(league), path],
  };

  for (const period of await listRecentPeriods(connection, league, ROW_LIMIT)) {
    const view = await loadLeaguePeriod(connection, league, period.id);
    output.texts.push(
      ...[buildTablesText, buildOutstandingText, buildMovesText].map((buildText) =>
        buildText(view, period),
      ),
    );
    output.pages.push(buildBoxGridsHtml(view, period));
    for (const table of listBoxTables(view, period)) {
      output.texts.push(buildBoxText(view, period, table));
      output.views.push(
        table.formerRows.map(({ entryId }) => describeLastMove(view, period, entryId)),
      );
    }
  }
  return output;
}
