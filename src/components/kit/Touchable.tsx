import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useExclusivePress, type PressHandler } from '../../hooks/useExclusivePress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable surface. It dims while pressed and ignores a double tap. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const handlePress = useExclusivePress(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
