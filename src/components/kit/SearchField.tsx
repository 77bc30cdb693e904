import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row style={styles.field}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
  },
}));
