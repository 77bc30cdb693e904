import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import type { PressHandler } from '../../hooks/useExclusivePress';
import { Touchable } from './Touchable';

interface TouchableFigureProps {
  /** The sentence that screen readers speak in place of the content. */
  description: string;
  /** Without a handler, the figure is not a button. */
  onPress?: PressHandler;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tappable content whose meaning depends on its layout, such as a scoreboard or a table row. */
export function TouchableFigure({
  description,
  onPress,
  testID,
  style,
  children,
}: TouchableFigureProps): ReactElement {
  const figureProps = {
    // A flattened view would lose its label.
    collapsable: false,
    role: 'img',
    'aria-label': description,
    style: [styles.grow, style],
    children,
  } satisfies ViewProps;
  if (!onPress) return <View {...figureProps} accessible testID={testID} />;
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.grow}>
      <View {...figureProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
