import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import {
  formatPairing,
  formatTime,
  getMatchDetails,
  getSideName,
  listAbsentEntryIds,
  type Booking,
  type ScheduledEvent,
} from '../../rules';
import { Column, Row, Text, Touchable } from '../kit';
import type { OpenMatch } from './useOpenMatch';

interface QueueRowProps {
  event: ScheduledEvent;
  booking: Booking;
  onPress: OpenMatch;
  action?: ReactNode;
}

export function QueueRow({ event, booking, onPress, action }: QueueRowProps): ReactElement {
  const styles = useStyles();
  const details = getMatchDetails(event, booking.fixture.id);
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        testID="queued-match"
        onPress={() => onPress(booking.fixture.id)}
        style={styles.match}
      >
        <Text variant="small" weight="semibold" color="primary" tabular>
          {formatTime(booking.start)}
        </Text>
        <Column gap="none" fill>
          <Text variant="small" weight="medium">
            {formatPairing(details)}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.title} · {describeWait(event, booking)}
          </Text>
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

function describeWait(event: ScheduledEvent, { fixture }: Booking): string {
  const absentIds = listAbsentEntryIds(event, fixture);
  const scheduledAt = event.matches[fixture.id]?.scheduledAt;
  if (absentIds.length > 0) return `Waiting for ${getSideName(event, absentIds)}`;
  if (scheduledAt !== undefined) return `Moved, not before ${formatTime(scheduledAt)}`;
  return fixture.prerequisiteIds.length === 0 ? 'Ready' : 'Not ready';
}

const useStyles = createStylesHook((palette) => ({
  row: {
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.inset,
  },
  match: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
