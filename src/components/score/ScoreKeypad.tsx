import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Column, Row, Text, Touchable } from '../kit';

export interface ScoreKey {
  label: string;
  selected: boolean;
  onPress: () => void;
}

interface ScoreKeypadProps {
  label: string;
  keys: ScoreKey[];
  columnCount: number;
}

export function ScoreKeypad({ label, keys, columnCount }: ScoreKeypadProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
      <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.keypad}>
        {keys.map((key) => (
          <Touchable
            key={key.label}
            role="radio"
            aria-checked={key.selected}
            onPress={key.onPress}
            // Rounded down, so that a full row never wraps.
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View style={[styles.key, key.selected && styles.selectedKey]}>
              <Text
                variant="small"
                weight="semibold"
                color={key.selected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {key.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  keypad: { marginHorizontal: -6 },
  cell: { padding: 2 },
  key: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  selectedKey: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
