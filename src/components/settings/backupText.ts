import {
  formatCount,
  formatDate,
  formatTime,
  toIsoDate,
  type Timestamp,
  type Warning,
} from '../../rules';
import type { Backup } from '../../storage/backup/readBackup';
import type { ClubCounts } from '../../storage/backup/snapshots';

/** "60 players and 7 events" */
export function describeCounts({ playerCount, eventCount }: ClubCounts): string {
  const players = formatCount(playerCount, 'player');
  return eventCount === 0 ? players : `${players} and ${formatCount(eventCount, 'event')}`;
}

/** "Sat 9 Jan 2027 at 10:00". A backup can be years old, so the year is included. */
export function formatBackupTime(time: Timestamp): string {
  return `${formatDate(toIsoDate(time))} at ${formatTime(time)}`;
}

export function getBackupCounts({ tables }: Backup): ClubCounts {
  return { playerCount: tables.players.rows.length, eventCount: tables.events.rows.length };
}

export function createRestoreWarning(
  backup: Backup,
  currentCounts: ClubCounts,
  isSnapshot: boolean,
): Warning {
  const isClubEmpty = currentCounts.playerCount === 0;
  return {
    title: isSnapshot ? 'Bring this data back?' : 'Restore this backup?',
    message: `It was saved on ${formatBackupTime(backup.createdAt)}, and holds ${describeCounts(getBackupCounts(backup))}.`,
    details: isClubEmpty
      ? ['There is nothing on this phone for it to replace.']
      : [
          `It replaces the ${describeCounts(currentCounts)} now on this phone.`,
          'They are kept under Replaced data in Settings, so you can bring them back.',
        ],
    confirmLabel: isSnapshot ? 'Bring back' : 'Restore',
    destructive: !isClubEmpty,
  };
}
