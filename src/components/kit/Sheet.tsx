import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/theme';
import { useConfirmation } from '../../contexts/ConfirmContext';
import { IsSheetOpenContext, useCurrentSheet } from '../../contexts/SheetContext';
import { createStylesHook } from '../../hooks/useTheme';
import type { Warning } from '../../rules';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ANIMATION_MS = 180;

const DISCARD_WARNING: Warning = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  destructive: true,
};

interface SheetProps {
  title: string;
  /** The main button, pinned below the body. */
  footer?: ReactNode;
  /** Asks before the close button, the backdrop or Android's back button dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** Takes the full height and leaves scrolling to the body, for a body that is a `ListPage`. */
  fullHeight?: boolean;
  /** Fixes the body's height and leaves scrolling to the body. */
  bodyHeight?: number;
  onDismiss?: () => void;
  children: ReactNode;
}

/** A bottom sheet. Show a component that renders one with `useOpenSheet`. */
export function Sheet({
  title,
  footer,
  hasUnsavedChanges,
  fullHeight,
  bodyHeight,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isOpen = useContext(IsSheetOpenContext);
  const { close, unmount } = useCurrentSheet();
  const requestConfirmation = useConfirmation();
  // The second tap of a double tap lands on the backdrop while the sheet is still opening.
  const [isShown, setIsShown] = useState(false);

  async function dismissSheet(): Promise<void> {
    if (!isOpen) return;
    if (hasUnsavedChanges && !(await requestConfirmation(DISCARD_WARNING))) return;
    onDismiss?.();
    close();
  }

  return (
    // Without coverScreen there is no native modal, so sheets can stack and toasts show above them.
    <Modal
      coverScreen={false}
      isVisible={isOpen}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={isShown ? dismissSheet : undefined}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={dismissSheet}
      onModalShow={() => setIsShown(true)}
      onModalHide={unmount}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <View
          role="dialog"
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.sheet,
            fullHeight && styles.fullHeight,
            !isOpen && styles.closing,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="title" fill>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="text" onPress={dismissSheet} />
          </Row>
          {fullHeight || bodyHeight ? (
            <View style={fullHeight ? styles.listBody : { height: bodyHeight }}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: palette.card,
  },
  fullHeight: { flex: 1 },
  closing: { pointerEvents: 'none' },
  header: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  listBody: { flex: 1, backgroundColor: palette.background },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
