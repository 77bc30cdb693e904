import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, Row, Text, Touchable, type IconName } from '../kit';

export const TABS: { routeName: string; title: string; icon: IconName }[] = [
  { routeName: 'index', title: 'Events', icon: 'trophy' },
  { routeName: 'players', title: 'Players', icon: 'people' },
  { routeName: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <Row gap="none" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, title, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'mint' : 'onChromeMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : (`${icon}-outline` as IconName)}
              size={24}
              color={color}
            />
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: palette.chrome,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.sm },
}));
