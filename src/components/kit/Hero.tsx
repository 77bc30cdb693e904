import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GRADIENTS, RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeroProps {
  label: string;
  title: string;
  description?: string;
  icon?: IconName;
  /** A fraction from 0 to 1. State it in `description` too, for screen readers. */
  progress?: number;
}

export function Hero({ label, title, description, icon, progress }: HeroProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={GRADIENTS.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.court}>
        <View style={styles.singlesCourt}>
          <View style={styles.serviceBoxes}>
            <View style={styles.centerLine} />
          </View>
        </View>
      </View>
      <Row>
        <Column gap="xs" fill>
          <Text variant="label" color="mint">
            {label}
          </Text>
          <Text variant="title" color="onHero">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="small" color="onHeroMuted">
              {description}
            </Text>
          )}
        </Column>
        {icon && <Icon name={icon} size={28} color="mint" />}
      </Row>
      {progress !== undefined && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </LinearGradient>
  );
}

const LINE_WIDTH = 3;

const useStyles = createStylesHook((palette) => ({
  hero: { borderRadius: RADII.xl, padding: SPACING.lg, gap: 12, overflow: 'hidden' },
  court: {
    position: 'absolute',
    top: -14,
    right: -46,
    width: 200,
    height: 150,
    paddingVertical: SPACING.md,
    borderWidth: LINE_WIDTH,
    borderColor: palette.heroOverlay,
    transform: [{ rotate: '-18deg' }],
  },
  singlesCourt: {
    flex: 1,
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderColor: palette.heroOverlay,
  },
  serviceBoxes: {
    flex: 1,
    marginLeft: 64,
    justifyContent: 'center',
    borderLeftWidth: LINE_WIDTH,
    borderColor: palette.heroOverlay,
  },
  centerLine: { height: LINE_WIDTH, backgroundColor: palette.heroOverlay },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: palette.heroTrack },
  progress: { height: '100%', borderRadius: RADII.pill, backgroundColor: palette.mint },
}));
