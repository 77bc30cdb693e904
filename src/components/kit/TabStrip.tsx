import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useScrollToSelection } from '../../hooks/useScrollToSelection';
import { usePalette } from '../../hooks/useTheme';
import type { Option } from './ChoiceField';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  header: { selected: 'mint', unselected: 'onChromeMuted' },
  body: { selected: 'primary', unselected: 'textMuted' },
} as const;

interface TabStripProps<Value> {
  /** Read by screen readers. */
  label: string;
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANT_COLORS;
}

/** Underlined tabs that share the width, and scroll when they do not fit. */
export function TabStrip<Value extends string | number>({
  label,
  tabs,
  value,
  onChange,
  variant = 'body',
}: TabStripProps<Value>): ReactElement {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  const [scrollView, recordLayout] = useScrollToSelection(value);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.grow}
    >
      <Row gap="none" role="tablist" aria-label={label} style={[styles.grow, styles.tabs]}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={(event) => recordLayout(tab.value, event)}
              style={[styles.tab, isSelected && { borderBottomColor: palette[colors.selected] }]}
            >
              <Text
                variant="small"
                weight="semibold"
                color={isSelected ? colors.selected : colors.unselected}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {tab.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  tabs: { paddingHorizontal: SPACING.xs },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
