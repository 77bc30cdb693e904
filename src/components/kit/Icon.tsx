import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
