import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PagerProps } from '../src/contexts/ServicesContext';

const SCROLL_END_DELAY_MS = 80;

/** Stands in for react-native-pager-view, which has no web build. */
export function BrowserPager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const reportPage = useMemo(() => debounce(onPageChange, SCROLL_END_DELAY_MS), [onPageChange]);

  useEffect(() => {
    reportPage.cancel();
    scrollView.current?.scrollTo({ x: pageIndex * size.width, animated: false });
  }, [pageIndex, size.width, reportPage]);

  return (
    <ScrollView
      ref={scrollView}
      testID="pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onScroll={({ nativeEvent }) =>
        reportPage(Math.round(nativeEvent.contentOffset.x / size.width))
      }
      style={styles.pager}
    >
      {size.width > 0 &&
        children.map((page, index) => (
          // As on a phone, the pages out of view take no focus.
          <div key={page.key} inert={index !== pageIndex} style={{ scrollSnapAlign: 'start' }}>
            <View style={size}>{page}</View>
          </div>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
