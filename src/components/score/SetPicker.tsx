import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { getOppositeSide, getSetLabel, type SetScore, type Side } from '../../rules';
import { Column, TabStrip } from '../kit';
import { ScoreKeypad } from './ScoreKeypad';
import {
  countVisibleSets,
  findNextSetIndex,
  listSetChoices,
  parseSet,
  toSetText,
  updateSet,
  type ScoreForm,
} from './scoreForm';

const MAX_COLUMN_COUNT = 7;

interface SetPickerProps {
  form: ScoreForm;
  winner: Side;
  sideNames: Record<Side, string>;
  onChange: (form: ScoreForm) => void;
}

/** The legal scores of one set at a time, each with the match winner's games first. */
export function SetPicker({ form, winner, sideNames, onChange }: SetPickerProps): ReactElement {
  const [chosenSetIndex, setChosenSetIndex] = useState<number>();
  const setCount = countVisibleSets(form);
  const setIndex = Math.min(chosenSetIndex ?? findNextSetIndex(form), setCount - 1);
  const currentScore = parseSet(form, setIndex);

  function pickScore(score: SetScore): void {
    setChosenSetIndex(undefined);
    onChange(updateSet({ ...form, selectedWinner: winner }, setIndex, toSetText(score)));
  }

  return (
    <Column>
      {setCount > 1 && (
        <TabStrip
          label="Set to enter"
          tabs={range(setCount).map((index) => ({
            value: index,
            label: getSetLabel(form.format, index),
          }))}
          value={setIndex}
          onChange={setChosenSetIndex}
        />
      )}
      {listSetChoices(form, setIndex, winner).map(({ side, scores }) => (
        <ScoreKeypad
          key={side}
          label={`${getSetLabel(form.format, setIndex)} to ${sideNames[side]}`}
          // Scores in double figures need wider keys.
          columnCount={scores.length > MAX_COLUMN_COUNT ? MAX_COLUMN_COUNT - 1 : scores.length}
          keys={scores.map((score) => ({
            label: `${score[winner]}–${score[getOppositeSide(winner)]}`,
            selected: score.a === currentScore.a && score.b === currentScore.b,
            onPress: () => pickScore(score),
          }))}
        />
      ))}
    </Column>
  );
}
