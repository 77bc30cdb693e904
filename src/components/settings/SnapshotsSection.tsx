import type { ReactElement } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSave } from '../../hooks/useSave';
import { deleteSnapshot, listSnapshots, type Snapshot } from '../../storage/backup/snapshots';
import { Button, Card, IconButton, Row, RowLabel, Section } from '../kit';
import { describeCounts, formatBackupTime } from './backupText';
import { useRestore } from './useRestore';

/** Lists the data that restores have replaced. Renders nothing if there is none. */
export function SnapshotsSection(): ReactElement | null {
  const snapshots = useDatabaseQuery(listSnapshots) ?? [];
  if (snapshots.length === 0) return null;
  return (
    <Section title="Replaced data" icon="time-outline">
      {snapshots.map((snapshot) => (
        <SnapshotCard key={snapshot.id} snapshot={snapshot} />
      ))}
    </Section>
  );
}

function SnapshotCard({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const { events } = useClub();
  const requestConfirmation = useConfirmation();
  const saveWrite = useSave();
  const { restoreFromSnapshot } = useRestore();
  const contents = describeCounts(snapshot);
  const time = formatBackupTime(snapshot.createdAt);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this replaced data?',
      message: `The ${contents} replaced on ${time} will be deleted for good. What the app shows now is not affected.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveWrite(() =>
      events.writeAndReload((connection) => deleteSnapshot(connection, snapshot.id)),
    );
  }

  return (
    <Card>
      <Row>
        <RowLabel title={contents} description={`Replaced ${time}`} />
        <IconButton
          icon="trash-outline"
          label={`Delete the data replaced on ${time}`}
          color="danger"
          onPress={confirmAndDelete}
        />
      </Row>
      <Button
        label="Bring back"
        accessibilityLabel={`Bring back the data replaced on ${time}`}
        variant="secondary"
        icon="arrow-undo-outline"
        showsProgress
        onPress={() => restoreFromSnapshot(snapshot.id)}
      />
    </Card>
  );
}
