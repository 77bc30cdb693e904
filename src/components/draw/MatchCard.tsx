import { clsx } from 'clsx';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING, TONES } from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { Icon, Row, Text, TouchableFigure } from '../kit';
import type { MatchCardModel } from './matchCardModel';
import { SideRow } from './SideRow';

type CardStyleName = 'card' | 'playing' | 'ready' | 'bye' | 'highlighted';

interface MatchCardProps {
  model: MatchCardModel;
  /** Absent for the partly visible preview of a next-round card. */
  onPress?: (matchId: string) => void;
}

export const MatchCard = memo(function MatchCard({ model, onPress }: MatchCardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { id, status, pill, sides } = model;
  const styleNames = clsx('card', {
    playing: status === 'playing',
    ready: pill?.tone === 'info',
    bye: status === 'bye',
    highlighted: sides.a.isHighlighted || sides.b.isHighlighted,
  }).split(' ') as CardStyleName[];
  const style = styleNames.map((name) => styles[name]);
  const tone = TONES[pill?.tone ?? 'neutral'];

  const content = (
    <>
      <SideRow side={sides.a} />
      <View style={styles.divider} />
      <SideRow side={sides.b} />
      {pill && (
        <Row gap="xs" style={[styles.status, { backgroundColor: palette[tone.background] }]}>
          {pill.icon && <Icon name={pill.icon} size={12} color={tone.foreground} />}
          <Text variant="caption" weight="semibold" color={tone.foreground} fill>
            {pill.label}
          </Text>
        </Row>
      )}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <TouchableFigure
      testID={id}
      description={model.accessibilityLabel}
      onPress={model.isPressable ? () => onPress(id) : undefined}
      style={style}
    >
      {content}
    </TouchableFigure>
  );
}, isEqual);

const useStyles = createStylesHook((palette) => ({
  card: {
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  playing: { borderColor: palette.primary },
  ready: { borderColor: palette.info },
  bye: { backgroundColor: palette.inset },
  highlighted: { borderColor: palette.warning },
  divider: { height: 1, backgroundColor: palette.border },
  status: { paddingHorizontal: SPACING.sm, paddingVertical: 3 },
}));
