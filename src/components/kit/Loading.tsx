import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export function Loading(): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      size="large"
      color={palette.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { margin: SPACING.xxl } });
