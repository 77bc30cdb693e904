import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import {
  FONTS,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  TEXT_STYLES,
} from '../../constants/theme';
import { useCooldown } from '../../hooks/useCooldown';
import { useExclusivePress, type PressHandler } from '../../hooks/useExclusivePress';
import { usePalette } from '../../hooks/useTheme';
import type { IconName } from './Icon';

/** A second press this soon is ignored, because by then the button may stand for the next action. */
const DOUBLE_TAP_INTERVAL_MS = 350;

const PAPER_MODES = { primary: 'contained', secondary: 'outlined', text: 'text' } as const;

export interface ButtonProps {
  label: string;
  /** Return the promise of an asynchronous action, so that a double tap runs it once. */
  onPress: PressHandler;
  variant?: keyof typeof PAPER_MODES;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner while `onPress` runs. It is painted first, in case `onPress` blocks. */
  showsProgress?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  destructive,
  fill,
  icon,
  showsProgress,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const [isRunning, setIsRunning] = useState(false);
  const [isCoolingDown, startCooldown] = useCooldown(DOUBLE_TAP_INTERVAL_MS);

  function runWithProgress(): Promise<unknown> {
    setIsRunning(true);
    return waitForPaint()
      .then(onPress)
      .finally(() => setIsRunning(false));
  }

  const runAction = useExclusivePress(showsProgress ? runWithProgress : onPress);

  function handlePress(): void {
    startCooldown();
    runAction();
  }

  const accentColor = destructive ? palette.danger : palette.primary;
  return (
    <PaperButton
      {...props}
      mode={PAPER_MODES[variant]}
      compact={variant === 'text'}
      onPress={handlePress}
      icon={isRunning ? renderSpinner : icon}
      buttonColor={variant === 'primary' ? accentColor : undefined}
      textColor={variant === 'primary' ? palette.onPrimary : accentColor}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.button, fill && styles.fill, isCoolingDown && styles.inert]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

/** The platform's own spinner, which keeps turning while JavaScript is busy. */
function renderSpinner({ color }: { color: string }): ReactElement {
  return <ActivityIndicator aria-hidden color={color} />;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.lg },
  fill: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { ...TEXT_STYLES.body, fontFamily: FONTS.semibold },
});
