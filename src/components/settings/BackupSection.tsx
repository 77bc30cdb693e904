import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useNow } from '../../hooks/useNow';
import { formatCount, type Timestamp } from '../../rules';
import { loadBackupTimes } from '../../storage/backup/backupTimes';
import { loadClubCounts } from '../../storage/backup/snapshots';
import { Button, Card, Hero, Section, Text } from '../kit';
import { describeCounts, formatBackupTime } from './backupText';
import { useShareBackup } from './useShareBackup';

export function BackupSection(): ReactElement | null {
  const times = useDatabaseQuery(loadBackupTimes);
  const counts = useDatabaseQuery(loadClubCounts);
  const now = useNow();
  const shareBackup = useShareBackup();
  if (!times || !counts) return null;

  const { backedUp } = times;
  const isClubEmpty = counts.playerCount === 0;
  return (
    <>
      {backedUp === undefined ? (
        <Hero
          label="Last backup"
          title="None yet"
          description="What you enter stays on this phone."
          icon="shield-outline"
        />
      ) : (
        <Hero
          label="Last backup"
          title={formatAge(backedUp, now)}
          description={formatBackupTime(backedUp)}
          icon="shield-checkmark"
        />
      )}
      <Section title="Back up" icon="share-outline">
        <Card>
          <Text variant="small" color="textMuted">
            {isClubEmpty
              ? 'Once you have added players, you can save everything as one file.'
              : `Save your ${describeCounts(counts)} as one file. Keep it off this phone, such as in your email or cloud drive.`}
          </Text>
          <Button
            label="Back up"
            icon="share-outline"
            disabled={isClubEmpty}
            showsProgress
            onPress={shareBackup}
          />
        </Card>
      </Section>
    </>
  );
}

/** "Today", "Yesterday" or "12 days ago" */
function formatAge(time: Timestamp, now: Timestamp): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount > 1) return `${formatCount(dayCount, 'day')} ago`;
  return dayCount === 1 ? 'Yesterday' : 'Today';
}
