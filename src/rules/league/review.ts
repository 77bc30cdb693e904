// The organiser's edits to the proposed changeover. None of them changes the current period.
import { mapValues } from 'es-toolkit';

import { formatDate } from '../common';
import { formatPlayerNames, getEntryName, insertEntry } from '../events';
import type { Command, IsoDate, League, Outcome, Player, ReviewEdit } from '../model';
import { toPosition } from './boxLayout';
import { deleteReviewEdits, validateCapacity, validateJoiner } from './members';
import { findEntryBox } from './periods';
import { isArrival } from './placements';
import { proposeChangeover } from './proposeChangeover';
import { BOX_NOT_FOUND, LEAGUE_CLOSED, MEMBER_NOT_FOUND } from './refusals';

export type NextPeriodPlan = 'play' | 'sit_out' | 'leave';

const PLAN_PHRASES: Record<NextPeriodPlan, string> = {
  play: 'playing in',
  sit_out: 'sitting out',
  leave: 'leaving before',
};

function completeEdit(league: League, description: string): Outcome<League> {
  if (league.finishedAt !== undefined) return LEAGUE_CLOSED;
  return { ok: true, event: league, action: { type: 'edit_review', description } };
}

function putReviewEdit(league: League, edit: ReviewEdit): League {
  return { ...league, reviewEdits: { ...league.reviewEdits, [edit.id]: edit } };
}

/** Puts an entry in the proposed box `boxId`. */
export const moveInReview: Command<League, { entryId: string; boxId: string }> = (
  league,
  { entryId, boxId },
) => {
  const { boxes } = proposeChangeover(league);
  const box = boxes.find(({ id }) => id === boxId);
  if (!box) return BOX_NOT_FOUND;
  if (!boxes.some(({ entryIds }) => entryIds.includes(entryId))) return MEMBER_NOT_FOUND;

  const description = `Put ${getEntryName(league, entryId)} in ${box.name} for the next period`;
  const edit = league.reviewEdits[entryId];
  if (edit && isArrival(edit)) {
    return completeEdit(putReviewEdit(league, { ...edit, ...toPosition(box) }), description);
  }
  const unedited = deleteReviewEdits(league, [entryId]);
  const isAsProposed = proposeChangeover(unedited).boxes.some(
    ({ id, entryIds }) => id === boxId && entryIds.includes(entryId),
  );
  const move: ReviewEdit = { id: entryId, kind: 'move', ...toPosition(box) };
  return completeEdit(isAsProposed ? unedited : putReviewEdit(league, move), description);
};

/** Adds an entry that starts in the next period, in the proposed box `boxId` or at the bottom. */
export const addJoiner: Command<League, { players: Player[]; boxId?: string }> = (
  league,
  { players, boxId },
  { createId },
) => {
  const { boxes } = proposeChangeover(league);
  const box = boxes.find(({ id }) => id === boxId);
  if (boxId !== undefined && !box) return BOX_NOT_FOUND;
  const refusal = validateJoiner(league, players, 'next_period') ?? validateCapacity(league, boxes);
  if (refusal) return refusal;

  const edit: ReviewEdit = { id: createId(), kind: 'join', ...(box && toPosition(box)) };
  return completeEdit(
    putReviewEdit(insertEntry(league, edit.id, players), edit),
    `Added ${formatPlayerNames(players)} for the next period`,
  );
};

export function getNextPeriodPlan(league: League, entryId: string): NextPeriodPlan {
  const kind = league.reviewEdits[entryId]?.kind;
  if (kind === 'leave' || kind === 'sit_out') return kind;
  return league.absences[entryId] && kind !== 'return' ? 'sit_out' : 'play';
}

/** Says whether a member plays in the next period. A joiner who will not play is deleted. */
export const planNextPeriod: Command<League, { entryId: string; plan: NextPeriodPlan }> = (
  league,
  { entryId, plan },
) => {
  const entry = league.entries[entryId];
  if (!entry || entry.withdrawn) return MEMBER_NOT_FOUND;
  const description = `Marked ${getEntryName(league, entryId)} as ${PLAN_PHRASES[plan]} the next period`;
  if (plan === getNextPeriodPlan(league, entryId)) return completeEdit(league, description);

  const unedited = deleteReviewEdits(league, [entryId]);
  const isJoiner = !league.absences[entryId] && !findEntryBox(league, entryId);
  if (isJoiner || plan === getNextPeriodPlan(unedited, entryId)) {
    return completeEdit(unedited, description);
  }
  const kind = plan === 'play' ? 'return' : plan;
  return completeEdit(putReviewEdit(league, { id: entryId, kind }), description);
};

/** Balances the boxes around the organiser's moves: within 4–8 or, with `evenOut`, evenly. */
export const rebalanceReview: Command<League, { evenOut: boolean }> = (league, { evenOut }) => {
  const reviewEdits = mapValues(league.reviewEdits, (edit): ReviewEdit =>
    edit.kind === 'move' ? { ...edit, kind: 'pin' } : edit,
  );
  return completeEdit(
    { ...league, reviewEdits, reviewOptions: { ...league.reviewOptions, evenOut } },
    `${evenOut ? 'Evened out' : 'Fixed the sizes of'} the next period’s boxes`,
  );
};

export const setNextPeriodEnd: Command<League, { end: IsoDate }> = (league, { end }) =>
  completeEdit(
    { ...league, reviewOptions: { ...league.reviewOptions, end } },
    `Set the next period to end on ${formatDate(end)}`,
  );

export function hasReviewChanges({ reviewEdits, reviewOptions }: League): boolean {
  return (
    Object.keys(reviewEdits).length > 0 || reviewOptions.evenOut || reviewOptions.end !== undefined
  );
}

export const resetReview: Command<League, undefined> = (league) => {
  const unedited = deleteReviewEdits(league, Object.keys(league.reviewEdits));
  const outcome = completeEdit(
    { ...unedited, reviewOptions: { evenOut: false } },
    'Reset the next period to the proposal',
  );
  const warning = {
    title: 'Reset to the proposal?',
    message:
      'Your moves are taken back, along with everyone you marked as joining, leaving, sitting out or returning.',
    confirmLabel: 'Reset',
    destructive: true,
  };
  return outcome.ok ? { ...outcome, warning } : outcome;
};
