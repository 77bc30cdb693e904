import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useClub } from '../../contexts/ClubContext';
import { useCurrentSheet } from '../../contexts/SheetContext';
import { useRoster } from '../../hooks/useRoster';
import { useExclusivePress } from '../../hooks/useExclusivePress';
import { useSave } from '../../hooks/useSave';
import {
  GENDER_LABELS,
  getNameError,
  MAX_LEVEL,
  normalizeName,
  parseLevel,
  parseRating,
  toSearchKey,
  type Gender,
  type Player,
} from '../../rules';
import { Button, ChoiceField, Notice, Row, Sheet, TextField, toOptions } from '../kit';
import { RemovePlayerButton } from './RemovePlayerButton';

interface PlayerForm {
  name: string;
  gender?: Gender;
  level: string;
  rating: string;
}

interface PlayerFormSheetProps {
  /** The player to edit. Without one, the sheet adds players. */
  player?: Player;
  initialName?: string;
  initialGender?: Gender;
  /** Keeps the sheet open after adding, ready for the next player. */
  addsSeveral?: boolean;
  onAdded?: (player: Player) => void;
}

export function PlayerFormSheet({
  player,
  initialName = '',
  initialGender,
  addsSeveral,
  onAdded,
}: PlayerFormSheetProps): ReactElement {
  const club = useClub();
  const saveWrite = useSave();
  const { close } = useCurrentSheet();
  const otherNameKeys = useOtherNameKeys(player);
  const [savedForm, setSavedForm] = useState<PlayerForm>({
    name: player?.name ?? initialName,
    gender: player?.gender ?? initialGender,
    level: String(player?.level ?? ''),
    rating: String(player?.rating ?? ''),
  });
  const [form, setForm] = useState(savedForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [addedName, setAddedName] = useState<string>();

  const name = normalizeName(form.name);
  const level = parseLevel(form.level);
  const rating = parseRating(form.rating);
  const errors = {
    name: getNameError(name),
    gender: form.gender ? undefined : 'Choose a gender.',
    level: level.error,
    rating: rating.error,
  };
  const hasUnsavedChanges = !isEqual(form, savedForm);
  const shownErrors = isSubmitted ? errors : undefined;

  // The button and the keyboard's return key share one guard against a double submission.
  const submitForm = useExclusivePress(async () => {
    const { gender } = form;
    setIsSubmitted(true);
    if (!gender || Object.values(errors).some(Boolean)) return;

    const { createId, now } = club.createContext();
    const identity = player ?? { id: createId(), archived: false, createdAt: now };
    const savedPlayer = { ...identity, name, gender, level: level.value, rating: rating.value };
    if (!(await saveWrite(() => club.roster.savePlayers([savedPlayer])))) return;

    onAdded?.(savedPlayer);
    if (!addsSeveral) return close();
    const emptyForm = { name: '', gender, level: '', rating: '' };
    setSavedForm(emptyForm);
    setForm(emptyForm);
    setIsSubmitted(false);
    setAddedName(name);
  });

  return (
    <Sheet
      title={player ? 'Edit player' : 'New player'}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label={player ? 'Save' : 'Add player'} onPress={submitForm} />}
    >
      {addedName !== undefined && (
        <Notice
          tone="primary"
          message={`${addedName} is added. Add another, or close when done.`}
        />
      )}
      <TextField
        label="Name"
        value={form.name}
        onChangeText={(text) => setForm({ ...form, name: text })}
        error={shownErrors?.name}
        hint={
          !isSubmitted && otherNameKeys.has(toSearchKey(name))
            ? 'Another player already has this name.'
            : undefined
        }
        autoFocus={!player}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <ChoiceField
        label="Gender"
        options={toOptions(GENDER_LABELS)}
        value={form.gender}
        onChange={(gender) => setForm({ ...form, gender })}
        error={shownErrors?.gender}
      />
      <Row gap="md" alignTop>
        <TextField
          fill
          label="Level"
          hint={`Optional, 1 to ${MAX_LEVEL} (best)`}
          inputMode="numeric"
          value={form.level}
          onChangeText={(text) => setForm({ ...form, level: text })}
          error={shownErrors?.level}
        />
        <TextField
          fill
          label="Rating"
          hint="Optional, higher is better"
          inputMode="decimal"
          value={form.rating}
          onChangeText={(text) => setForm({ ...form, rating: text })}
          error={shownErrors?.rating}
        />
      </Row>
      {player && <RemovePlayerButton player={player} disabled={hasUnsavedChanges} onDone={close} />}
    </Sheet>
  );
}

function useOtherNameKeys(player: Player | undefined): Set<string> {
  const roster = useRoster() ?? [];
  return new Set(roster.filter(({ id }) => id !== player?.id).map(({ name }) => toSearchKey(name)));
}
