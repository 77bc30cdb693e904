import { upperFirst } from 'es-toolkit';

import { formatList, getAt } from '../common';
import { getEntryName } from '../events';
import { createRefusal, type Command, type Refusal, type Social } from '../model';
import { isPresent, listLineupEntryIds, listSides } from './attendance';
import { completeSocialChange } from './completeSocialChange';
import {
  canExchangeEntries,
  exchangeEntries,
  regenerateRounds,
  type EntryIdPair,
} from './editRounds';
import { formatRoundsFrom, getLineup } from './rounds';
import { validateRoundEdit } from './validateEdit';

interface PlayerSwap {
  roundNumber: number;
  entryIds: EntryIdPair;
}

/** Returns the refusal for a swap that changes nothing or would break a rule of the rotation. */
export function validatePlayerSwap(
  social: Social,
  { roundNumber, entryIds }: PlayerSwap,
): Refusal | undefined {
  const refusal = validateRoundEdit(social, roundNumber);
  if (refusal) return refusal;
  const round = getAt(social.rounds, roundNumber - 1);
  const lineup = getLineup(social, round);
  const includesBoth = (ids: string[]): boolean => entryIds.every((id) => ids.includes(id));
  if (!includesBoth(listLineupEntryIds(lineup))) {
    return createRefusal('not_in_round', `Both must be in round ${roundNumber}.`);
  }
  if ([...listSides(lineup), round.restingIds].some(includesBoth)) {
    return createRefusal('no_change', 'Swapping those two would change nothing.');
  }
  if (!canExchangeEntries(social, lineup, entryIds)) {
    return createRefusal('not_mixed', 'In mixed doubles, swap two men or two women.');
  }
  return validateRestSwap(social, { roundNumber, entryIds });
}

function validateRestSwap(
  social: Social,
  { roundNumber, entryIds }: PlayerSwap,
): Refusal | undefined {
  const { restingIds } = getAt(social.rounds, roundNumber - 1);
  const incomingId = entryIds.find((entryId) => restingIds.includes(entryId));
  const outgoingId = entryIds.find((entryId) => entryId !== incomingId);
  if (!incomingId || !outgoingId) return undefined;
  if (!isPresent(social.entries[incomingId])) {
    return createRefusal('not_present', `${getEntryName(social, incomingId)} is not here.`);
  }
  const lastRestingIds = social.rounds[roundNumber - 2]?.restingIds ?? [];
  const waitingId = [outgoingId, ...restingIds].find(
    (entryId) => lastRestingIds.includes(entryId) && isPresent(social.entries[entryId]),
  );
  if (!waitingId || lastRestingIds.includes(incomingId)) return undefined;
  return createRefusal(
    'double_rest',
    `${getEntryName(social, waitingId)} rested in round ${roundNumber - 1}, and would rest twice running.`,
  );
}

/** Swaps two entries in one round. If that changes who rests, later rounds are drawn again. */
export const swapPlayers: Command<Social, PlayerSwap> = (social, input, context) => {
  const { roundNumber, entryIds } = input;
  const refusal = validatePlayerSwap(social, input);
  if (refusal) return refusal;

  const round = getAt(social.rounds, roundNumber - 1);
  const swapped = exchangeEntries(social, round, entryIds, context.now);
  const changesRests = entryIds.some((entryId) => round.restingIds.includes(entryId));
  const keptCount = changesRests ? roundNumber : social.rounds.length;
  const edited = regenerateRounds(swapped, keptCount + 1, context);
  const names = formatList(entryIds.map((entryId) => getEntryName(social, entryId)));
  const description = `Swapped ${names} in round ${roundNumber}`;
  const warning = {
    title: 'Swap who rests?',
    message: `${upperFirst(formatRoundsFrom(social, roundNumber + 1))} will be drawn again, to keep the rests fair.`,
    confirmLabel: 'Swap',
  };
  return {
    ...completeSocialChange(social, edited, { type: 'swap_players', description }, context),
    warning: keptCount < social.rounds.length ? warning : undefined,
    notice: description,
  };
};
