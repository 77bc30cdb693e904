import { createRandomScore, pickRandom } from '../../dev/sample/simulation';
import {
  clearResult,
  fillBye,
  getNodeFormat,
  listPositions,
  moveMatch,
  recordResult,
  reinstateEntry,
  resolveDraw,
  setCheckedIn,
  setCourtAvailable,
  startMatchNow,
  substituteEntry,
  swapPositions,
  withdrawEntry,
} from '../../src/rules';

/** Picks a command and an input, which may be one that the command refuses. */
export function pickTournamentAction(tournament, { now, random }, newcomers) {
  const pickItem = (items) => pickRandom(items, random);
  const matches = resolveDraw(tournament);
  const pickMatch = (predicate) =>
    pickItem(matches.some(predicate) ? matches.filter(predicate) : matches);
  const playingMatch = pickMatch(({ status }) => status === 'playing');
  const decidedMatch = pickMatch(({ score }) => score);
  const waitingId = pickMatch(({ status }) => status === 'ready' || status === 'pending').node.id;
  const entryId = pickItem(Object.keys(tournament.entries));
  const courtId = pickItem(tournament.courts).id;
  const positions = [...listPositions(tournament.draw).keys()];

  const createResult = ({ node }) => [
    recordResult,
    { matchId: node.id, score: createRandomScore(getNodeFormat(tournament, node), random) },
  ];
  const createForfeit = ({ node }, status, winner) => [
    recordResult,
    { matchId: node.id, score: { status, winner, sets: [] }, withdrawLoser: random() < 0.6 },
  ];

  if (random() < 0.4) return createResult(playingMatch);
  return pickItem([
    createResult(decidedMatch),
    createForfeit(playingMatch, 'walkover', pickItem(['a', 'b'])),
    createForfeit(playingMatch, 'walkover', undefined),
    createForfeit(decidedMatch, 'walkover', pickItem(['a', 'b'])),
    createForfeit(playingMatch, 'retired', pickItem(['a', 'b'])),
    [clearResult, { matchId: decidedMatch.node.id }],
    [withdrawEntry, { entryId }],
    [
      reinstateEntry,
      {
        entryId: Object.values(tournament.entries).find((entry) => entry.withdrawn)?.id ?? entryId,
      },
    ],
    [setCheckedIn, { entryId, checkedIn: random() < 0.5 }],
    [substituteEntry, { entryId, players: [pickItem(newcomers)] }],
    [
      fillBye,
      { lineIndex: tournament.draw.lines.lastIndexOf(null), players: [pickItem(newcomers)] },
    ],
    [swapPositions, { first: pickItem(positions), second: pickItem(positions) }],
    [
      moveMatch,
      {
        matchId: pickItem([waitingId, playingMatch.node.id]),
        courtId,
        start: now + pickItem([0, 30, 100, 200]) * 60_000,
      },
    ],
    [startMatchNow, { matchId: waitingId, courtId }],
    [setCourtAvailable, { courtId, available: random() < 0.5 }],
  ]);
}
