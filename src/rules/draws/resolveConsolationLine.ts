import { getAt, getById } from '../common';
import { hasEnteredScore, type Tournament } from '../model';
import { getSlotEntryId, isNoShow, isUnfinished, type DrawMatch, type Slot } from './drawMatch';
import { CONSOLATION_STAGE } from './wireDraw';
import { BYE, type MatchNode } from './wiring';

/** Resolves the consolation line of a first-round match. `matches` holds the resolved main draw. */
export function resolveConsolationLine(
  tournament: Tournament,
  matches: DrawMatch[],
  node: MatchNode,
): Slot {
  const firstMatch = getAt(matches, node.index);
  const loser = getPresentLoser(tournament, firstMatch);
  const advancedId = getSlotEntryId(firstMatch.winner);
  if (loser.kind !== 'bye' || !tournament.config.firstMatchConsolation || !advancedId) return loser;

  const nextMatch = findNextMatch(matches, node, advancedId);
  // The loser of the final, which has no next node, never joins the consolation.
  if (!nextMatch?.node.nextNode) return BYE;
  if (isUnfinished(nextMatch))
    return { kind: 'loser', node: nextMatch.node, onlyEntryId: advancedId };
  const nextLoser = getPresentLoser(tournament, nextMatch);
  return getSlotEntryId(nextLoser) === advancedId ? nextLoser : BYE;
}

/** The first match after `node` that `entryId` does not pass through a bye or a no-show. */
function findNextMatch(
  matches: DrawMatch[],
  { nextNode }: MatchNode,
  entryId: string,
): DrawMatch | undefined {
  if (!nextNode) return undefined;
  const match = getAt(matches, nextNode.index);
  const isUnopposed =
    (match.status === 'bye' || isNoShow(match)) && getSlotEntryId(match.winner) === entryId;
  return isUnopposed ? findNextMatch(matches, nextNode, entryId) : match;
}

/** The loser of `match`, or a bye if the loser was a no-show who is out of the event. */
function getPresentLoser(tournament: Tournament, match: DrawMatch): Slot {
  const loserId = getSlotEntryId(match.loser);
  const isAbsent =
    loserId !== undefined &&
    isNoShow(match) &&
    getById(tournament.entries, loserId).withdrawn &&
    !hasConsolationResult(tournament, loserId);
  return isAbsent ? BYE : match.loser;
}

/** True for a latecomer who played in the consolation before withdrawing. Those results stand. */
function hasConsolationResult(tournament: Tournament, entryId: string): boolean {
  return Object.values(tournament.matches).some(
    (record) =>
      record.id.startsWith(CONSOLATION_STAGE.id) &&
      hasEnteredScore(record) &&
      (record.entryAIds.includes(entryId) || record.entryBIds.includes(entryId)),
  );
}
