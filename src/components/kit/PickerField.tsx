import type { ReactElement } from 'react';
import { enGB, registerTranslation } from 'react-native-paper-dates';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const PICKER_LOCALE = 'en-GB';
registerTranslation(PICKER_LOCALE, enGB);

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  text: string;
  onPress: () => void;
}

/** A field that shows its value as text and opens a picker. */
export function PickerField({ icon, text, onPress, ...field }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${text}`} onPress={onPress} style={styles.button}>
        <Icon name={icon} />
        <Text fill>{text}</Text>
      </Touchable>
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
