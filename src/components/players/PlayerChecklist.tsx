import type { ReactElement, ReactNode } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useNameSearch } from '../../hooks/useNameSearch';
import { CATEGORY_GENDERS, describePlayer, type Category, type Player } from '../../rules';
import { Button, ListPage, ListRow, Row, SearchField } from '../kit';
import { NoSearchResults } from './NoSearchResults';
import { PlayerFormSheet } from './PlayerFormSheet';

interface PlayerChecklistProps {
  players: Player[];
  selectedIds: string[];
  onToggle: (player: Player) => void;
  /** Sets a new player's gender in a men's or ladies' event. */
  category?: Category;
  /** Keeps the new-player sheet open after each addition. */
  addsSeveral?: boolean;
  header?: ReactNode;
  /** Buttons beside "New player". */
  actions?: ReactNode;
}

/** A searchable list for choosing players. A player added from it is chosen at once. */
export function PlayerChecklist({
  players,
  selectedIds,
  onToggle,
  category = 'open',
  addsSeveral,
  header,
  actions,
}: PlayerChecklistProps): ReactElement {
  const openSheet = useOpenSheet();
  const { query, setQuery, results } = useNameSearch(players);

  function openNewPlayer(): void {
    const initialName = results.length === 0 ? query : '';
    openSheet(
      <PlayerFormSheet
        initialName={initialName}
        initialGender={CATEGORY_GENDERS[category]}
        addsSeveral={addsSeveral}
        onAdded={onToggle}
      />,
    );
    setQuery('');
  }

  return (
    <ListPage
      joined
      items={results}
      getKey={(player) => player.id}
      header={
        <>
          {header}
          <SearchField label="Search players" value={query} onChange={setQuery} />
          <Row wrap>
            <Button
              label="New player"
              variant="secondary"
              icon="person-add-outline"
              fill
              onPress={openNewPlayer}
            />
            {actions}
          </Row>
        </>
      }
      empty={<NoSearchResults query={query} />}
      renderItem={(player) => (
        <ListRow
          title={player.name}
          description={describePlayer(player)}
          checked={selectedIds.includes(player.id)}
          onPress={() => onToggle(player)}
        />
      )}
    />
  );
}
