// Date and time fields, each of which opens a picker.
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import {
  formatDate,
  formatTime,
  toIsoDate,
  toTimestamp,
  type ClockTime,
  type IsoDate,
} from '../../rules';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

interface DateFieldProps extends FieldProps {
  value: IsoDate;
  minDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({ value, minDate, onChange, ...field }: DateFieldProps): ReactElement {
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      text={formatDate(value)}
      renderPicker={(closePicker) => (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label={field.label}
          saveLabel="Done"
          startWeekOnMonday
          inputEnabled={false}
          date={new Date(toTimestamp(value))}
          validRange={minDate ? { startDate: new Date(toTimestamp(minDate)) } : undefined}
          onDismiss={closePicker}
          onConfirm={({ date }) => {
            if (date) onChange(toIsoDate(date));
            closePicker();
          }}
        />
      )}
    />
  );
}

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const [hours, minutes] = value.split(':').map(Number);
  return (
    <PickerField
      {...field}
      icon="time-outline"
      text={value}
      renderPicker={(closePicker) => (
        <TimePickerModal
          visible
          use24HourClock
          locale={LOCALE}
          label={field.label}
          confirmLabel="Done"
          keyboardIcon="keypad-outline"
          clockIcon="time-outline"
          hours={hours}
          minutes={minutes}
          onDismiss={closePicker}
          onConfirm={(time) => {
            onChange(formatTime(new Date(2000, 0, 1, time.hours, time.minutes)));
            closePicker();
          }}
        />
      )}
    />
  );
}

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  text: string;
  renderPicker: (closePicker: () => void) => ReactNode;
}

function PickerField({ icon, text, renderPicker, ...field }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name={icon} />
        <Text fill>{text}</Text>
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
