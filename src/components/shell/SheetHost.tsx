import { useCallback, useMemo, useRef, useState } from 'react';
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConfirmContext, type RequestConfirmation } from '../../contexts/ConfirmContext';
import {
  CurrentSheetContext,
  IsSheetOpenContext,
  OpenSheetContext,
  type CurrentSheet,
  type OpenSheet,
} from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { ConfirmSheet } from './ConfirmSheet';

interface StackedSheet {
  key: number;
  element: ReactElement;
  isOpen: boolean;
}

/** Renders the stack of sheets above the screens. Screen readers reach only the top layer. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<StackedSheet[]>([]);
  const { hideToast } = useToasts();
  const lastKey = useRef(0);
  const topSheet = sheets.filter((sheet) => sheet.isOpen).at(-1);

  const openSheet = useCallback<OpenSheet>(
    (element) => {
      Keyboard.dismiss();
      hideToast();
      lastKey.current += 1;
      const sheet = { key: lastKey.current, element, isOpen: true };
      setSheets((stack) => (isDuplicate(element, stack.at(-1)) ? stack : [...stack, sheet]));
    },
    [hideToast],
  );

  const requestConfirmation = useCallback<RequestConfirmation>(
    (warning) =>
      new Promise((resolve) => openSheet(<ConfirmSheet warning={warning} onAnswer={resolve} />)),
    [openSheet],
  );

  return (
    <OpenSheetContext value={openSheet}>
      <ConfirmContext value={requestConfirmation}>
        <View collapsable={false} aria-hidden={topSheet !== undefined} style={styles.screens}>
          {children}
        </View>
        {sheets.map((sheet) => (
          <SheetLayer
            key={sheet.key}
            sheet={sheet}
            isTop={sheet === topSheet}
            setSheets={setSheets}
          />
        ))}
      </ConfirmContext>
    </OpenSheetContext>
  );
}

/** Whether `element` repeats the open sheet `top`, as after a double tap. */
function isDuplicate(element: ReactElement, top: StackedSheet | undefined): boolean {
  const getTitle = ({ props }: ReactElement): unknown => (props as { title?: string }).title;
  return (
    top?.isOpen === true &&
    top.element.type === element.type &&
    getTitle(top.element) === getTitle(element)
  );
}

interface SheetLayerProps {
  sheet: StackedSheet;
  isTop: boolean;
  setSheets: Dispatch<SetStateAction<StackedSheet[]>>;
}

function SheetLayer({
  sheet: { key, element, isOpen },
  isTop,
  setSheets,
}: SheetLayerProps): ReactElement {
  const currentSheet = useMemo(
    (): CurrentSheet => ({
      close: () =>
        setSheets((stack) =>
          stack.map((sheet) => (sheet.key === key ? { ...sheet, isOpen: false } : sheet)),
        ),
      unmount: () => setSheets((stack) => stack.filter((sheet) => sheet.key !== key)),
    }),
    [key, setSheets],
  );
  return (
    <View collapsable={false} aria-hidden={!isTop} style={StyleSheet.absoluteFill}>
      <CurrentSheetContext value={currentSheet}>
        <IsSheetOpenContext value={isOpen}>{element}</IsSheetOpenContext>
      </CurrentSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
