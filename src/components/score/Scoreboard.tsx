import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import {
  FONTS,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { getAt, getSetLabel, SIDES, type Side } from '../../rules';
import { Column, Icon, Row, Touchable } from '../kit';
import { SideName } from '../players/SideName';
import { countVisibleSets, getWinner, selectWinner, updateSet, type ScoreForm } from './scoreForm';

interface ScoreboardProps {
  form: ScoreForm;
  sideNames: Record<Side, string>;
  onChange: (form: ScoreForm) => void;
}

/** A row for each side: its name, which chooses the winner, and its field for each set. */
export function Scoreboard({ form, sideNames, onChange }: ScoreboardProps): ReactElement {
  const styles = useStyles();
  const winner = getWinner(form);
  return (
    <Column>
      {SIDES.map((side) => (
        <Row key={side} gap="xs" style={styles.row}>
          <Touchable
            role="radio"
            aria-checked={side === winner}
            aria-label={`${sideNames[side]} won`}
            onPress={() => onChange(selectWinner(form, side))}
            style={[styles.name, side === winner && styles.winnerName]}
          >
            <Icon
              name={side === winner ? 'trophy' : 'ellipse-outline'}
              color={side === winner ? 'primary' : 'outline'}
            />
            <SideName name={sideNames[side]} />
          </Touchable>
          {range(countVisibleSets(form)).map((setIndex) => (
            <TextInput
              key={setIndex}
              aria-label={`${getSetLabel(form.format, setIndex)}, ${sideNames[side]}`}
              value={getAt(form.sets, setIndex)[side]}
              onChangeText={(text) => onChange(updateSet(form, setIndex, { [side]: text }))}
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.input}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { alignItems: 'stretch' },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    padding: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: palette.border,
  },
  winnerName: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  input: {
    width: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
    color: palette.text,
    fontFamily: FONTS.bold,
    fontSize: TEXT_STYLES.title.fontSize,
    textAlign: 'center',
  },
}));
