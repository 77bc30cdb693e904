import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS, MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. A screen without one is a tab, whose bar covers the bottom inset. */
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** A `TabStrip` or a progress bar at the foot of the header. */
  headerAccessory?: ReactNode;
  /** Buttons pinned below the body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Returns to the previous screen, or to Events if the app was opened on this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  headerAccessory,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={onBack ? -insets.bottom : 0}
      style={styles.screen}
    >
      <LinearGradient colors={GRADIENTS.header} style={[sideInsets, { paddingTop: insets.top }]}>
        <Row gap="none" style={[styles.titleBar, !onBack && styles.titleBarWithoutBack]}>
          {onBack && (
            <IconButton icon="chevron-back" label="Back" color="onChrome" onPress={onBack} />
          )}
          <Column gap="none" fill>
            <Text
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              color="onChrome"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text
                variant="caption"
                color="onChromeMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        {headerAccessory}
      </LinearGradient>
      <View style={[styles.body, sideInsets]}>{children}</View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          sideInsets,
          onBack && { paddingBottom: insets.bottom },
        ]}
      >
        {footer ? <Column style={styles.footerContent}>{footer}</Column> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  titleBar: { minHeight: 60, paddingHorizontal: SPACING.xs },
  titleBarWithoutBack: { paddingLeft: SPACING.md },
  body: { flex: 1 },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  footerContent: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
}));
