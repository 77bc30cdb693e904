import { getDefaultTimes } from '../src/components/wizard/defaultTimes';
import { getTimeOfDay } from './support/time';

test.each([
  ['tournament', '09:10', '2027-01-09', '09:30', '17:30'],
  ['tournament', '15:20', '2027-01-09', '15:30', '22:00'],
  ['tournament', '21:15', '2027-01-10', '10:00', '18:00'],
  ['tournament', '23:50', '2027-01-10', '10:00', '18:00'],
  ['social', '18:45', '2027-01-09', '19:00', '21:00'],
])('a %s planned at %s defaults to %s from %s to %s', (kind, time, date, startTime, finishTime) => {
  expect(getDefaultTimes(kind, getTimeOfDay(time))).toEqual({ date, startTime, finishTime });
});

test('a league planned at night still starts that day', () => {
  expect(getDefaultTimes('league', getTimeOfDay('23:00')).date).toBe('2027-01-09');
});
