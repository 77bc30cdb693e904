import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** How much of the strip stays visible before the selected item. */
const LEADING_OFFSET = 96;

type RecordLayout<Value> = (value: Value, event: LayoutChangeEvent) => void;

/** Keeps the selected item of a horizontal strip in view. Each item reports its layout. */
export function useScrollToSelection<Value extends string | number>(
  selectedValue: Value,
): [RefObject<ScrollView | null>, RecordLayout<Value>] {
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[selectedValue] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_OFFSET) });
  }, [selectedOffset]);

  const recordLayout: RecordLayout<Value> = (value, { nativeEvent: { layout } }) =>
    setOffsets((current) => ({ ...current, [value]: layout.x }));
  return [scrollView, recordLayout];
}
