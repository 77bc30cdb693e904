import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { DayEvent, Timestamp } from '../model';
import { getDayWindow } from './dayWindow';
import type { Fixture } from './fixture';
import { getFinishTime, projectSchedule } from './projectSchedule';

export interface Feasibility {
  matchCount: number;
  /** Courts × the number of matches that fit on one court. */
  slotCount: number;
  /** The duration of the longest chain of matches that must follow one another. */
  criticalPathMin: number;
  windowMin: number;
  /** When the day ends if it is played through with the real order of play. */
  expectedFinish: Timestamp;
  /** The played-through duration minus the window. Zero or less when the event fits. */
  overrunMin: number;
  /** The first test that fails. Absent when the event fits. */
  failedTest?: 'slots' | 'criticalPath' | 'playThrough';
}

/** Checks whether `fixtures`, which are in dependency order, fit the event's courts and times. */
export function checkFeasibility(event: DayEvent, fixtures: Fixture[]): Feasibility {
  const { start, finish } = getDayWindow(event);
  const windowMin = differenceInMinutes(finish, start);
  const slotMin = Math.min(event.avgMatchMin, ...fixtures.map((fixture) => fixture.durationMin));
  const courtCount = event.courts.filter((court) => court.available).length;
  const expectedFinish = getFinishTime(projectSchedule(event, fixtures, start), start);
  const measures = {
    matchCount: fixtures.length,
    slotCount: courtCount * Math.floor(windowMin / slotMin),
    criticalPathMin: getCriticalPathMinutes(fixtures),
    windowMin,
    expectedFinish,
    overrunMin: differenceInMinutes(expectedFinish, finish),
  };
  return { ...measures, failedTest: findFailedTest(measures) };
}

function findFailedTest(measures: Feasibility): Feasibility['failedTest'] {
  if (measures.matchCount > measures.slotCount) return 'slots';
  if (measures.criticalPathMin > measures.windowMin) return 'criticalPath';
  return measures.overrunMin > 0 ? 'playThrough' : undefined;
}

function getCriticalPathMinutes(fixtures: Fixture[]): number {
  const earliestEnds = new Map<string, number>();
  for (const { id, prerequisiteIds, durationMin } of fixtures) {
    const earliestStart = Math.max(
      0,
      ...prerequisiteIds.map((prerequisiteId) => earliestEnds.get(prerequisiteId) ?? 0),
    );
    earliestEnds.set(id, earliestStart + durationMin);
  }
  return Math.max(0, ...earliestEnds.values());
}
