import { range, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { getScoreUnits, SIDES, type Side, type Sport } from '../../rules';
import { Column } from '../kit';
import { ScoreKeypad } from './ScoreKeypad';
import { parseSet, updateSet, type ScoreForm } from './scoreForm';

const COLUMN_COUNT = 7;
const KEY_COUNT = 14;

interface TimedPickerProps {
  form: ScoreForm;
  sport: Sport;
  sideNames: Record<Side, string>;
  onChange: (form: ScoreForm) => void;
}

/** The usual scores of a timed match for each side. A higher score is typed. */
export function TimedPicker({ form, sport, sideNames, onChange }: TimedPickerProps): ReactElement {
  return (
    <Column>
      {SIDES.map((side) => (
        <ScoreKeypad
          key={side}
          label={`${upperFirst(getScoreUnits(sport).games)} to ${sideNames[side]}`}
          columnCount={COLUMN_COUNT}
          keys={range(KEY_COUNT).map((count) => ({
            label: String(count),
            selected: parseSet(form, 0)[side] === count,
            onPress: () => onChange(updateSet(form, 0, { [side]: String(count) })),
          }))}
        />
      ))}
    </Column>
  );
}
