import type { ComponentProps, ReactElement } from 'react';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { Field, type FieldProps } from './Field';

type InputProps = Omit<ComponentProps<typeof PaperTextInput>, 'label'>;

/** An input with no visible label. Give it an `aria-label`. */
export function TextInput({ style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <PaperTextInput
      mode="outlined"
      dense
      autoCorrect={false}
      placeholderTextColor={palette.textMuted}
      outlineStyle={styles.outline}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  fill,
  ...input
}: FieldProps & Omit<InputProps, 'error'>): ReactElement {
  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <TextInput aria-label={label} error={error !== undefined} {...input} />
    </Field>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: { minHeight: MIN_TOUCH_SIZE, backgroundColor: palette.card },
  outline: { borderRadius: RADII.md },
}));
