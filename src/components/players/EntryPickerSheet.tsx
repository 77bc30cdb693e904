import { useState, type ReactElement, type ReactNode } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useRoster } from '../../hooks/useRoster';
import {
  formatPlayerNames,
  getEntrySize,
  isEligible,
  type Category,
  type Discipline,
  type Player,
} from '../../rules';
import { Button, Loading, Sheet, Text } from '../kit';
import { PlayerChecklist } from './PlayerChecklist';

interface EntryPickerSheetProps {
  title: string;
  confirmLabel: string;
  discipline: Discipline;
  category?: Category;
  /** The players who are already in the event. */
  excludedIds: string[];
  header?: ReactNode;
  /** The sheet closes if this resolves to true. */
  onConfirm: (players: Player[]) => Promise<boolean>;
}

/** Chooses one player, or two for a pair, from the roster or by adding someone new. */
export function EntryPickerSheet({
  title,
  confirmLabel,
  discipline,
  category = 'open',
  excludedIds,
  header,
  onConfirm,
}: EntryPickerSheetProps): ReactElement {
  const { close } = useCurrentSheet();
  const roster = useRoster();
  const [selectedPlayers, setSelectedPlayers] = useState<Player[]>([]);
  const entrySize = getEntrySize(discipline);
  const candidates = roster?.filter(
    (player) =>
      !player.archived && isEligible(category, player) && !excludedIds.includes(player.id),
  );

  function togglePlayer(player: Player): void {
    setSelectedPlayers((players) => {
      const otherPlayers = players.filter(({ id }) => id !== player.id);
      return otherPlayers.length < players.length
        ? otherPlayers
        : [...players, player].slice(-entrySize);
    });
  }

  async function confirmSelection(): Promise<void> {
    if (await onConfirm(selectedPlayers)) close();
  }

  return (
    <Sheet
      title={title}
      fullHeight
      footer={
        <>
          <Text variant="small" color="textMuted" centered>
            {formatPlayerNames(selectedPlayers) ||
              (entrySize === 1 ? 'Choose a player' : 'Choose two players')}
          </Text>
          <Button
            label={confirmLabel}
            disabled={selectedPlayers.length < entrySize}
            onPress={confirmSelection}
          />
        </>
      }
    >
      {candidates ? (
        <PlayerChecklist
          players={candidates}
          category={category}
          selectedIds={selectedPlayers.map(({ id }) => id)}
          onToggle={togglePlayer}
          header={header}
        />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
