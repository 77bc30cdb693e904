import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TONES, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[TONES[tone].background] }]}>
      <Icon name={icon} size={18} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    borderRadius: RADII.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
