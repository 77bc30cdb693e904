import { useState, type ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  getCourtNameError,
  proposeCourtName,
  saveCourt,
  setCourtAvailable,
  type Court,
  type ScheduledEvent,
} from '../../rules';
import { Button, Sheet, TextField } from '../kit';

interface CourtSheetProps {
  event: ScheduledEvent;
  /** The court to edit. Without one, the sheet adds a court. */
  court?: Court;
}

export function CourtSheet({ event, court }: CourtSheetProps): ReactElement {
  const runCommand = useCommand(event);
  const { close } = useCurrentSheet();
  const otherNames = event.courts.filter(({ id }) => id !== court?.id).map(({ name }) => name);
  const initialName = court?.name ?? proposeCourtName(otherNames);
  const [name, setName] = useState(initialName);
  const error = getCourtNameError(name, otherNames);

  async function saveName(): Promise<void> {
    if (await runCommand(saveCourt, { courtId: court?.id, name })) close();
  }

  async function toggleAvailable({ id, available }: Court): Promise<void> {
    if (await runCommand(setCourtAvailable, { courtId: id, available: !available })) close();
  }

  return (
    <Sheet
      title={court ? 'Edit court' : 'Add a court'}
      hasUnsavedChanges={name !== initialName}
      footer={
        <Button
          label={court ? 'Save' : 'Add court'}
          disabled={error !== undefined}
          onPress={saveName}
        />
      }
    >
      <TextField
        label="Court name"
        value={name}
        onChangeText={setName}
        error={error}
        autoCapitalize="words"
      />
      {court && (
        <Button
          variant="secondary"
          label={court.available ? 'Take out of use' : 'Put back in use'}
          destructive={court.available}
          onPress={() => toggleAvailable(court)}
        />
      )}
    </Sheet>
  );
}
