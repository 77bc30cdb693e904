import type { ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useNameSearch } from '../../hooks/useNameSearch';
import { listNamedEntries, type Entry, type Tournament } from '../../rules';
import { Button, ListPage, ListRow, Pill, SearchField, Section } from '../kit';
import { NoSearchResults } from '../players/NoSearchResults';
import { CheckInChip } from '../schedule/CheckInChip';
import { AddEntrySheet, canAddEntry } from './AddEntrySheet';
import { EntrySheet } from './EntrySheet';

export function EntriesTab({ tournament }: { tournament: Tournament }): ReactElement {
  const openSheet = useOpenSheet();
  const entries = listNamedEntries(tournament);
  const { query, setQuery, results } = useNameSearch(entries);
  const isOpen = tournament.finishedAt === undefined;
  const presentCount = entries.filter((entry) => entry.checkedIn && !entry.withdrawn).length;

  return (
    <ListPage
      joined
      items={results}
      getKey={(entry) => entry.id}
      header={
        <>
          <Section
            icon="people"
            title={
              isOpen ? `${presentCount} of ${entries.length} here` : `${entries.length} entries`
            }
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
          <SearchField label="Search entries" value={query} onChange={setQuery} />
        </>
      }
      empty={<NoSearchResults query={query} />}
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
