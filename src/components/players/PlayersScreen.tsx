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
  ListPage,
  ListRow,
  Loading,
  Page,
  Row,
  Screen,
  SearchField,
} from '../kit';
import { NoSearchResults } from './NoSearchResults';
import { PlayerFormSheet } from './PlayerFormSheet';

export function PlayersScreen(): ReactElement {
  const roster = useRoster();
  return <Screen title="Players">{roster ? <Roster players={roster} /> : <Loading />}</Screen>;
}

function Roster({ players }: { players: Player[] }): ReactElement {
  const openSheet = useOpenSheet();
  const [isArchiveChosen, setIsArchiveChosen] = useState(false);
  const archivedCount = players.filter((player) => player.archived).length;
  const isArchiveShown = isArchiveChosen && archivedCount > 0;
  const { query, setQuery, results } = useNameSearch(players);
  const openNewPlayer = (): void =>
    openSheet(<PlayerFormSheet addsSeveral initialName={results.length === 0 ? query : ''} />);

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
      </Page>
    );
  }
  return (
    <ListPage
      joined
      items={results.filter((player) => player.archived === isArchiveShown)}
      getKey={(player) => player.id}
      header={
        <>
          <SearchField label="Search players" value={query} onChange={setQuery} />
          <Row wrap>
            <Button label="New player" icon="person-add-outline" fill onPress={openNewPlayer} />
          </Row>
          {archivedCount > 0 && (
            <Row wrap role="radiogroup" aria-label="Players to show">
              <Chip
                label={`Active (${players.length - archivedCount})`}
                selected={!isArchiveShown}
                onPress={() => setIsArchiveChosen(false)}
              />
              <Chip
                label={`Archived (${archivedCount})`}
                selected={isArchiveShown}
                onPress={() => setIsArchiveChosen(true)}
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
