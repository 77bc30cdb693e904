import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { MatchCard } from './MatchCard';
import type { MatchCardModel } from './matchCardModel';

export const CONNECTOR_WIDTH = 10;
const LINE_WIDTH = 2;

interface BracketRowProps {
  /** The two matches whose winners meet in `nextMatch`. */
  feeders: MatchCardModel[];
  nextMatch: MatchCardModel;
  cardWidth: number;
  onOpenMatch: (matchId: string) => void;
  onShowNextRound: () => void;
}

/** Two matches joined by connector lines to the match that they feed, which is partly visible. */
export const BracketRow = memo(function BracketRow({
  feeders,
  nextMatch,
  cardWidth,
  onOpenMatch,
  onShowNextRound,
}: BracketRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View>
        {feeders.map((model, index) => (
          <View key={model.id} style={[styles.feeder, { width: cardWidth + CONNECTOR_WIDTH }]}>
            <MatchCard model={model} onPress={onOpenMatch} />
            <View
              style={[
                styles.elbow,
                index === 0 ? styles.upperElbow : styles.lowerElbow,
                isOnPath(model) && styles.path,
              ]}
            />
          </View>
        ))}
      </View>
      <View style={[styles.stem, feeders.some(isOnPath) && styles.path]} />
      <Pressable aria-hidden tabIndex={-1} onPress={onShowNextRound} style={{ width: cardWidth }}>
        <MatchCard model={nextMatch} />
      </Pressable>
    </View>
  );
}, isEqual);

/** Whether the highlighted entry has advanced from this match, or still can. */
function isOnPath({ sides: { a, b } }: MatchCardModel): boolean {
  return (a.isHighlighted && !b.isWinner) || (b.isHighlighted && !a.isWinner);
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
  },
  feeder: { paddingVertical: 5, paddingRight: CONNECTOR_WIDTH },
  elbow: {
    position: 'absolute',
    right: 0,
    width: CONNECTOR_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderColor: palette.outline,
  },
  upperElbow: { top: '50%', bottom: 0, borderTopWidth: LINE_WIDTH, borderTopRightRadius: RADII.sm },
  lowerElbow: {
    top: 0,
    bottom: '50%',
    borderBottomWidth: LINE_WIDTH,
    borderBottomRightRadius: RADII.sm,
  },
  stem: { width: CONNECTOR_WIDTH, borderTopWidth: LINE_WIDTH, borderColor: palette.outline },
  path: { borderColor: palette.warning },
}));
