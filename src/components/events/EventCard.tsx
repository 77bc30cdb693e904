import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import {
  formatDate,
  KIND_LABELS,
  SPORT_LABELS,
  STATUS_LABELS,
  type EventSummary,
} from '../../rules';
import { Card, Icon, IconButton, Pill, Row, Text, Touchable } from '../kit';
import { KIND_ICONS, STATUS_STYLES } from './eventStyles';
import { useDeleteEvent } from './useDeleteEvent';

export function EventCard({ event }: { event: EventSummary }): ReactElement {
  const deleteEvent = useDeleteEvent(event);
  const statusStyle = STATUS_STYLES[event.status];
  return (
    <Card flush tone={statusStyle.tone} testID="event-card">
      <Row gap="none" style={styles.row}>
        <Touchable onPress={() => router.navigate(`/events/${event.id}`)} style={styles.content}>
          <Text weight="bold">{event.name}</Text>
          <Row gap="xs">
            <Icon name={KIND_ICONS[event.kind]} size={14} color="textMuted" />
            <Text variant="small" color="textMuted" fill>
              {KIND_LABELS[event.kind]} · {SPORT_LABELS[event.sport]}
            </Text>
          </Row>
          <Row wrap>
            <Pill label={STATUS_LABELS[event.status]} {...statusStyle} />
            <Text variant="small" color="textMuted">
              {event.kind === 'league' ? `From ${formatDate(event.date)}` : formatDate(event.date)}
            </Text>
          </Row>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Delete ${event.name}`}
          color="outline"
          onPress={deleteEvent}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  content: { flex: 1, gap: SPACING.xs, padding: SPACING.md, paddingRight: 0 },
});
