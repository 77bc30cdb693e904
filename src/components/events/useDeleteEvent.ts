import { useClub } from '../../contexts/ClubContext';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { useSave } from '../../hooks/useSave';
import type { EventSummary } from '../../rules';

/** Returns a function that asks, deletes the event and resolves to whether it did. */
export function useDeleteEvent(event: EventSummary): () => Promise<boolean> {
  const { events } = useClub();
  const saveWrite = useSave();
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this event?',
      message: `${event.name} and all its results will be deleted for good. Its players stay on the roster.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    return isConfirmed && saveWrite(() => events.deleteEvent(event.id));
  };
}
