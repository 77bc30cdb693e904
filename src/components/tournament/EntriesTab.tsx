import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { listNamedEntries, type Entry, type Tournament } from '../../rules';
import { Button, ListRow, Pill, Section } from '../kit';
import { NameListPage } from '../players/NameListPage';
import { CheckInChip } from '../schedule/CheckInChip';
import { AddEntrySheet, canAddEntry } from './AddEntrySheet';
import { EntrySheet } from './EntrySheet';

export function EntriesTab({ tournament }: { tournament: Tournament }): ReactElement {
  const openSheet = useOpenSheet();
  const entries = listNamedEntries(tournament);
  const isOpen = tournament.finishedAt === undefined;
  const presentCount = entries.filter((entry) => entry.checkedIn && !entry.withdrawn).length;

  return (
    <NameListPage
      items={entries}
      header={
        <Section
          icon="people"
          title={isOpen ? `${presentCount} of ${entries.length} here` : `${entries.length} entries`}
          trailing={
            canAddEntry(tournament) && (
              <Button
                label="Add"
                accessibilityLabel="Add an entry"
                variant="secondary"
                icon="person-add-outline"
                onPress={() => openSheet(<AddEntrySheet tournament={tournament} />)}
              />
            )
          }
        />
      }
      renderItem={(entry) => (
        <ListRow
          title={entry.name}
          description={describeEntry(entry)}
          trailing={entry.withdrawn && <Pill label="Withdrawn" tone="warning" />}
          actions={isOpen && !entry.withdrawn && <CheckInChip event={tournament} entry={entry} />}
          onPress={
            tournament.status === 'locked'
              ? undefined
              : () => openSheet(<EntrySheet tournament={tournament} entry={entry} />)
          }
        />
      )}
    />
  );
}

function describeEntry({ seed, wildcard }: Entry): string {
  return [seed && `Seed ${seed}`, wildcard && 'Wildcard'].filter(Boolean).join(' · ');
}
