import { planLeague, playPeriod } from '../../dev/sample/leagues';
import { createSamplePlayers } from '../../dev/sample/players';
import { applyCommand, createSimulationContext } from '../../dev/sample/simulation';
import { planSocial, playRounds } from '../../dev/sample/socials';
import { planTournament, playMatches } from '../../dev/sample/tournaments';
import { getAt, listPeriodBoxes, planNextPeriod, swapMembers, type League } from '../../src/rules';
import { START_TIME } from './time';

const LEAGUE_START_TIME = Date.parse('2026-11-14T10:00:00Z');

/** Part-played events of every kind for 10 `players`. Together they have rows in every table. */
export function createSmallClubEvents(players = createSamplePlayers(10)) {
  const context = createSimulationContext(START_TIME);
  const knockout = planTournament(
    { name: 'Cup', players, format: 'knockout_consolation' },
    context,
  );
  const groups = planTournament(
    { name: 'Pairs', players, format: 'rr_groups_finals', discipline: 'doubles' },
    context,
  );
  const social = planSocial({ name: 'Club Night', players, courtCount: 2, rounds: 4 }, context);
  return [
    playMatches(knockout, context, 4),
    playMatches(groups, context, 3),
    playRounds(social, context, 1),
    createSmallLeague(players),
  ];
}

/** A league in its second period, with an absence, a mid-period swap and a planned leaver. */
function createSmallLeague(players) {
  const context = createSimulationContext(LEAGUE_START_TIME, 2);
  let league = playPeriod(planLeague({ name: 'Boxes', players, boxSize: 5 }, context), context);
  league = applyCommand(
    league,
    planNextPeriod,
    { entryId: getFirstMemberId(league, 1), plan: 'sit_out' },
    context,
  );
  league = playPeriod(league, context, 14);
  league = applyCommand(
    league,
    swapMembers,
    { entryId: getFirstMemberId(league, 0), otherEntryId: getFirstMemberId(league, 1) },
    context,
  );
  return applyCommand(
    league,
    planNextPeriod,
    { entryId: getFirstMemberId(league, 0), plan: 'leave' },
    context,
  );
}

function getFirstMemberId(league: League, boxIndex) {
  return getAt(getAt(listPeriodBoxes(league), boxIndex).entryIds, 0);
}
