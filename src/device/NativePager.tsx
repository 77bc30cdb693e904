import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../contexts/ServicesContext';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const visiblePageIndex = useRef(pageIndex);

  useEffect(() => {
    if (visiblePageIndex.current !== pageIndex) pager.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pager}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={({ nativeEvent }) => {
        visiblePageIndex.current = nativeEvent.position;
        onPageChange(nativeEvent.position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
