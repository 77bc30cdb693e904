import type { ReactElement, ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { getOrderOfPlay, listFixtures, type ScheduledEvent } from '../../rules';
import { ListPage } from '../kit';
import { CourtLaneCard } from './CourtLaneCard';
import { ProgressCard } from './ProgressCard';
import { ResultsSection } from './ResultsSection';
import type { OpenMatch } from './useOpenMatch';

interface ScheduleTabProps {
  event: ScheduledEvent;
  onEnterScore: OpenMatch;
  /** Shown above the courts. */
  header?: ReactNode;
}

/** The order of play: a lane for each court, then the results so far. */
export function ScheduleTab({ event, onEnterScore, header }: ScheduleTabProps): ReactElement {
  const { lanes, expectedFinish } = getOrderOfPlay(event, useNow());
  const hasMatchesToPlay = event.finishedAt === undefined && listFixtures(event).length > 0;
  return (
    <ListPage
      items={hasMatchesToPlay ? lanes : []}
      getKey={(lane) => lane.court.id}
      initialNumToRender={3}
      header={
        <>
          <ProgressCard
            event={event}
            expectedFinish={hasMatchesToPlay ? expectedFinish : undefined}
          />
          {header}
        </>
      }
      footer={<ResultsSection event={event} onOpenResult={onEnterScore} />}
      renderItem={(lane) => <CourtLaneCard event={event} lane={lane} onEnterScore={onEnterScore} />}
    />
  );
}
