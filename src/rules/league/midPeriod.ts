// Moving, swapping, joining, returning and leaving during a period.
import { xor } from 'es-toolkit';

import { formatPlayerNames, getEntryName, insertEntry } from '../events';
import { createRefusal, type Box, type Command, type League, type Player } from '../model';
import { deleteReviewEdits, validateCapacity, validateJoiner } from './members';
import { getMoveDirection, type ProposedMove } from './moves';
import { findEntryBox, listPeriodBoxes } from './periods';
import { BOX_NOT_FOUND, MEMBER_NOT_FOUND } from './refusals';
import { relocateEntries } from './relocateEntries';

interface BoxChoice {
  entryId: string;
  boxId: string;
}

const SAME_BOX = createRefusal('same_box', 'Choose a different box from the one they are in.');

function findCurrentBox(league: League, boxId: string): Box | undefined {
  return listPeriodBoxes(league).find(({ id }) => id === boxId);
}

function createMove(entryId: string, from: Box, to: Box, reason: string): ProposedMove {
  return { entryId, kind: getMoveDirection(from, to), toBoxId: to.id, reason };
}

/** Deletes the entry's plan for the next period, unless that plan is to leave. */
function deleteStalePlan(league: League, entryId: string): League {
  const isLeaving = league.reviewEdits[entryId]?.kind === 'leave';
  return isLeaving ? league : deleteReviewEdits(league, [entryId]);
}

export const moveMember: Command<League, BoxChoice> = (league, { entryId, boxId }) => {
  const from = findEntryBox(league, entryId);
  const to = findCurrentBox(league, boxId);
  if (!from) return MEMBER_NOT_FOUND;
  if (!to) return BOX_NOT_FOUND;
  if (from === to) return SAME_BOX;

  const name = getEntryName(league, entryId);
  const move = createMove(entryId, from, to, `Moved from ${from.name} during the period`);
  return relocateEntries(league, [move], {
    title: `Move ${name} to ${to.name}?`,
    confirmLabel: 'Move',
    description: `Moved ${name} to ${to.name}`,
  });
};

export const swapMembers: Command<League, { entryId: string; otherEntryId: string }> = (
  league,
  { entryId, otherEntryId },
) => {
  const box = findEntryBox(league, entryId);
  const otherBox = findEntryBox(league, otherEntryId);
  if (!box || !otherBox) return MEMBER_NOT_FOUND;
  if (box === otherBox) return SAME_BOX;

  const name = getEntryName(league, entryId);
  const otherName = getEntryName(league, otherEntryId);
  const moves = [
    createMove(entryId, box, otherBox, `Swapped with ${otherName} during the period`),
    createMove(otherEntryId, otherBox, box, `Swapped with ${name} during the period`),
  ];
  return relocateEntries(league, moves, {
    title: `Swap ${name} and ${otherName}?`,
    confirmLabel: 'Swap',
    description: `Swapped ${name} and ${otherName}`,
  });
};

/** Adds an entry to a box at once. One that left during this period gets its results back. */
export const joinMidPeriod: Command<League, { players: Player[]; boxId: string }> = (
  league,
  { players, boxId },
  { createId },
) => {
  const box = findCurrentBox(league, boxId);
  if (!box) return BOX_NOT_FOUND;
  const refusal =
    validateJoiner(league, players, 'now') ?? validateCapacity(league, listPeriodBoxes(league));
  if (refusal) return refusal;

  const playerIds = players.map((player) => player.id);
  const formerEntry = Object.values(league.entries).find(
    (entry) => xor(entry.playerIds, playerIds).length === 0,
  );
  const entryId = formerEntry?.id ?? createId();
  const name = formatPlayerNames(players);
  return relocateEntries(
    insertEntry(league, entryId, players),
    [{ entryId, kind: 'joined', toBoxId: boxId, reason: 'Joined during the period' }],
    {
      title: `Add ${name} to ${box.name}?`,
      confirmLabel: 'Add',
      description: `Added ${name} to ${box.name}`,
    },
  );
};

export const returnMidPeriod: Command<League, BoxChoice> = (league, { entryId, boxId }) => {
  const box = findCurrentBox(league, boxId);
  if (!box) return BOX_NOT_FOUND;
  if (!league.absences[entryId]) return createRefusal('not_absent', 'They are not sitting out.');
  const refusal = validateCapacity(league, listPeriodBoxes(league));
  if (refusal) return refusal;

  const name = getEntryName(league, entryId);
  return relocateEntries(
    deleteStalePlan(league, entryId),
    [{ entryId, kind: 'returned', toBoxId: boxId, reason: 'Came back during the period' }],
    {
      title: `Bring ${name} back in ${box.name}?`,
      confirmLabel: 'Bring back',
      description: `Brought ${name} back in ${box.name}`,
    },
  );
};

/** Takes an entry out of its box until the organiser brings it back. */
export const sitOutMidPeriod: Command<League, { entryId: string }> = (league, { entryId }) => {
  const box = findEntryBox(league, entryId);
  if (!box) return MEMBER_NOT_FOUND;

  const name = getEntryName(league, entryId);
  return relocateEntries(
    deleteStalePlan(league, entryId),
    [{ entryId, kind: 'sat_out', reason: `Dropped out of ${box.name} during the period` }],
    { title: `Sit ${name} out?`, confirmLabel: 'Sit out', description: `Sat ${name} out` },
  );
};

export const leaveMidPeriod: Command<League, { entryId: string }> = (league, { entryId }) => {
  const box = findEntryBox(league, entryId);
  if (!box && !league.absences[entryId]) return MEMBER_NOT_FOUND;

  const name = getEntryName(league, entryId);
  const reason = box ? `Left ${box.name} during the period` : 'Was sitting out';
  return relocateEntries(
    deleteReviewEdits(league, [entryId]),
    [{ entryId, kind: 'left', reason }],
    {
      title: `Take ${name} out of the league?`,
      confirmLabel: 'Take out',
      description: `Took ${name} out of the league`,
    },
  );
};
