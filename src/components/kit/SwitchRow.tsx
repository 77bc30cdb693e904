import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Row } from './Layout';
import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row gap="md">
      {/* The label enlarges the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowLabel title={label} description={hint} />
      </Pressable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
