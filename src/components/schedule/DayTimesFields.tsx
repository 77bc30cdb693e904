import type { ReactElement } from 'react';

import { MAX_MATCH_MINUTES, MIN_MATCH_MINUTES, type DayTimes, type IsoDate } from '../../rules';
import { Column, DateField, Row, Stepper, TimeField } from '../kit';

type DayFields = DayTimes & { date: IsoDate };

interface DayTimesFieldsProps {
  value: DayFields;
  onChange: (fields: Partial<DayFields>) => void;
}

export function DayTimesFields({ value, onChange }: DayTimesFieldsProps): ReactElement {
  return (
    <Column gap="md">
      <DateField label="Date" value={value.date} onChange={(date) => onChange({ date })} />
      <Row gap="md" alignTop>
        <TimeField
          fill
          label="Start"
          value={value.startTime}
          onChange={(startTime) => onChange({ startTime })}
        />
        <TimeField
          fill
          label="Finish"
          hint={value.finishTime < value.startTime ? 'The next day' : undefined}
          value={value.finishTime}
          onChange={(finishTime) => onChange({ finishTime })}
        />
      </Row>
      <Stepper
        label="Minutes a match"
        hint="On average, with the changeover"
        value={value.avgMatchMin}
        min={MIN_MATCH_MINUTES}
        max={MAX_MATCH_MINUTES}
        step={5}
        onChange={(avgMatchMin) => onChange({ avgMatchMin })}
      />
    </Column>
  );
}
