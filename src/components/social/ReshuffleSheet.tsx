import { useState, type ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  formatRoundsFrom,
  getAt,
  listUnscoredRounds,
  listUnstartedRounds,
  reshuffleRounds,
  type Social,
} from '../../rules';
import { Button, ChoiceField, Sheet, Text } from '../kit';

/** Requires a social that has a round with no scores. */
export function ReshuffleSheet({ social }: { social: Social }): ReactElement {
  const runCommand = useCommand(social);
  const { close } = useCurrentSheet();
  const rounds = listUnscoredRounds(social);
  const defaultRound = listUnstartedRounds(social)[0] ?? getAt(rounds, 0);
  const [roundNumber, setRoundNumber] = useState(defaultRound.number);

  async function confirmReshuffle(): Promise<void> {
    if (await runCommand(reshuffleRounds, { roundNumber })) close();
  }

  return (
    <Sheet
      title="Reshuffle"
      footer={
        <Button
          showsProgress
          label={`Reshuffle ${formatRoundsFrom(social, roundNumber)}`}
          onPress={confirmReshuffle}
        />
      }
    >
      <Text color="textMuted">
        The matches are drawn again for everyone who is here. Recorded results stay as they are.
      </Text>
      {rounds.length > 1 && (
        <ChoiceField
          label="Starting from"
          options={rounds.map(({ number }) => ({ value: number, label: `Round ${number}` }))}
          value={roundNumber}
          onChange={setRoundNumber}
        />
      )}
    </Sheet>
  );
}
