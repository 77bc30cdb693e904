import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScrollToSelection } from '../../hooks/useScrollToSelection';
import { Chip } from './Chip';
import type { Option } from './ChoiceField';
import { Row } from './Layout';

interface ChipStripProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips, which scrolls when they do not fit. */
export function ChipStrip<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipStripProps<Value>): ReactElement {
  const [scrollView, recordLayout] = useScrollToSelection(value);
  return (
    <ScrollView ref={scrollView} horizontal showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <View key={option.value} onLayout={(event) => recordLayout(option.value, event)}>
            <Chip
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: SPACING.md } });
