import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/useTheme';
import {
  CORRECTION_WINDOW_HOURS,
  formatDateTime,
  formatMinutes,
  getLockTime,
  type Timestamp,
} from '../../rules';
import { Icon, Row, Text } from '../kit';

interface LockBannerProps {
  closedAt: Timestamp;
  isLocked: boolean;
}

/** Shows how long results can still be corrected, or why they no longer can. */
export function LockBanner({ closedAt, isLocked }: LockBannerProps): ReactElement {
  const palette = usePalette();
  const lockTime = getLockTime(closedAt);
  const minutesLeft = Math.max(0, differenceInMinutes(lockTime, Math.max(closedAt, useNow())));
  return (
    <Row
      style={[
        styles.banner,
        { backgroundColor: isLocked ? palette.neutralTint : palette.infoTint },
      ]}
    >
      <Icon
        name={isLocked ? 'lock-closed' : 'time-outline'}
        size={16}
        color={isLocked ? 'textMuted' : 'info'}
      />
      <Text variant="caption" fill>
        {isLocked
          ? `Locked. Results could be corrected for ${CORRECTION_WINDOW_HOURS} hours after closing, until ${formatDateTime(lockTime)}.`
          : `Closed. ${formatMinutes(minutesLeft)} left to correct results, until ${formatDateTime(lockTime)}.`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
