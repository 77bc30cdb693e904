import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Text } from './Text';

interface RankBadgeProps {
  /** A position or a seed. A dash shows while there is none. */
  rank: number | undefined;
  highlighted?: boolean;
}

export function RankBadge({ rank, highlighted }: RankBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, highlighted && styles.highlighted]}>
      <Text variant="small" weight="bold" color={highlighted ? 'onPrimary' : 'text'} tabular>
        {rank ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.neutralTint,
  },
  highlighted: { backgroundColor: palette.primary },
}));
