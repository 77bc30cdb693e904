import { millisecondsInMinute } from 'date-fns/constants';

import type { Timestamp } from '../model';

/** A match that is on court or will need one, as the scheduler sees it. */
export interface Fixture {
  id: string;
  round: number;
  /** Empty while the side is undecided. */
  entryAIds: string[];
  entryBIds: string[];
  /** The fixtures that must finish first. A fixture with none is ready. */
  prerequisiteIds: string[];
  /** The number of fixtures in the longest chain that depends on this one. */
  chainLength: number;
  durationMin: number;
}

/** A court and a start time. */
export interface CourtSlot {
  courtId: string;
  start: Timestamp;
}

/** A fixture that holds a court and its players from `start` until `end`. */
export interface Booking extends CourtSlot {
  fixture: Fixture;
  end: Timestamp;
  /** For a moved match, its direct and indirect prerequisites, which never clash with it. */
  awaitedIds?: Set<string>;
}

export function createBooking(fixture: Fixture, courtId: string, start: Timestamp): Booking {
  return { fixture, courtId, start, end: start + fixture.durationMin * millisecondsInMinute };
}

export function listEntryIds(match: Pick<Fixture, 'entryAIds' | 'entryBIds'>): string[] {
  return [...match.entryAIds, ...match.entryBIds];
}

export function findSharedEntryId(first: Fixture, second: Fixture): string | undefined {
  const isInSecond = (entryId: string): boolean =>
    second.entryAIds.includes(entryId) || second.entryBIds.includes(entryId);
  return first.entryAIds.find(isInSecond) ?? first.entryBIds.find(isInSecond);
}

/** Finds another fixture's booking that overlaps `candidate` on its court or for one of its entries. */
export function findClash(bookings: Booking[], candidate: Booking): Booking | undefined {
  return bookings.find(
    (booking) =>
      booking.fixture.id !== candidate.fixture.id &&
      !booking.awaitedIds?.has(candidate.fixture.id) &&
      booking.start < candidate.end &&
      candidate.start < booking.end &&
      (booking.courtId === candidate.courtId ||
        findSharedEntryId(booking.fixture, candidate.fixture) !== undefined),
  );
}
