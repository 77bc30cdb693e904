import { useState, type ReactElement } from 'react';

import { useCurrentSheet, useOpenSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import {
  getBoxSizeError,
  getEntryName,
  listPeriodBoxes,
  moveMember,
  swapMembers,
  type Box,
  type League,
} from '../../../rules';
import { Button, Notice, Sheet } from '../../kit';
import { NameListSheet } from '../../players/NameListSheet';
import { BoxChoiceField } from '../BoxChoiceField';
import { listRankedMembers } from './memberItems';

interface MoveMemberSheetProps {
  league: League;
  entryId: string;
  /** The entry's current box. */
  box: Box;
}

/** Moves an entry during a period. A swap is offered first if a box would fall outside 4–8. */
export function MoveMemberSheet({ league, entryId, box }: MoveMemberSheetProps): ReactElement {
  const runCommand = useCommand(league);
  const openSheet = useOpenSheet();
  const { close } = useCurrentSheet();
  const [targetId, setTargetId] = useState<string>();
  const otherBoxes = listPeriodBoxes(league).filter(({ id }) => id !== box.id);
  const target = otherBoxes.find(({ id }) => id === targetId);
  const sizeError =
    target &&
    getBoxSizeError(league, [
      { ...box, entryIds: box.entryIds.filter((id) => id !== entryId) },
      { ...target, entryIds: [...target.entryIds, entryId] },
    ]);

  async function moveToBox({ id }: Box): Promise<void> {
    if (await runCommand(moveMember, { entryId, boxId: id })) close();
  }

  async function swapWithEntry(otherEntryId: string): Promise<boolean> {
    const isSaved = await runCommand(swapMembers, { entryId, otherEntryId });
    if (isSaved) close();
    return isSaved;
  }

  function startSwap({ entryIds }: Box): void {
    openSheet(
      <NameListSheet
        title="Swap with whom?"
        items={listRankedMembers(league).filter(({ id }) => entryIds.includes(id))}
        onSelect={({ id }) => swapWithEntry(id)}
      />,
    );
  }

  function renderButtons(chosenBox: Box): ReactElement {
    return sizeError ? (
      <>
        <Button label="Swap instead" onPress={() => startSwap(chosenBox)} />
        <Button label="Move anyway" variant="secondary" onPress={() => moveToBox(chosenBox)} />
      </>
    ) : (
      <>
        <Button label={`Move to ${chosenBox.name}`} onPress={() => moveToBox(chosenBox)} />
        <Button label="Swap instead" variant="secondary" onPress={() => startSwap(chosenBox)} />
      </>
    );
  }

  const title = `Move ${getEntryName(league, entryId)}`;
  if (otherBoxes.length === 0) {
    return (
      <Sheet title={title}>
        <Notice message="This league has only one box, so there is nowhere to move to." />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} footer={target && renderButtons(target)}>
      <BoxChoiceField
        label={`From ${box.name} to`}
        boxes={otherBoxes}
        boxId={targetId}
        onChange={setTargetId}
      />
      {sizeError !== undefined && (
        <Notice tone="warning" message={`${sizeError} A swap keeps both sizes.`} />
      )}
    </Sheet>
  );
}
