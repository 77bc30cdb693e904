import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';

import {
  describeDayProgress,
  formatMinutes,
  formatTimeFrom,
  getDayProgress,
  getDayWindow,
  type ScheduledEvent,
  type Timestamp,
} from '../../rules';
import { Hero } from '../kit';

interface ProgressCardProps {
  event: ScheduledEvent;
  /** Absent when nothing is left to play. */
  expectedFinish?: Timestamp;
}

export function ProgressCard({ event, expectedFinish }: ProgressCardProps): ReactElement {
  const progress = getDayProgress(event);
  const description = describeDayProgress(progress);
  if (expectedFinish === undefined) {
    return (
      <Hero
        label="Order of play"
        title="Play has finished"
        description={description}
        progress={progress.fraction}
      />
    );
  }
  const overrunMin = differenceInMinutes(expectedFinish, getDayWindow(event).finish);
  return (
    <Hero
      label={
        overrunMin > 0
          ? `${formatMinutes(overrunMin)} past ${event.finishTime}`
          : `On time for ${event.finishTime}`
      }
      title={`Ends about ${formatTimeFrom(expectedFinish, event.date)}`}
      description={description}
      progress={progress.fraction}
    />
  );
}
