import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADII, SPACING, TONES, type Tone } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';

interface CardProps {
  children: ReactNode;
  /** Colours the left edge. */
  tone?: Tone;
  /** Removes the padding and the gaps, for a card of list rows. */
  flush?: boolean;
  /** Uses the inset colour, for a card inside a sheet or another card. */
  inset?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, flush, inset, testID, style }: CardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const contentStyle = [
    styles.content,
    !flush && styles.padded,
    tone && [styles.edge, { borderLeftColor: palette[TONES[tone].foreground] }],
  ];
  return (
    <Surface
      mode="flat"
      elevation={0}
      testID={testID}
      style={[styles.card, inset ? styles.inset : styles.raised, style]}
    >
      <View style={contentStyle}>{children}</View>
    </Surface>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { borderRadius: RADII.lg },
  raised: { backgroundColor: palette.card, boxShadow: `0 2px 10px ${palette.shadow}` },
  inset: { backgroundColor: palette.inset },
  content: { borderRadius: RADII.lg, overflow: 'hidden' },
  padded: { padding: SPACING.md, gap: 12 },
  edge: { borderLeftWidth: 4 },
}));
