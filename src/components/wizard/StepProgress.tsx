import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Row } from '../kit';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.row}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingHorizontal: SPACING.md, paddingBottom: 12 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: palette.heroTrack },
  reached: { backgroundColor: palette.mint },
}));
