import { upperFirst } from 'es-toolkit';

import { useOpenSheet } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { useCommand } from '../../hooks/useCommand';
import {
  describePosition,
  getGroupStage,
  listPositions,
  redrawTournament,
  swapPositions,
  validateUnstarted,
  type Tournament,
} from '../../rules';
import { NameListSheet } from '../players/NameListSheet';

interface DrawEditing {
  redraw: () => Promise<boolean>;
  openSwap: () => void;
  openSwapWith: (firstPosition: number) => void;
}

export function useDrawEditing(tournament: Tournament): DrawEditing {
  const openSheet = useOpenSheet();
  const { showError } = useToasts();
  const runCommand = useCommand(tournament);

  function openSwapWith(first: number): void {
    openSheet(
      <NameListSheet
        title="Swap with"
        message={`Choose who changes places with ${describePosition(tournament, first)}. Only lines that have not started are listed.`}
        items={listUnstartedPositions(tournament).filter(({ id }) => id !== first)}
        onSelect={({ id }) => runCommand(swapPositions, { first, second: id })}
      />,
    );
  }

  function openSwap(): void {
    const items = listUnstartedPositions(tournament);
    if (items.length < 2)
      return showError('A swap needs two lines that have not started, and there are not two left.');
    openSheet(
      <NameListSheet
        title="Swap two lines"
        message="Choose the first. Only lines that have not started are listed."
        items={items}
        onSelect={({ id }) => openSwapWith(id)}
      />,
    );
  }

  return { redraw: () => runCommand(redrawTournament, undefined), openSwap, openSwapWith };
}

function listUnstartedPositions(
  tournament: Tournament,
): { id: number; name: string; description: string }[] {
  return listPositions(tournament.draw).flatMap((entryId, position) => {
    if (validateUnstarted(tournament, position)) return [];
    const groupIndex = tournament.draw.groups.findIndex(
      (group) => entryId !== null && group.includes(entryId),
    );
    const description = groupIndex < 0 ? `Line ${position + 1}` : getGroupStage(groupIndex).name;
    const name = describePosition(tournament, position);
    return { id: position, name: entryId ? name : upperFirst(name), description };
  });
}
