import { pickBy } from 'es-toolkit';

import { getById } from '../common';
import { getSlotEntryId, includesEntry, isNoShow, listGroupTables, resolveDraw } from '../draws';
import { getEntryName, updateEntry } from '../events';
import { hasEnteredScore, type Command, type Match, type Tournament } from '../model';
import { completeChange, hasStarted } from './completeChange';

/** The entries that did not win `record`. That is both sides if it has no winner. */
export function listLoserIds({ winner, entryAIds, entryBIds }: Match): string[] {
  return [...(winner === 'a' ? [] : entryAIds), ...(winner === 'b' ? [] : entryBIds)];
}

/** The entries that the result of `matchId` took out of the event. */
export function listIdsWithdrawnBy(tournament: Tournament, matchId: string): string[] {
  const record = tournament.matches[matchId];
  if (!hasEnteredScore(record)) return [];
  return listLoserIds(record).filter(
    (entryId) => getById(tournament.entries, entryId).withdrawalMatchId === matchId,
  );
}

/** `withdrawalMatchId` is the match whose result, about to be recorded, causes the withdrawal. */
export function markWithdrawn(
  tournament: Tournament,
  entryId: string,
  withdrawalMatchId?: string,
): Tournament {
  if (getById(tournament.entries, entryId).withdrawn) return tournament;
  const withdrawnAfterGroup = isGroupRankFinal(tournament, entryId, withdrawalMatchId);
  return updateEntry(tournament, entryId, {
    withdrawn: true,
    withdrawnAfterGroup,
    withdrawalMatchId,
  });
}

/** Whether the entry's group is complete and, with finals, one of its qualifiers has begun them. */
function isGroupRankFinal(
  tournament: Tournament,
  entryId: string,
  withdrawalMatchId?: string,
): boolean {
  const { groups } = tournament.draw;
  const group = groups.find((entryIds) => entryIds.includes(entryId));
  if (!group || !listGroupTables(tournament)[groups.indexOf(group)]?.isComplete) return false;
  if (tournament.config.format === 'rr_groups') return true;

  const finalsMatches = resolveDraw(tournament).filter(({ node }) => node.stage.kind !== 'group');
  return finalsMatches.some((match) =>
    includesEntry(match, entryId)
      ? hasEnteredScore(match.record) || match.node.id === withdrawalMatchId
      : hasStarted(match) && group.some((otherId) => includesEntry(match, otherId)),
  );
}

/** Also deletes the walkovers that followed from the withdrawal. */
export function markReinstated(tournament: Tournament, entryId: string): Tournament {
  const matches = pickBy(
    tournament.matches,
    (record) => !(record.automatic && listLoserIds(record).includes(entryId)),
  ) as Tournament['matches'];
  return updateEntry({ ...tournament, matches }, entryId, {
    withdrawn: false,
    withdrawnAfterGroup: undefined,
    withdrawalMatchId: undefined,
  });
}

/** Takes an entry out of the event. Its results stand, and its later opponents get walkovers. */
export const withdrawEntry: Command<Tournament, { entryId: string }> = (
  tournament,
  { entryId },
  { now },
) => {
  const name = getEntryName(tournament, entryId);
  const action = { type: 'withdraw_entry', description: `Withdrew ${name}` };
  const change = completeChange(tournament, markWithdrawn(tournament, entryId), action, now);
  const isPlaying = resolveDraw(tournament).some(
    (match) => match.status === 'playing' && includesEntry(match, entryId),
  );
  if (change.warning || !isPlaying) return change;

  const message = `${name} will give a walkover in the match now on court. If play has begun, enter its score as Retired instead, so that the games count.`;
  return {
    ...change,
    warning: { title: 'Withdraw now?', message, confirmLabel: 'Give the walkover' },
  };
};

export const reinstateEntry: Command<Tournament, { entryId: string }> = (
  tournament,
  { entryId },
  { now },
) => {
  const description = `Reinstated ${getEntryName(tournament, entryId)}`;
  const change = completeChange(
    tournament,
    markReinstated(tournament, entryId),
    { type: 'reinstate_entry', description },
    now,
  );
  const hasGivenWalkover = resolveDraw(change.event).some(
    (match) =>
      isNoShow(match) && includesEntry(match, entryId) && getSlotEntryId(match.winner) !== entryId,
  );
  const summary = hasGivenWalkover
    ? `${description}. The walkover you entered stands until you clear it.`
    : description;
  return { ...change, notice: [summary, change.notice].filter(Boolean).join('\n') };
};
