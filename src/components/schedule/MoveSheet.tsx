import { useState, type ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import { useLatestEvent } from '../../hooks/useEvent';
import { useNow } from '../../hooks/useNow';
import {
  cancelMove,
  findBestSlot,
  findFixture,
  formatTime,
  getAt,
  getCourtName,
  getMatchDetails,
  getScheduleStart,
  moveMatch,
  resolveClockTime,
  startMatchNow,
  validateMove,
} from '../../rules';
import type { CourtSlot, ScheduledEvent } from '../../rules';
import {
  Button,
  Card,
  ChoiceField,
  Column,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Row,
  Sheet,
  Text,
  TimeField,
} from '../kit';
import { SideName } from '../players/SideName';

interface MoveSheetProps {
  event: ScheduledEvent;
  matchId: string;
  onEnterScore: (matchId: string) => void;
}

export function MoveSheet({
  event: snapshot,
  matchId,
  onEnterScore,
}: MoveSheetProps): ReactElement {
  const event = useLatestEvent(snapshot);
  const runCommand = useCommand(event);
  const now = useNow();
  const { getNow } = useServices();
  const { close } = useCurrentSheet();
  const courts = event.courts.filter((court) => court.available);
  const scheduleStart = getScheduleStart(event, now);
  const bestSlot = findBestSlot(snapshot, matchId, now);
  const [courtId, setCourtId] = useState(bestSlot?.courtId ?? getAt(courts, 0).id);
  const [chosenTime, setChosenTime] = useState<string>();

  const details = getMatchDetails(event, matchId);
  const time = chosenTime ?? formatTime(bestSlot?.start ?? scheduleStart);
  const chosenSlot = { courtId, start: resolveClockTime(time, bestSlot?.start ?? scheduleStart) };
  const refusal = validateMove(snapshot, { matchId, ...chosenSlot }, now);
  const isReady =
    event.status !== 'draft' && findFixture(event, matchId)?.prerequisiteIds.length === 0;
  const canStart = isReady && snapshot.matches[matchId]?.status !== 'playing';

  async function moveToSlot(slot: CourtSlot): Promise<void> {
    // `now` lags the clock by up to a minute.
    const start = slot.start === now ? getNow() : slot.start;
    if (await runCommand(moveMatch, { matchId, courtId: slot.courtId, start })) close();
  }

  async function startNow(): Promise<void> {
    if (await runCommand(startMatchNow, { matchId, courtId })) close();
  }

  async function requeueMatch(): Promise<void> {
    if (await runCommand(cancelMove, { matchId })) close();
  }

  function enterScore(): void {
    close();
    onEnterScore(matchId);
  }

  return (
    <Sheet
      title="Move match"
      footer={
        <>
          {refusal && <Notice tone="danger" message={refusal.message} />}
          <Row wrap>
            {canStart && (
              <Button label="Start now" variant="secondary" icon="play" fill onPress={startNow} />
            )}
            <Button
              label={`Move to ${time}`}
              disabled={refusal !== undefined}
              fill
              onPress={() => moveToSlot(chosenSlot)}
            />
          </Row>
        </>
      }
    >
      <Card inset tone="primary">
        <Column gap="none">
          <SideName name={details.sideNames.a} />
          <SideName name={details.sideNames.b} isOpponent />
          <Text variant="small" color="textMuted">
            {details.title}
          </Text>
        </Column>
      </Card>
      <ListCard inset>
        {bestSlot && (
          <ListRow
            icon="flash"
            title={`${getCourtName(event, bestSlot.courtId)} ${bestSlot.start === now ? 'now' : `at ${formatTime(bestSlot.start)}`}`}
            description="Move to the first free court"
            trailing={<Icon name="arrow-forward" />}
            onPress={() => moveToSlot(bestSlot)}
          />
        )}
        {snapshot.matches[matchId]?.scheduledAt !== undefined && (
          <ListRow
            icon="list"
            title="Back in the queue"
            description="Cancel its move"
            trailing={<Icon name="arrow-forward" />}
            onPress={requeueMatch}
          />
        )}
        {isReady && (
          <ListRow
            icon="create-outline"
            title="Enter score"
            description="If it has been played"
            trailing={<Icon name="arrow-forward" />}
            onPress={enterScore}
          />
        )}
      </ListCard>
      <ChoiceField
        label="Court"
        options={courts.map(({ id, name }) => ({ value: id, label: name }))}
        value={courtId}
        onChange={setCourtId}
      />
      <TimeField label="Not before" value={time} onChange={setChosenTime} />
    </Sheet>
  );
}
