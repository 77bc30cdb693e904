import { useState, type ReactElement, type ReactNode } from 'react';

import { useCommand } from '../../hooks/useCommand';
import {
  closeEvent,
  listFixtures,
  startPlay,
  STATUS_LABELS,
  type EventStatus,
  type ScheduledEvent,
} from '../../rules';
import { LockBanner } from '../events/LockBanner';
import { Button, navigateBack, Row, Screen, TabStrip, toOptions } from '../kit';
import { useShareText } from '../share/useShareText';

type DayTab = 'schedule' | 'draw' | 'standings' | 'players' | 'actions';

const INITIAL_TABS: Record<EventStatus, DayTab> = {
  draft: 'draw',
  live: 'schedule',
  finished: 'standings',
  locked: 'standings',
};

interface DayEventScreenProps {
  event: ScheduledEvent;
  /** The format, in a few words. */
  subtitle: string;
  drawLabel: string;
  tabs: Record<DayTab, ReactElement>;
  buildSummary: () => string;
  /** Buttons beside Start play, on the draw tab of a draft. */
  draftActions?: ReactNode;
}

/** The tabs of a tournament or social, with its next step pinned below: start, close or share. */
export function DayEventScreen({
  event,
  subtitle,
  drawLabel,
  tabs,
  buildSummary,
  draftActions,
}: DayEventScreenProps): ReactElement {
  const runCommand = useCommand(event);
  const shareText = useShareText();
  const [tab, setTab] = useState(INITIAL_TABS[event.status]);
  const labels = {
    schedule: 'Schedule',
    draw: drawLabel,
    standings: 'Standings',
    players: 'Players',
    actions: 'Actions',
  };

  async function startEvent(): Promise<void> {
    if (await runCommand(startPlay, undefined)) setTab('schedule');
  }

  async function finishEvent(): Promise<void> {
    if (await runCommand(closeEvent, undefined)) setTab('standings');
  }

  function renderNextStep(): ReactNode {
    if (event.status === 'draft') {
      return (
        <Row wrap>
          {tab === 'draw' && draftActions}
          <Button label="Start play" icon="play" fill onPress={startEvent} />
        </Row>
      );
    }
    if (event.status !== 'live') {
      return (
        tab !== 'actions' && (
          <Button
            label="Share summary"
            icon="share-outline"
            onPress={() => shareText(buildSummary())}
          />
        )
      );
    }
    return (
      listFixtures(event).length === 0 && (
        <Button label="Close event" icon="flag" onPress={finishEvent} />
      )
    );
  }

  return (
    <Screen
      title={event.name}
      subtitle={`${STATUS_LABELS[event.status]} · ${subtitle}`}
      onBack={navigateBack}
      headerAccessory={
        <TabStrip
          variant="header"
          label="Event sections"
          tabs={toOptions(labels)}
          value={tab}
          onChange={setTab}
        />
      }
      footer={renderNextStep()}
    >
      {event.finishedAt !== undefined && (
        <LockBanner closedAt={event.finishedAt} isLocked={event.status === 'locked'} />
      )}
      {tabs[tab]}
    </Screen>
  );
}
