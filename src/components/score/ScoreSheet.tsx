import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import {
  getOppositeSide,
  MATCH_FORMATS,
  validateScore,
  type MatchDetails,
  type Score,
  type Sport,
} from '../../rules';
import { Button, ChoiceField, Field, Notice, Sheet, SwitchRow, toOptions } from '../kit';
import { Scoreboard } from './Scoreboard';
import { createScoreForm, getWinner, toScore, type Ending, type ScoreForm } from './scoreForm';
import { SetPicker } from './SetPicker';
import { TiebreakFields } from './TiebreakFields';
import { TimedPicker } from './TimedPicker';

const ENDING_LABELS: Record<Ending, string> = {
  done: 'Played',
  retired: 'Retired',
  walkover: 'Walkover',
  doubleWalkover: 'Neither turned up',
};

interface ScoreSheetProps {
  details: MatchDetails;
  sport: Sport;
  /** The result being corrected. */
  savedScore?: Score;
  /** Makes a walkover or retirement ask whether that side is out of the whole event. */
  canWithdraw?: boolean;
  /** Whether the side that lost `savedScore` by walkover or retirement is out of the event. */
  isLoserWithdrawn?: boolean;
  /** The sheet closes if a handler resolves to true, and otherwise keeps the edit. */
  onSave: (score: Score, withdrawLoser: boolean) => Promise<boolean>;
  onClear?: () => Promise<boolean>;
}

/** Score entry for every kind of event. */
export function ScoreSheet({
  details,
  sport,
  savedScore,
  canWithdraw,
  isLoserWithdrawn,
  onSave,
  onClear,
}: ScoreSheetProps): ReactElement {
  const { title, sideNames, format } = details;
  const { close } = useCurrentSheet();
  const [initialForm] = useState(() => createScoreForm(format, savedScore));
  const [form, setForm] = useState(initialForm);
  const [withdrawChoice, setWithdrawChoice] = useState(isLoserWithdrawn);
  const [error, setError] = useState<string>();

  const winner = getWinner(form);
  const hasSets = form.ending !== 'doubleWalkover';
  const isWithdrawalOffered = canWithdraw === true && form.ending !== 'done';
  const withdrawLoser = isWithdrawalOffered && (withdrawChoice ?? form.ending !== 'retired');

  function changeForm(nextForm: ScoreForm): void {
    setForm(nextForm);
    setError(undefined);
  }

  async function saveScore(): Promise<void> {
    const message = getFormError(form, details);
    setError(message);
    if (!message && (await onSave(toScore(form), withdrawLoser))) close();
  }

  async function clearScore(): Promise<void> {
    if (await onClear?.()) close();
  }

  return (
    <Sheet
      title={savedScore ? 'Correct the score' : 'Enter the score'}
      hasUnsavedChanges={!isEqual(form.sets, initialForm.sets)}
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={error} />}
          <Button label="Save" onPress={saveScore} />
        </>
      }
    >
      {hasSets && (
        <Field label={`${title} · ${MATCH_FORMATS[format].label}`} hint={getHint(form, details)}>
          <Scoreboard form={form} sideNames={sideNames} onChange={changeForm} />
        </Field>
      )}
      {form.ending === 'done' && format === 'timed' && (
        <TimedPicker form={form} sport={sport} sideNames={sideNames} onChange={changeForm} />
      )}
      {(form.ending === 'done' || form.ending === 'retired') && format !== 'timed' && winner && (
        <SetPicker form={form} winner={winner} sideNames={sideNames} onChange={changeForm} />
      )}
      {hasSets && <TiebreakFields form={form} onChange={changeForm} />}
      <ChoiceField
        label="How it ended"
        hint={
          hasSets ? undefined : `No winner: neither ${sideNames.a} nor ${sideNames.b} turned up.`
        }
        options={toOptions(ENDING_LABELS)}
        value={form.ending}
        onChange={(ending) => changeForm({ ...form, ending, selectedWinner: winner })}
      />
      {isWithdrawalOffered && (winner || !hasSets) && (
        <SwitchRow
          label="Out of the whole event"
          hint={`${hasSets && winner ? sideNames[getOppositeSide(winner)] : 'Both sides'} will not be called to a court again.`}
          value={withdrawLoser}
          onChange={setWithdrawChoice}
        />
      )}
      {savedScore && onClear && (
        <Button
          label="Clear this result"
          variant="text"
          icon="trash-outline"
          destructive
          onPress={clearScore}
        />
      )}
    </Sheet>
  );
}

function getFormError(form: ScoreForm, { sideNames, allowDraw }: MatchDetails): string | undefined {
  const score = toScore(form);
  const { ending, selectedWinner = score.winner } = form;
  if (ending === 'walkover' && !selectedWinner) return 'Choose who takes the match.';
  if (selectedWinner && score.winner && score.winner !== selectedWinner) {
    return `You tapped ${sideNames[selectedWinner]}, but this score is a win for ${sideNames[score.winner]}. Tap the real winner, and the score will follow.`;
  }
  return validateScore(form.format, score, allowDraw)?.message;
}

function getHint(form: ScoreForm, { sideNames }: MatchDetails): string | undefined {
  const winner = getWinner(form);
  if (form.ending === 'done')
    return winner || form.format === 'timed' ? undefined : 'Tap the winner, or type the score.';
  if (!winner) return 'Tap the side that takes the match.';
  const action = form.ending === 'retired' ? 'retired' : 'gave the walkover';
  return `${sideNames[getOppositeSide(winner)]} ${action}. Enter the score so far, if there is one.`;
}
