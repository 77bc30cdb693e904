/** A time of day on the Saturday on which the tests' events are played. London is on UTC then. */
export function getTimeOfDay(time) {
  return Date.parse(`2027-01-09T${time}:00Z`);
}

export const START_TIME = getTimeOfDay('10:00');
