import type { ReactElement } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useSave } from '../../hooks/useSave';
import type { Player, Warning } from '../../rules';
import { Button } from '../kit';

interface RemovePlayerButtonProps {
  player: Player;
  disabled: boolean;
  onDone: () => void;
}

/** Deletes a player, archives one who is in an event, or restores one who is archived. */
export function RemovePlayerButton({
  player,
  disabled,
  onDone,
}: RemovePlayerButtonProps): ReactElement {
  const { roster } = useClub();
  const saveWrite = useSave();
  const requestConfirmation = useConfirmation();

  async function setArchived(archived: boolean): Promise<void> {
    if (await saveWrite(() => roster.savePlayers([{ ...player, archived }]))) onDone();
  }

  async function removePlayer(): Promise<void> {
    const isUsed = await roster.isPlayerUsed(player.id);
    if (!(await requestConfirmation(createRemovalWarning(player, isUsed)))) return;
    if (isUsed) await setArchived(true);
    else if (await saveWrite(() => roster.deletePlayer(player.id))) onDone();
  }

  return player.archived ? (
    <Button
      label="Restore to the roster"
      variant="secondary"
      icon="arrow-undo-outline"
      disabled={disabled}
      onPress={() => setArchived(false)}
    />
  ) : (
    <Button
      label="Delete or archive"
      variant="text"
      icon="trash-outline"
      destructive
      disabled={disabled}
      onPress={removePlayer}
    />
  );
}

function createRemovalWarning({ name }: Player, isUsed: boolean): Warning {
  if (!isUsed) {
    return {
      title: 'Delete this player?',
      message: `${name} will be deleted for good.`,
      confirmLabel: 'Delete',
      destructive: true,
    };
  }
  return {
    title: 'Archive this player?',
    message: `${name} is in an event, so cannot be deleted. Archiving keeps their results and hides them from new events. You can restore them at any time.`,
    confirmLabel: 'Archive',
  };
}
