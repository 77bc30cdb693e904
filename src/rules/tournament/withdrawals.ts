import { pickBy } from 'es-toolkit';

import { getById } from '../common';
import { listGroupTables } from '../draws';
import { getEntryName, updateEntry } from '../events';
import type { Command, Match, Tournament } from '../model';
import { completeChange } from './completeChange';

/** The entries that did not win `record`. That is both sides if it has no winner. */
export function listLoserIds({ winner, entryAIds, entryBIds }: Match): string[] {
  return [...(winner === 'a' ? [] : entryAIds), ...(winner === 'b' ? [] : entryBIds)];
}

export function markWithdrawn(tournament: Tournament, entryId: string): Tournament {
  if (getById(tournament.entries, entryId).withdrawn) return tournament;
  const groupIndex = tournament.draw.groups.findIndex((group) => group.includes(entryId));
  const withdrawnAfterGroup = listGroupTables(tournament)[groupIndex]?.isComplete;
  return updateEntry(tournament, entryId, { withdrawn: true, withdrawnAfterGroup });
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
  });
}

/** Takes an entry out of the event. Its results stand, and its later opponents get walkovers. */
export const withdrawEntry: Command<Tournament, { entryId: string }> = (
  tournament,
  { entryId },
  { now },
) => {
  const action = {
    type: 'withdraw_entry',
    description: `Withdrew ${getEntryName(tournament, entryId)}`,
  };
  return completeChange(tournament, markWithdrawn(tournament, entryId), action, now);
};

export const reinstateEntry: Command<Tournament, { entryId: string }> = (
  tournament,
  { entryId },
  { now },
) => {
  const action = {
    type: 'reinstate_entry',
    description: `Reinstated ${getEntryName(tournament, entryId)}`,
  };
  return completeChange(tournament, markReinstated(tournament, entryId), action, now);
};
