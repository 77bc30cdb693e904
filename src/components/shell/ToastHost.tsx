import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/theme';
import { ToastContext, type Toasts } from '../../contexts/ToastContext';
import { Icon, Row, Text } from '../kit';

const DURATION_MS = 6000;

/** Clears the tab bar and the pinned buttons of screens and sheets. */
const BOTTOM_OFFSET = 76;

interface Toast {
  key: number;
  message: string;
  isError: boolean;
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [latestToast, setToast] = useState<Toast>();
  // The change that a toast announces is painted first.
  const toast = useDeferredValue(latestToast);

  const toasts = useMemo((): Toasts => {
    function showToast(message: string, isError: boolean): void {
      setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, isError }));
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showMessage: (message) => showToast(message, false),
      showError: (message) => showToast(message, true),
      hideToast: () => setToast(undefined),
    };
  }, []);

  return (
    <ToastContext value={toasts}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <View style={styles.area}>
            <Snackbar
              key={toast.key}
              testID="toast"
              visible
              duration={DURATION_MS}
              onDismiss={toasts.hideToast}
              wrapperStyle={styles.wrapper}
              style={styles.toast}
            >
              <Row>
                <Icon
                  name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
                  color={toast.isError ? 'onChrome' : 'mint'}
                />
                <Text variant="small" weight="medium" color="onChrome" fill>
                  {toast.message}
                </Text>
              </Row>
            </Snackbar>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  area: { flex: 1, alignItems: 'center' },
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: SPACING.md, borderRadius: RADII.lg, pointerEvents: 'none' },
});
