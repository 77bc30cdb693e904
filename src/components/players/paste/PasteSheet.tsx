import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useClub } from '../../../contexts/ClubContext';
import { useCurrentSheet, useOpenSheet } from '../../../contexts/SheetContext';
import { createImportRow, matchRoster, readRoster, type Player } from '../../../rules';
import { Button, Sheet, Text, TextField } from '../../kit';
import { PreviewSheet, type PasteTarget } from './PreviewSheet';

const SINGLES_EXAMPLE = '1. Ann Reid\n2. Tom Bell\n3. Bea Shah';
const DOUBLES_EXAMPLE = '1. Ann Reid & Tom Bell\n2. Bea Shah & Raj Mehta';

interface PasteSheetProps {
  roster: Player[];
  /** The event that the pasted players enter. Without one, they only join the roster. */
  target?: PasteTarget;
}

export function PasteSheet({ roster, target }: PasteSheetProps): ReactElement {
  const { createContext } = useClub();
  const { close } = useCurrentSheet();
  const openSheet = useOpenSheet();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function openPreview(): void {
    const reading = readRoster(text);
    const [problem] = reading.problems;
    if (reading.players.length === 0) {
      // On a small phone the keyboard would cover the error below the field.
      Keyboard.dismiss();
      return setError(
        problem ? `Line ${problem.line}: ${problem.message}` : 'Paste or type at least one name.',
      );
    }
    const { createId } = createContext();
    const rows = matchRoster(reading.players, roster).map((match) =>
      createImportRow(match, createId(), target?.category),
    );
    openSheet(
      <PreviewSheet reading={reading} initialRows={rows} target={target} onSaved={close} />,
    );
  }

  // The organiser pastes with the field's own menu, because iOS prompts when an app reads the clipboard.
  return (
    <Sheet
      title="Paste players"
      hasUnsavedChanges={text.trim() !== ''}
      footer={<Button label="Check the list" showsProgress onPress={openPreview} />}
    >
      <Text color="textMuted">
        Copy a list from a chat, or cells from a spreadsheet, and paste it here.
      </Text>
      <TextField
        label="List of players"
        hint="From a spreadsheet, copy the headings too. Only name, gender, level and rating are read."
        placeholder={target?.discipline === 'doubles' ? DOUBLES_EXAMPLE : SINGLES_EXAMPLE}
        value={text}
        onChangeText={changeText}
        error={error}
        multiline
        autoCapitalize="words"
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { height: 180 } });
