import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: ColumnProps): ReactElement {
  const gapStyle = gap !== 'none' && { gap: SPACING[gap] };
  return <View {...props} style={[gapStyle, fill && styles.fill, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  alignTop?: boolean;
}

export function Row({ wrap, alignTop, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      {...props}
      style={[styles.row, wrap && styles.wrap, alignTop && styles.alignTop, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  alignTop: { alignItems: 'flex-start' },
});
