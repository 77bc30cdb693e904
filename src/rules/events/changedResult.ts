import { isEqual, pick } from 'es-toolkit';

import { hasEnteredScore, type EventBase, type Match } from '../model';

const RESULT_FIELDS = ['entryAIds', 'entryBIds', 'status', 'sets'] as const;

export function isSameResult(before: Match | undefined, after: Match | undefined): boolean {
  if (!hasEnteredScore(before) || !hasEnteredScore(after))
    return hasEnteredScore(before) === hasEnteredScore(after);
  return (
    before.winner === after.winner &&
    isEqual(pick(before, RESULT_FIELDS), pick(after, RESULT_FIELDS))
  );
}

/** Finds a match whose result was recorded, edited or, failing those, deleted. */
export function findChangedResultId(before: EventBase, after: EventBase): string | undefined {
  const isChanged = (id: string): boolean =>
    before.matches[id] !== after.matches[id] &&
    !isSameResult(before.matches[id], after.matches[id]);
  return Object.keys(after.matches).find(isChanged) ?? Object.keys(before.matches).find(isChanged);
}
