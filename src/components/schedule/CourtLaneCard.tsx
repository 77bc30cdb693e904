import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOpenSheet } from '../../contexts/SheetContext';
import {
  formatPairing,
  formatTime,
  getMatchDetails,
  type CourtLane,
  type ScheduledEvent,
} from '../../rules';
import { Button, Card, Column, Pill, Row, Text, Touchable, type PillProps } from '../kit';
import { MoveSheet } from './MoveSheet';
import { QueueRow } from './QueueRow';
import type { OpenMatch } from './useOpenMatch';

const COLLAPSED_QUEUE_LENGTH = 1;

interface CourtLaneCardProps {
  event: ScheduledEvent;
  lane: CourtLane;
  onEnterScore: OpenMatch;
}

export function CourtLaneCard({ event, lane, onEnterScore }: CourtLaneCardProps): ReactElement {
  const { court, current, queue } = lane;
  const openSheet = useOpenSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const status = getLaneStatus(lane);
  const hiddenCount = queue.length - COLLAPSED_QUEUE_LENGTH;
  const openMove: OpenMatch = (matchId) =>
    openSheet(<MoveSheet event={event} matchId={matchId} onEnterScore={onEnterScore} />);

  return (
    <Card flush tone={status.tone} testID={`lane-${court.order + 1}`}>
      <Column style={styles.head}>
        <Row>
          <Text role="heading" variant="heading" fill>
            {court.name}
          </Text>
          <Pill {...status} />
        </Row>
        {current && (
          <CurrentMatch
            event={event}
            matchId={current.fixture.id}
            onEnterScore={onEnterScore}
            onMove={openMove}
          />
        )}
      </Column>
      {(isExpanded ? queue : queue.slice(0, COLLAPSED_QUEUE_LENGTH)).map((booking) => (
        <QueueRow key={booking.fixture.id} event={event} booking={booking} onPress={openMove} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show less' : `${hiddenCount} more to follow`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function getLaneStatus({ court, current }: CourtLane): PillProps {
  if (!court.available) return { label: 'Out of use', tone: 'warning', icon: 'close-circle' };
  if (!current) return { label: 'Free', tone: 'neutral' };
  return {
    label: `Playing since ${formatTime(current.start)}`,
    tone: 'primary',
    icon: 'radio-button-on',
  };
}

interface CurrentMatchProps {
  event: ScheduledEvent;
  matchId: string;
  onEnterScore: OpenMatch;
  onMove: OpenMatch;
}

function CurrentMatch({ event, matchId, onEnterScore, onMove }: CurrentMatchProps): ReactElement {
  const details = getMatchDetails(event, matchId);
  const pairing = formatPairing(details);
  return (
    <>
      <Touchable onPress={() => onEnterScore(matchId)}>
        <Text variant="label" color="textMuted">
          {details.title}
        </Text>
        <Text weight="semibold">{details.sideNames.a}</Text>
        <Text weight="semibold">
          <Text color="textMuted">v </Text>
          {details.sideNames.b}
        </Text>
      </Touchable>
      <Row wrap>
        <Button
          label="Enter score"
          accessibilityLabel={`Enter score for ${pairing}`}
          fill
          onPress={() => onEnterScore(matchId)}
        />
        <Button
          label="Move"
          accessibilityLabel={`Move ${pairing}`}
          variant="secondary"
          onPress={() => onMove(matchId)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: SPACING.md, paddingVertical: 12 } });
