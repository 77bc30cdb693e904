import { isEqual } from 'es-toolkit';

import { isUnfinished, listSlotEntryIds, resolveDraw, type DrawMatch } from '../draws';
import { hasScore, type Match, type Timestamp, type Tournament } from '../model';
import { createPendingRecord } from '../schedule';

/** A record with no result for the two sides now in `match`. */
export function createDrawRecord({ node, a, b }: DrawMatch, now: Timestamp): Match {
  const sides = { entryAIds: listSlotEntryIds(a), entryBIds: listSlotEntryIds(b) };
  return createPendingRecord({ id: node.id, round: node.round, ...sides }, now);
}

/**
 * Brings the stored records into line with the resolved draw. It deletes those whose sides have
 * changed, and stores the walkovers that follow from withdrawals, so that a later withdrawal of the
 * winner cannot alter them.
 */
export function reconcileRecords(tournament: Tournament, now: Timestamp): Tournament {
  const matches: Tournament['matches'] = {};
  let isChanged = false;
  for (const match of resolveDraw(tournament)) {
    const storedRecord = tournament.matches[match.node.id];
    const record = reconcileRecord(match, storedRecord, now);
    if (record) matches[record.id] = record;
    isChanged ||= record !== storedRecord;
  }
  // A deleted consolation result can empty a no-show's line, so resolve until nothing changes.
  return isChanged ? reconcileRecords({ ...tournament, matches }, now) : tournament;
}

function reconcileRecord(
  match: DrawMatch,
  storedRecord: Match | undefined,
  now: Timestamp,
): Match | undefined {
  if (hasScore(match.record)) return match.record;
  if (match.score && match.a.kind === 'entry' && match.b.kind === 'entry') {
    return { ...createDrawRecord(match, now), ...match.score, automatic: true, finishedAt: now };
  }
  if (match.status === 'playing') return storedRecord;
  if (storedRecord?.scheduledAt === undefined || !isUnfinished(match)) return undefined;

  // A moved match keeps its court and time, whoever comes to play in it.
  const { courtId, scheduledAt, updatedAt } = storedRecord;
  const pinnedRecord = { ...createDrawRecord(match, updatedAt), courtId, scheduledAt };
  return isEqual(pinnedRecord, storedRecord) ? storedRecord : pinnedRecord;
}
