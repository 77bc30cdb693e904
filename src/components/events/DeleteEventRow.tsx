import type { ReactElement } from 'react';

import type { EventSummary } from '../../rules';
import { ListRow, navigateBack } from '../kit';
import { useDeleteEvent } from './useDeleteEvent';

export function DeleteEventRow({ event }: { event: EventSummary }): ReactElement {
  const deleteEvent = useDeleteEvent(event);

  async function deleteAndLeave(): Promise<void> {
    if (await deleteEvent()) navigateBack();
  }

  return (
    <ListRow icon="trash-outline" tone="danger" title="Delete event" onPress={deleteAndLeave} />
  );
}
