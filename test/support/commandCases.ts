// For every command, a function that returns an event and an input that the command accepts.
import { createSamplePlayers } from '../../dev/sample/players';
import { createSimulationContext } from '../../dev/sample/simulation';
import { planSocial } from '../../dev/sample/socials';
import * as rules from '../../src/rules';
import { createLetteredLeague, playInStartingOrder, recordBoxWins } from './leagues';
import { getTimeOfDay, START_TIME } from './time';
import {
  createDraft,
  createLive,
  createNewcomer,
  createWin,
  recordWin,
  runCommand,
} from './tournaments';

const players = [createNewcomer()];
const score = createWin();

const draft = createDraft(7);
const live = createLive(7, { courtCount: 1 });
const entryId = live.draw.lines[0];
const courtId = live.courts[0].id;
const [playingId] = Object.keys(live.matches);

const socialPlan = {
  players: createSamplePlayers(10),
  courtCount: 2,
  rounds: 3,
  matchFormat: 'bo3',
};
const social = runCommand(
  planSocial(socialPlan, createSimulationContext(START_TIME)),
  rules.startPlay,
);
const [socialMatch] = Object.values(social.matches);
const socialResult = { matchId: socialMatch.id, score };
const restingEntry = { entryId: social.rounds[0].restingIds[0] };

const league = createLetteredLeague([5, 5]);
const [topBoxId, boxId] = league.boxes.map((box) => box.id);
const pairing = { boxId: topBoxId, a: 'A3', b: 'A4' };
const leaver = { entryId: 'A1', plan: 'leave' };

/** A league in its second period, after a correction has changed who was relegated. */
function createCorrectedLeague() {
  const started = runCommand(playInStartingOrder(league), rules.startNextPeriod);
  return runCommand(started, rules.recordBoxResult, { ...pairing, score: createWin('b') });
}

export const COMMAND_CASES = {
  startPlay: () => [draft],
  closeEvent: () => [live],
  editDetails: () => [live, { ...live, name: 'Renamed' }],
  saveCourt: () => [live, { name: 'Centre Court' }],
  setCourtAvailable: () => [createLive(7), { courtId, available: false }],
  setCheckedIn: () => [live, { entryId, checkedIn: false }],
  moveMatch: () => [live, { matchId: 'main-R1-4', courtId, start: getTimeOfDay('14:00') }],
  cancelMove: () => [
    runCommand(live, rules.moveMatch, COMMAND_CASES.moveMatch()[1]),
    { matchId: 'main-R1-4' },
  ],
  startMatchNow: () => {
    const absent = runCommand(draft, rules.setCheckedIn, {
      entryId: draft.draw.lines[7],
      checkedIn: false,
    });
    return [
      runCommand(absent, rules.startPlay),
      { matchId: 'main-R1-4', courtId: draft.courts[3].id },
    ];
  },

  recordResult: () => [live, { matchId: playingId, score }],
  clearResult: () => [recordWin(live, playingId), { matchId: playingId }],
  redrawTournament: () => [draft],
  addEntry: () => [draft, { players }],
  removeEntry: () => [draft, { entryId: draft.draw.lines[0] }],
  swapPositions: () => [draft, { first: 0, second: 3 }],
  substituteEntry: () => [live, { entryId, players }],
  fillBye: () => [live, { lineIndex: 1, players }],
  withdrawEntry: () => [live, { entryId }],
  reinstateEntry: () => [runCommand(live, rules.withdrawEntry, { entryId }), { entryId }],

  recordSocialResult: () => [social, socialResult],
  clearSocialResult: () => [
    runCommand(social, rules.recordSocialResult, socialResult),
    socialResult,
  ],
  generateRounds: () => [social, {}],
  addRound: () => [social],
  reshuffleRounds: () => [runCommand(social, rules.generateRounds, {}), { roundNumber: 2 }],
  swapPlayers: () => [
    social,
    { roundNumber: 1, entryIds: [socialMatch.entryAIds[0], restingEntry.entryId] },
  ],
  addLatecomer: () => [social, { players }],
  leaveSocial: () => [social, restingEntry],
  rejoinSocial: () => [runCommand(social, rules.leaveSocial, restingEntry), restingEntry],

  recordBoxResult: () => [league, { ...pairing, score }],
  clearBoxResult: () => [recordBoxWins(league, ['A3', 'A4']), pairing],
  startNextPeriod: () => [playInStartingOrder(league)],
  editLeagueDetails: () => [league, { name: 'Renamed', end: '2027-03-01' }],
  closeLeague: () => [league],
  moveMember: () => [league, { entryId: 'A1', boxId }],
  swapMembers: () => [league, { entryId: 'A1', otherEntryId: 'B1' }],
  joinMidPeriod: () => [league, { players, boxId }],
  sitOutMidPeriod: () => [league, { entryId: 'A1' }],
  returnMidPeriod: () => [
    runCommand(league, rules.sitOutMidPeriod, { entryId: 'A1' }),
    { entryId: 'A1', boxId },
  ],
  leaveMidPeriod: () => [league, { entryId: 'A1' }],
  moveInReview: () => [
    league,
    { entryId: 'A1', boxId: rules.proposeChangeover(league).boxes[1].id },
  ],
  addJoiner: () => [league, { players }],
  planNextPeriod: () => [league, leaver],
  rebalanceReview: () => [league, { evenOut: true }],
  setNextPeriodEnd: () => [league, { end: '2027-04-01' }],
  resetReview: () => [runCommand(league, rules.planNextPeriod, leaver)],
  applyCorrectionMoves: () => [createCorrectedLeague()],
  declineCorrectionMoves: () => [createCorrectedLeague()],
};
