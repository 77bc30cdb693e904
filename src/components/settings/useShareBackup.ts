import { format } from 'date-fns/format';

import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToasts } from '../../contexts/ToastContext';
import { useSave } from '../../hooks/useSave';
import type { Warning } from '../../rules';
import { saveBackupTime } from '../../storage/backup/backupTimes';
import { writeBackup } from '../../storage/backup/writeBackup';

const FAILURE_MESSAGE = 'The backup could not be made. Check there is free space and try again.';

const SAVED_QUESTION: Warning = {
  title: 'Did you save the file?',
  message: 'It counts as a backup only once it has been saved or sent somewhere off this phone.',
  confirmLabel: 'Yes, it is saved',
};

/** Returns a function that shares a backup file and records the time. It never rejects. */
export function useShareBackup(): () => Promise<void> {
  const club = useClub();
  const { files, getNow } = useServices();
  const { showError } = useToasts();
  const saveWrite = useSave();
  const requestConfirmation = useConfirmation();

  async function writeAndShare(): Promise<void> {
    const now = getNow();
    const json = await club.database.read((connection) => writeBackup(connection, now));
    const fileName = `Drawsheet-backup-${format(now, 'd-MMM-yyyy-HHmm')}.json`;
    const result = await files.shareJsonFile(fileName, json);
    if (
      result === 'shared' ||
      (result === 'unknown' && (await requestConfirmation(SAVED_QUESTION)))
    ) {
      await saveWrite(() => saveBackupTime(club, 'backedUp', now));
    }
  }

  return () => writeAndShare().catch(() => showError(FAILURE_MESSAGE));
}
