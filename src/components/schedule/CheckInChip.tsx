import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { getEntryName, setCheckedIn, type Entry, type ScheduledEvent } from '../../rules';
import { Chip } from '../kit';

export function CheckInChip({
  event,
  entry,
}: {
  event: ScheduledEvent;
  entry: Entry;
}): ReactElement {
  const runCommand = useCommand(event);
  return (
    <Chip
      compact
      role="checkbox"
      label={entry.checkedIn ? 'Here' : 'Not here'}
      accessibilityLabel={`${getEntryName(event, entry.id)} is here`}
      selected={entry.checkedIn}
      onPress={() => runCommand(setCheckedIn, { entryId: entry.id, checkedIn: !entry.checkedIn })}
    />
  );
}
