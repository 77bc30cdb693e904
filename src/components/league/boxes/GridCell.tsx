import type { ReactElement } from 'react';

import { MAX_BAR_FONT_SCALE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  describeResult,
  formatPairing,
  getFixtureSideNames,
  getOppositeSide,
  type BoxFixture,
  type League,
  type Score,
  type Side,
} from '../../../rules';
import { Icon, Text, TouchableFigure, type TextProps } from '../../kit';

export const GRID_TEXT_PROPS: TextProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

interface GridCellProps {
  league: League;
  fixture: BoxFixture;
  /** The entry whose row the cell is in. */
  entryId: string;
  onPress?: (fixture: BoxFixture) => void;
}

export function GridCell({ league, fixture, entryId, onPress }: GridCellProps): ReactElement {
  const styles = useStyles();
  const { score } = fixture;
  const side = fixture.a === entryId ? 'a' : 'b';
  const sideNames = getFixtureSideNames(league, fixture);
  const isWin = score?.winner === side;
  return (
    <TouchableFigure
      description={
        score
          ? describeResult(league.config.matchFormat, score, sideNames)
          : `${formatPairing({ sideNames })}, not played`
      }
      onPress={onPress && (() => onPress(fixture))}
      style={[styles.cell, isWin && styles.win]}
    >
      {score &&
        listScoreLines(score, side).map((line, index) => (
          <Text
            key={index}
            {...GRID_TEXT_PROPS}
            weight={isWin ? 'bold' : 'regular'}
            color={isWin ? 'primary' : 'textMuted'}
            tabular
          >
            {line}
          </Text>
        ))}
      {!score && onPress && <Icon name="add" size={18} color="outline" />}
    </TouchableFigure>
  );
}

/** At most three short lines: one per set, or who took a match that was not completed. */
function listScoreLines({ status, winner, sets }: Score, side: Side): string[] {
  if (status === 'done') return sets.map((set) => `${set[side]}–${set[getOppositeSide(side)]}`);
  if (!winner) return ['No', 'show'];
  return [winner === side ? 'Won' : 'Lost', status === 'walkover' ? 'w/o' : 'ret.'];
}

const useStyles = createStylesHook((palette) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  win: { backgroundColor: palette.primaryTint },
}));
