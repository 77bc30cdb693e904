import { useState, type ReactElement } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  addEntry,
  fillBye,
  getEntryName,
  getPositionOwnerId,
  listFillableByes,
  type Tournament,
} from '../../rules';
import { Button, Notice } from '../kit';
import { EntryPickerSheet } from '../players/EntryPickerSheet';
import { NameListSheet } from '../players/NameListSheet';

export function canAddEntry(tournament: Tournament): boolean {
  const { status, config } = tournament;
  if (config.format === 'compass') return false;
  return status === 'draft' || (status === 'live' && listFillableByes(tournament).length > 0);
}

/** Adds an entry in place of a bye or, before play when there is no bye, by drawing again. */
export function AddEntrySheet({ tournament }: { tournament: Tournament }): ReactElement {
  const runCommand = useCommand(tournament);
  const openSheet = useOpenSheet();
  const byes = listFillableByes(tournament).map((lineIndex) => ({
    id: lineIndex,
    name: getEntryName(tournament, getPositionOwnerId(tournament, lineIndex)),
  }));
  const [bye, setBye] = useState(byes[0]);

  return (
    <EntryPickerSheet
      title={bye ? 'Fill a bye' : 'Add an entry'}
      confirmLabel="Add to the draw"
      discipline={tournament.config.discipline}
      category={tournament.config.category}
      excludedIds={Object.keys(tournament.players)}
      header={
        <Notice
          message={
            bye
              ? `The newcomer will play ${bye.name}, who has a bye now. Nothing else changes.`
              : 'There is no bye to fill, so the draw will be made again.'
          }
        >
          {byes.length > 1 && (
            <Button
              label="Choose another bye"
              variant="text"
              onPress={() =>
                openSheet(<NameListSheet title="Whose bye?" items={byes} onSelect={setBye} />)
              }
            />
          )}
        </Notice>
      }
      onConfirm={(players) =>
        bye
          ? runCommand(fillBye, { lineIndex: bye.id, players })
          : runCommand(addEntry, { players })
      }
    />
  );
}
