import { useState, type ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  editLeagueDetails,
  getLatestPeriod,
  getNameError,
  getPeriodName,
  normalizeName,
  type League,
} from '../../rules';
import { Button, DateField, Sheet, TextField } from '../kit';

export function LeagueDetailsSheet({ league }: { league: League }): ReactElement {
  const runCommand = useCommand(league);
  const { close } = useCurrentSheet();
  const period = getLatestPeriod(league);
  const [name, setName] = useState(league.name);
  const [end, setEnd] = useState(period.end);
  const nameError = getNameError(normalizeName(name));

  async function saveDetails(): Promise<void> {
    if (await runCommand(editLeagueDetails, { name, end })) close();
  }

  return (
    <Sheet
      title="Name and end date"
      hasUnsavedChanges={name !== league.name || end !== period.end}
      footer={<Button label="Save" disabled={nameError !== undefined} onPress={saveDetails} />}
    >
      <TextField
        label="League name"
        value={name}
        onChangeText={setName}
        error={nameError}
        autoCapitalize="words"
      />
      <DateField
        label={`${getPeriodName(period.index)} ends`}
        value={end}
        minDate={period.start}
        onChange={setEnd}
      />
    </Sheet>
  );
}
