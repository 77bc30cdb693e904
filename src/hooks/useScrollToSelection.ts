import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** How much of the strip stays visible before the selected item. */
const LEADING_OFFSET = 96;

type RecordLayout<Value> = (value: Value, event: LayoutChangeEvent) => void;

/** Keeps the selected item of a horizontal strip in view. Each item reports its layout. */
export function useScrollToSelection<Value>(
  selectedValue: Value,
): [RefObject<ScrollView | null>, RecordLayout<Value>] {
  const scrollView = useRef<ScrollView>(null);
  const itemOffsets = useRef(new Map<Value, number>());

  useEffect(() => {
    scrollToItem(scrollView.current, itemOffsets.current.get(selectedValue));
  }, [selectedValue]);

  const recordLayout: RecordLayout<Value> = (value, { nativeEvent: { layout } }) => {
    itemOffsets.current.set(value, layout.x);
    if (value === selectedValue) scrollToItem(scrollView.current, layout.x);
  };
  return [scrollView, recordLayout];
}

function scrollToItem(scrollView: ScrollView | null, itemOffset: number | undefined): void {
  if (itemOffset !== undefined)
    scrollView?.scrollTo({ x: Math.max(0, itemOffset - LEADING_OFFSET) });
}
