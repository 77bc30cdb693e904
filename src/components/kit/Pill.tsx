import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'primary', icon }: PillProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: palette[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
