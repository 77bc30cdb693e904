import type { ReactElement } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSave } from '../../hooks/useSave';
import type { Timestamp } from '../../rules';
import { loadBackupTimes, saveBackupTime } from '../../storage/backup/backupTimes';
import { Button, Notice, Row } from '../kit';
import { useShareBackup } from './useShareBackup';

/** Suggests a backup, unless one was made or the suggestion was dismissed at or after `since`. */
export function BackupSuggestion({ since }: { since: Timestamp }): ReactElement | null {
  const club = useClub();
  const { getNow } = useServices();
  const saveWrite = useSave();
  const times = useDatabaseQuery(loadBackupTimes);
  const shareBackup = useShareBackup();

  if (!times || Object.values(times).some((time) => time >= since)) return null;
  return (
    <Notice
      icon="shield-checkmark"
      title="A good time to back up"
      message="These results are only on this phone. A backup keeps them safe if it is lost or replaced."
    >
      <Row wrap>
        <Button
          label="Not now"
          variant="text"
          fill
          onPress={() => saveWrite(() => saveBackupTime(club, 'suggestionDismissed', getNow()))}
        />
        <Button label="Back up" icon="share-outline" fill showsProgress onPress={shareBackup} />
      </Row>
    </Notice>
  );
}
