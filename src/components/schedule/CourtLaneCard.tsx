import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../contexts/SheetContext';
import {
  formatCount,
  formatPairing,
  formatTime,
  getMatchDetails,
  type Booking,
  type CourtLane,
  type ScheduledEvent,
} from '../../rules';
import { Button, Card, Pill, Row, Text, Touchable, type PillProps } from '../kit';
import { SideName } from '../players/SideName';
import { MoveSheet } from './MoveSheet';
import { QueueRow } from './QueueRow';
import type { OpenMatch } from './useOpenMatch';

interface CourtLaneCardProps {
  event: ScheduledEvent;
  lane: CourtLane;
  onEnterScore: OpenMatch;
}

/** A court with its current match and the next in its queue. The queue can be expanded. */
export function CourtLaneCard({ event, lane, onEnterScore }: CourtLaneCardProps): ReactElement {
  const { court, current, queue } = lane;
  const openSheet = useOpenSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getLaneStatus(lane);
  const [nextBooking, ...laterBookings] = queue;
  const openMove: OpenMatch = (matchId) =>
    openSheet(<MoveSheet event={event} matchId={matchId} onEnterScore={onEnterScore} />);

  const expandButton = laterBookings.length > 0 && (
    <Button
      variant="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={`+${laterBookings.length}`}
      accessibilityLabel={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(laterBookings.length, 'later match', 'later matches')} on ${court.name}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <Card flush tone={status.tone} testID={`lane-${court.order + 1}`}>
      <Row style={styles.header}>
        <Row wrap fill>
          <Text role="heading" variant="heading">
            {court.name}
          </Text>
          <Pill {...status} />
        </Row>
        {current && (
          <Button
            label="Move"
            accessibilityLabel={`Move the match on ${court.name}`}
            variant="text"
            onPress={() => openMove(current.fixture.id)}
          />
        )}
      </Row>
      {current && <CurrentMatch event={event} booking={current} onEnterScore={onEnterScore} />}
      {nextBooking && (
        <QueueRow event={event} booking={nextBooking} onPress={openMove} action={expandButton} />
      )}
      {isExpanded &&
        laterBookings.map((booking) => (
          <QueueRow key={booking.fixture.id} event={event} booking={booking} onPress={openMove} />
        ))}
    </Card>
  );
}

function getLaneStatus({ court, current }: CourtLane): PillProps {
  if (!court.available) return { label: 'Out of use', tone: 'warning', icon: 'close-circle' };
  return current
    ? { label: 'Playing', tone: 'primary', icon: 'radio-button-on' }
    : { label: 'Free', tone: 'neutral' };
}

interface CurrentMatchProps {
  event: ScheduledEvent;
  booking: Booking;
  onEnterScore: OpenMatch;
}

function CurrentMatch({
  event,
  booking: { fixture, start },
  onEnterScore,
}: CurrentMatchProps): ReactElement {
  const details = getMatchDetails(event, fixture.id);
  const enterScore = (): void => onEnterScore(fixture.id);
  return (
    <Row style={styles.current}>
      <Touchable onPress={enterScore} style={styles.sides}>
        <SideName name={details.sideNames.a} />
        <SideName name={details.sideNames.b} isOpponent />
        <Text variant="caption" color="textMuted">
          {details.title} · Since {formatTime(start)}
        </Text>
      </Touchable>
      <Button
        label="Score"
        accessibilityLabel={`Enter score for ${formatPairing(details)}`}
        onPress={enterScore}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  current: { paddingLeft: SPACING.md, paddingRight: 12, paddingBottom: 12 },
  sides: { flex: 1 },
});
