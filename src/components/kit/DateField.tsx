import type { ReactElement } from 'react';
import { Calendar } from 'react-native-paper-dates';

import { useCurrentSheet, useOpenSheet } from '../../contexts/SheetContext';
import { formatDate, toIsoDate, toTimestamp, type IsoDate } from '../../rules';
import type { FieldProps } from './Field';
import { PICKER_LOCALE, PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Enough for a month that spans six weeks. */
const CALENDAR_HEIGHT = 440;

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  minDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({ value, minDate, onChange, ...field }: DateFieldProps): ReactElement {
  const openSheet = useOpenSheet();
  const calendar = (
    <CalendarSheet label={field.label} value={value} minDate={minDate} onChange={onChange} />
  );
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      text={formatDate(value)}
      onPress={() => openSheet(calendar)}
    />
  );
}

function CalendarSheet({ label, value, minDate, onChange }: DateFieldProps): ReactElement {
  const { close } = useCurrentSheet();
  return (
    <Sheet title={label} bodyHeight={CALENDAR_HEIGHT}>
      <Calendar
        mode="single"
        locale={PICKER_LOCALE}
        startWeekOnMonday
        date={new Date(toTimestamp(value))}
        validRange={minDate ? { startDate: new Date(toTimestamp(minDate)) } : undefined}
        onChange={({ date }) => {
          if (date) onChange(toIsoDate(date));
          close();
        }}
      />
    </Sheet>
  );
}
