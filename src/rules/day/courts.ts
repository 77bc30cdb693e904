import { getNameError, normalizeName, toSearchKey } from '../common';
import { createRefusal, type Command, type Court, type ScheduledEvent } from '../model';
import { formatPairing, getCourtName, requeueMatches } from '../schedule';
import { getMatchDetails, rescheduleEvent } from './eventFixtures';

export const MAX_COURT_COUNT = 40;

/** The first "Court N" after the existing courts that is not taken. */
export function proposeCourtName(existingNames: string[]): string {
  let number = existingNames.length + 1;
  while (getCourtNameError(`Court ${number}`, existingNames)) number += 1;
  return `Court ${number}`;
}

export function getCourtNameError(name: string, otherNames: string[]): string | undefined {
  const nameError = getNameError(normalizeName(name));
  const isTaken = otherNames.some((otherName) => toSearchKey(otherName) === toSearchKey(name));
  return (
    nameError ?? (isTaken ? `There is already a court called ${normalizeName(name)}.` : undefined)
  );
}

/** Renames the court `courtId`, or adds a court if `courtId` is absent. */
export const saveCourt: Command<ScheduledEvent, { courtId?: string; name: string }> = (
  event,
  input,
  { now, createId },
) => {
  const { courtId } = input;
  const name = normalizeName(input.name);
  const otherCourts = event.courts.filter((court) => court.id !== courtId);
  const nameError = getCourtNameError(
    name,
    otherCourts.map((court) => court.name),
  );
  if (nameError) return createRefusal('invalid_name', nameError);
  if (otherCourts.length >= MAX_COURT_COUNT) {
    return createRefusal('court_limit', `An event can have up to ${MAX_COURT_COUNT} courts.`);
  }

  if (courtId) {
    const description = `Renamed ${getCourtName(event, courtId)} to ${name}`;
    return rescheduleEvent(
      event,
      updateCourt(event, courtId, { name }),
      { type: 'rename_court', description },
      now,
    );
  }
  const courts = [
    ...event.courts,
    { id: createId(), name, order: event.courts.length, available: true },
  ];
  return rescheduleEvent(
    event,
    { ...event, courts },
    { type: 'add_court', description: `Added ${name}` },
    now,
  );
};

/** Taking a court out of use returns its current and moved matches to the queue. */
export const setCourtAvailable: Command<ScheduledEvent, { courtId: string; available: boolean }> = (
  event,
  { courtId, available },
  { now },
) => {
  const name = getCourtName(event, courtId);
  const withCourt = updateCourt(event, courtId, { available });
  if (!withCourt.courts.some((court) => court.available)) {
    return createRefusal(
      'last_court',
      `${name} is the only court in use. Add another court first.`,
    );
  }
  const edited = requeueMatches(withCourt, (match) => !available && match.courtId === courtId, now);
  const description = available ? `Put ${name} back in use` : `Took ${name} out of use`;
  const change = rescheduleEvent(event, edited, { type: 'set_court_available', description }, now);

  const currentMatch = Object.values(event.matches).find(
    (match) => match.status === 'playing' && match.courtId === courtId,
  );
  if (available || !currentMatch) return change;
  const message = `${formatPairing(getMatchDetails(event, currentMatch.id))} is on it now, and will go back in the queue.`;
  return {
    ...change,
    warning: { title: `Take ${name} out of use?`, message, confirmLabel: 'Take out of use' },
  };
};

function updateCourt(
  event: ScheduledEvent,
  courtId: string,
  fields: Partial<Court>,
): ScheduledEvent {
  return {
    ...event,
    courts: event.courts.map((court) => (court.id === courtId ? { ...court, ...fields } : court)),
  };
}
