import { useState, type ReactElement } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import { formatTime, type ClockTime } from '../../rules';
import type { FieldProps } from './Field';
import { PICKER_LOCALE, PickerField } from './PickerField';

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value.split(':').map(Number);
  return (
    <>
      <PickerField {...field} icon="time-outline" text={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          label={field.label}
          confirmLabel="Done"
          keyboardIcon="keypad-outline"
          clockIcon="time-outline"
          hours={hours}
          minutes={minutes}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            onChange(formatTime(new Date(2000, 0, 1, time.hours, time.minutes)));
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
