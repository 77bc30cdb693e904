import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import type { PressHandler } from '../../hooks/useExclusivePress';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: PressHandler;
  role?: 'radio' | 'checkbox';
  /** Draws a smaller pill in the same touch target, for a chip inside a list row. */
  compact?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  compact,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, compact && styles.compact, selected && styles.selected]}>
        <Text
          variant="small"
          weight={selected ? 'bold' : 'medium'}
          color={selected ? 'primary' : 'text'}
          centered
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.xl,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  compact: { minHeight: 34, paddingHorizontal: 12 },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
