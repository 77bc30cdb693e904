import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  buildOrderOfPlayText,
  closeEvent,
  CORRECTION_WINDOW_HOURS,
  formatDate,
  MAX_COURT_COUNT,
  type ScheduledEvent,
} from '../../rules';
import { DeleteEventRow } from '../events/DeleteEventRow';
import { UndoCard } from '../events/UndoCard';
import { Icon, ListCard, ListRow, Page, Section } from '../kit';
import { ShareSection, type ShareSectionProps } from '../share/ShareSection';
import { CourtSheet } from './CourtSheet';
import { DetailsSheet } from './DetailsSheet';
import { useOpenMatch, type OpenMatch } from './useOpenMatch';

interface DayActionsTabProps extends ShareSectionProps {
  event: ScheduledEvent;
  onEnterScore: OpenMatch;
  /** Sections particular to the kind of event. */
  children?: ReactNode;
}

export function DayActionsTab({
  event,
  onEnterScore,
  texts,
  printout,
  children,
}: DayActionsTabProps): ReactElement {
  const { getNow } = useServices();
  const openSheet = useOpenSheet();
  const runCommand = useCommand(event);
  const openMatch = useOpenMatch(event, onEnterScore);
  const isOpen = event.finishedAt === undefined;
  const isLocked = event.status === 'locked';
  const orderOfPlay = {
    title: 'Share order of play',
    description: 'Who is on each court, and about when',
    buildText: () => buildOrderOfPlayText(event, getNow()),
  };

  return (
    <Page>
      {!isLocked && <UndoCard eventId={event.id} onOpenResult={openMatch} />}
      {children}
      <ShareSection texts={isOpen ? [orderOfPlay, ...texts] : texts} printout={printout} />
      {isOpen && (
        <Section title="Courts" icon="tennisball">
          <ListCard>
            {event.courts.map((court) => (
              <ListRow
                key={court.id}
                title={court.name}
                description={court.available ? undefined : 'Out of use'}
                trailing={<Icon name="create-outline" />}
                onPress={() => openSheet(<CourtSheet event={event} court={court} />)}
              />
            ))}
            {event.courts.length < MAX_COURT_COUNT && (
              <ListRow
                icon="add"
                title="Add a court"
                onPress={() => openSheet(<CourtSheet event={event} />)}
              />
            )}
          </ListCard>
        </Section>
      )}
      <Section title="Event" icon="calendar">
        <ListCard>
          {!isLocked && (
            <ListRow
              icon="create-outline"
              title="Edit name and times"
              description={`${formatDate(event.date)}, ${event.startTime} to ${event.finishTime}`}
              onPress={() => openSheet(<DetailsSheet event={event} />)}
            />
          )}
          {event.status === 'live' && (
            <ListRow
              icon="flag-outline"
              title="Close event"
              description={`Results can be corrected for ${CORRECTION_WINDOW_HOURS} hours after`}
              onPress={() => runCommand(closeEvent, undefined)}
            />
          )}
          <DeleteEventRow event={event} />
        </ListCard>
      </Section>
    </Page>
  );
}
