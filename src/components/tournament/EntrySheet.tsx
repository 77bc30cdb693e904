import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useCurrentSheet, useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  getEntryName,
  hasPlayed,
  listPositions,
  reinstateEntry,
  removeEntry,
  substituteEntry,
  validateUnstarted,
  withdrawEntry,
} from '../../rules';
import type { Command, Entry, Tournament } from '../../rules';
import { ListCard, ListRow, Notice, Sheet } from '../kit';
import { EntryPickerSheet } from '../players/EntryPickerSheet';
import { useDrawEditing } from './useDrawEditing';

interface EntrySheetProps {
  tournament: Tournament;
  entry: Entry;
}

/** The repairs that are possible for one entry. */
export function EntrySheet({ tournament, entry }: EntrySheetProps): ReactElement {
  const runCommand = useCommand(tournament);
  const openSheet = useOpenSheet();
  const { close } = useCurrentSheet();
  const { openSwapWith } = useDrawEditing(tournament);
  const name = getEntryName(tournament, entry.id);
  const position = listPositions(tournament.draw).indexOf(entry.id);

  async function runEntryCommand(command: Command<Tournament, { entryId: string }>): Promise<void> {
    if (await runCommand(command, { entryId: entry.id })) close();
  }

  function startSwap(): void {
    close();
    openSwapWith(position);
  }

  function startSubstitution(): void {
    close();
    openSheet(
      <EntryPickerSheet
        title="Substitute"
        confirmLabel="Substitute"
        discipline={tournament.config.discipline}
        category={tournament.config.category}
        excludedIds={difference(
          Object.keys(tournament.players),
          entry.playerIds.length > 1 ? entry.playerIds : [],
        )}
        header={<Notice message={`Choose who plays in place of ${name}.`} />}
        onConfirm={(players) => runCommand(substituteEntry, { entryId: entry.id, players })}
      />,
    );
  }

  return (
    <Sheet title={name}>
      <ListCard inset>
        {!hasPlayed(tournament, entry.id) && (
          <ListRow
            icon="people-outline"
            title="Substitute"
            description="Someone else takes their place"
            onPress={startSubstitution}
          />
        )}
        {!validateUnstarted(tournament, position) && (
          <ListRow
            icon="swap-vertical"
            title="Swap"
            description="Change places with another line"
            onPress={startSwap}
          />
        )}
        {entry.withdrawn && (
          <ListRow
            icon="arrow-undo-outline"
            title="Reinstate"
            description="Back in for the matches not yet played"
            onPress={() => runEntryCommand(reinstateEntry)}
          />
        )}
        {!entry.withdrawn && tournament.status !== 'draft' && (
          <ListRow
            icon="exit-outline"
            tone="danger"
            title="Withdraw"
            description="Results stand, and later opponents go through"
            onPress={() => runEntryCommand(withdrawEntry)}
          />
        )}
        {tournament.status === 'draft' && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title="Remove"
            description="The draw is made again without them"
            onPress={() => runEntryCommand(removeEntry)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
