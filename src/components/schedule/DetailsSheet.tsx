import { isEqual, pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  editDetails,
  getDayTimesError,
  getNameError,
  normalizeName,
  type DayDetails,
  type ScheduledEvent,
} from '../../rules';
import { Button, Notice, Sheet, TextField } from '../kit';
import { DayTimesFields } from './DayTimesFields';

export function DetailsSheet({ event }: { event: ScheduledEvent }): ReactElement {
  const runCommand = useCommand(event);
  const { close } = useCurrentSheet();
  const savedDetails: DayDetails = pick(event, [
    'name',
    'date',
    'startTime',
    'finishTime',
    'avgMatchMin',
  ]);
  const [details, setDetails] = useState(savedDetails);
  const nameError = getNameError(normalizeName(details.name));
  const timesError = getDayTimesError(details);

  async function saveDetails(): Promise<void> {
    if (await runCommand(editDetails, details)) close();
  }

  return (
    <Sheet
      title="Name and times"
      hasUnsavedChanges={!isEqual(details, savedDetails)}
      footer={
        <Button label="Save" disabled={Boolean(nameError ?? timesError)} onPress={saveDetails} />
      }
    >
      <TextField
        label="Event name"
        value={details.name}
        onChangeText={(name) => setDetails({ ...details, name })}
        error={nameError}
        autoCapitalize="words"
      />
      <DayTimesFields
        value={details}
        onChange={(fields) => setDetails({ ...details, ...fields })}
      />
      {timesError !== undefined && <Notice tone="danger" message={timesError} />}
    </Sheet>
  );
}
