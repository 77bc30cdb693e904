import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenSheet } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { useSave } from '../../hooks/useSave';
import { readBackup, validateBackupSize } from '../../storage/backup/readBackup';
import { restoreBackup } from '../../storage/backup/restoreBackup';
import { loadClubCounts, loadSnapshotJson } from '../../storage/backup/snapshots';
import { createRestoreWarning, describeCounts, getBackupCounts } from './backupText';
import { RestoreErrorSheet } from './RestoreErrorSheet';

const UNREADABLE_FILE_MESSAGE =
  'This file could not be read as a backup. Check that it is the right file and has finished downloading.';
const UNREADABLE_SNAPSHOT_MESSAGE = 'This data could not be read. Restart the app and try again.';

interface Restore {
  restoreFromFile: () => Promise<void>;
  restoreFromSnapshot: (snapshotId: number) => Promise<void>;
}

/** Both functions validate the backup and ask before replacing anything. Neither rejects. */
export function useRestore(): Restore {
  const club = useClub();
  const { files } = useServices();
  const { showMessage } = useToasts();
  const requestConfirmation = useConfirmation();
  const saveWrite = useSave();
  const openSheet = useOpenSheet();
  const showError = (message: string): void => openSheet(<RestoreErrorSheet message={message} />);

  async function restoreText(text: string, snapshotId?: number): Promise<void> {
    const backup = readBackup(text);
    if (!backup.ok) return showError(backup.message);

    const currentCounts = await club.database.read(loadClubCounts);
    const warning = createRestoreWarning(backup, currentCounts, snapshotId !== undefined);
    if (!(await requestConfirmation(warning))) return;
    if (await saveWrite(() => restoreBackup(club, backup, snapshotId))) {
      showMessage(`Restored ${describeCounts(getBackupCounts(backup))}.`);
    }
  }

  async function pickAndRestore(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const refusal = validateBackupSize(file.byteCount);
    if (refusal) showError(refusal.message);
    else await restoreText(await file.readText());
  }

  async function loadAndRestore(snapshotId: number): Promise<void> {
    const text = await club.database.read((connection) => loadSnapshotJson(connection, snapshotId));
    await restoreText(text, snapshotId);
  }

  return {
    restoreFromFile: () => pickAndRestore().catch(() => showError(UNREADABLE_FILE_MESSAGE)),
    restoreFromSnapshot: (snapshotId) =>
      loadAndRestore(snapshotId).catch(() => showError(UNREADABLE_SNAPSHOT_MESSAGE)),
  };
}
