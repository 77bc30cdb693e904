import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, TEXT_STYLES, type ColorName } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  centered?: boolean;
  /** Takes the remaining width of a row, and wraps within it. */
  fill?: boolean;
  /** Gives every digit the same width, for columns of numbers. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  centered,
  fill,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        styles.base,
        { color: palette[color] },
        weight && { fontFamily: FONTS[weight] },
        centered && styles.centered,
        fill && styles.fill,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // The interface is in English, so a right-to-left name must not flip the line that it starts.
  base: { textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
