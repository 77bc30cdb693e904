import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useNameSearch } from '../../hooks/useNameSearch';
import { useRoster } from '../../hooks/useRoster';
import { describePlayer, type Player } from '../../rules';
import {
  Button,
  Chip,
  EmptyState,
  Icon,
  ListCard,
  ListPage,
  ListRow,
  Loading,
  Page,
  Row,
  Screen,
  SearchField,
} from '../kit';
import { NoSearchResults } from './NoSearchResults';
import { PasteSheet } from './paste/PasteSheet';
import { PlayerFormSheet } from './PlayerFormSheet';

export function PlayersScreen(): ReactElement {
  const roster = useRoster();
  return <Screen title="Players">{roster ? <Roster players={roster} /> : <Loading />}</Screen>;
}

function Roster({ players }: { players: Player[] }): ReactElement {
  const openSheet = useOpenSheet();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const hasArchive = players.some((player) => player.archived);
  if (isArchiveShown && !hasArchive) setIsArchiveShown(false);
  const { query, setQuery, results } = useNameSearch(players);
  const [archivedResults, activeResults] = partition(results, (player) => player.archived);
  const openPaste = (): void => openSheet(<PasteSheet roster={players} />);

  function openNewPlayer(): void {
    openSheet(<PlayerFormSheet addsSeveral initialName={results.length === 0 ? query : ''} />);
    setQuery('');
    setIsArchiveShown(false);
  }

  if (players.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="people-outline"
          title="No players yet"
          message="Add your club’s players once, then pick them for any event."
          action={{
            label: 'Add the first player',
            icon: 'person-add-outline',
            onPress: openNewPlayer,
          }}
        />
        <ListCard>
          <ListRow
            icon="clipboard-outline"
            title="Paste a list"
            description="Add everyone at once, from a chat message or a spreadsheet."
            trailing={<Icon name="chevron-forward" color="outline" />}
            onPress={openPaste}
          />
        </ListCard>
      </Page>
    );
  }
  return (
    <ListPage
      joined
      items={isArchiveShown ? archivedResults : activeResults}
      getKey={(player) => player.id}
      header={
        <>
          <SearchField label="Search players" value={query} onChange={setQuery} />
          <Row wrap>
            <Button label="New player" icon="person-add-outline" fill onPress={openNewPlayer} />
            <Button
              label="Paste a list"
              variant="secondary"
              icon="clipboard-outline"
              fill
              onPress={openPaste}
            />
          </Row>
          {hasArchive && (
            <Row wrap role="radiogroup" aria-label="Players to show">
              <Chip
                label={`Active (${activeResults.length})`}
                selected={!isArchiveShown}
                onPress={() => setIsArchiveShown(false)}
              />
              <Chip
                label={`Archived (${archivedResults.length})`}
                selected={isArchiveShown}
                onPress={() => setIsArchiveShown(true)}
              />
            </Row>
          )}
        </>
      }
      empty={<NoSearchResults query={query} />}
      renderItem={(player) => (
        <ListRow
          title={player.name}
          description={describePlayer(player)}
          trailing={<Icon name="chevron-forward" color="outline" />}
          onPress={() => openSheet(<PlayerFormSheet player={player} />)}
        />
      )}
    />
  );
}
