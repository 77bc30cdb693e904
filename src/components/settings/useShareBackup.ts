import { format } from 'date-fns/format';
import { useState } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToasts } from '../../contexts/ToastContext';
import { useSave } from '../../hooks/useSave';
import { saveBackupTime } from '../../storage/backup/backupTimes';
import { writeBackup } from '../../storage/backup/writeBackup';

const FAILURE_MESSAGE = 'The backup could not be made. Check there is free space and try again.';

interface BackupSharing {
  isSharing: boolean;
  /** Writes a backup file, hands it to the share sheet and records the time. Never rejects. */
  shareBackup: () => Promise<void>;
}

export function useShareBackup(): BackupSharing {
  const club = useClub();
  const { files, getNow } = useServices();
  const { showError } = useToasts();
  const saveWrite = useSave();
  const [isSharing, setIsSharing] = useState(false);

  async function writeAndShare(): Promise<void> {
    const now = getNow();
    const json = await club.database.read((connection) => writeBackup(connection, now));
    const fileName = `Drawsheet-backup-${format(now, 'd-MMM-yyyy-HHmm')}.json`;
    if (await files.shareJsonFile(fileName, json)) {
      await saveWrite(() => saveBackupTime(club, 'backedUp', now));
    }
  }

  async function shareBackup(): Promise<void> {
    setIsSharing(true);
    await writeAndShare().catch(() => showError(FAILURE_MESSAGE));
    setIsSharing(false);
  }

  return { isSharing, shareBackup };
}
