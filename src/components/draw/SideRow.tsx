import type { ReactElement } from 'react';

import { SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Column, Icon, Pill, Row, Text } from '../kit';
import type { SideModel } from './matchCardModel';

export function SideRow({ side }: { side: SideModel }): ReactElement {
  const styles = useStyles();
  const { names, isEntry, isWinner, seed, wildcard, sets } = side;
  return (
    <Row gap="xs" style={[styles.row, side.isHighlighted && styles.highlighted]}>
      <Text variant="caption" weight="bold" color="primary" centered tabular style={styles.seed}>
        {seed}
      </Text>
      <Column gap="none" fill>
        {names.map((name, index) => (
          <Text
            key={index}
            variant="small"
            weight={isWinner ? 'bold' : 'regular'}
            color={isEntry ? 'text' : 'textMuted'}
          >
            {name}
          </Text>
        ))}
      </Column>
      {wildcard && <Pill label="WC" tone="neutral" />}
      {isWinner && <Icon name="checkmark" size={16} />}
      {sets.map(({ games, tiebreakPoints, isWon }, index) => (
        <Column key={index} style={styles.set}>
          <Text
            variant="small"
            weight={isWon ? 'bold' : 'regular'}
            color={isWon ? 'text' : 'textMuted'}
            centered
            tabular
          >
            {games}
          </Text>
          {tiebreakPoints !== undefined && (
            <Text variant="caption" color="textMuted" style={styles.tiebreak}>
              {tiebreakPoints}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: 36,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  highlighted: { backgroundColor: palette.warningTint },
  seed: { minWidth: 17 },
  set: { minWidth: 19 },
  tiebreak: { position: 'absolute', top: -5, left: 14, width: 20, fontSize: 9 },
}));
