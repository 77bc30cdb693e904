import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
  TONES,
  type Tone,
} from '../../constants/theme';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import {
  describeTiebreaker,
  formatCount,
  formatPercentage,
  getScoreUnits,
  type Sport,
  type TableRow,
} from '../../rules';
import { Card, Column, Icon, Row, Text, TouchableFigure, type IconName } from '../kit';

export interface TableZone {
  /** "Goes up" or "Qualifies", for screen readers. */
  label: string;
  icon: IconName;
  tone: Tone;
}

export interface StandingsRow {
  row: TableRow;
  name: string;
  /** Absent for a row that is listed unranked. */
  position?: number;
  zone?: TableZone;
  /** "Withdrew" or "Moved to Box 2" */
  note?: string;
}

const COUNT_HEADINGS = { played: 'P', won: 'W', drawn: 'D', lost: 'L' };

type CountField = keyof typeof COUNT_HEADINGS;

interface StandingsTableProps {
  rows: StandingsRow[];
  sport: Sport;
  onPressRow?: (entryId: string) => unknown;
}

/** A round-robin table, for a tournament group or a league box. */
export function StandingsTable({ rows, sport, onPressRow }: StandingsTableProps): ReactElement {
  const styles = useStyles();
  const countFields: CountField[] = rows.some(({ row }) => row.drawn > 0)
    ? ['played', 'won', 'drawn', 'lost']
    : ['played', 'won', 'lost'];
  return (
    <Card flush>
      <Row gap="none" aria-hidden style={styles.header}>
        <Column fill />
        {[...countFields.map((field) => COUNT_HEADINGS[field]), 'Pts'].map((heading) => (
          <Text
            key={heading}
            variant="label"
            color="textMuted"
            centered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={heading === 'Pts' ? styles.points : styles.count}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {rows.map((standing) => (
        <TableLine
          key={standing.row.entryId}
          standing={standing}
          countFields={countFields}
          sport={sport}
          onPress={onPressRow}
        />
      ))}
    </Card>
  );
}

interface TableLineProps {
  standing: StandingsRow;
  countFields: CountField[];
  sport: Sport;
  onPress?: (entryId: string) => unknown;
}

function TableLine({
  standing: { row, name, position, zone, note },
  countFields,
  sport,
  onPress,
}: TableLineProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const units = getScoreUnits(sport);
  const percentages = `${upperFirst(units.sets)} ${formatPercentage(row.setsWon, row.setsLost)} · ${upperFirst(units.games)} ${formatPercentage(row.gamesWon, row.gamesLost)}`;
  const remark = note ?? (row.played > 0 ? describeTiebreaker(row, sport) : undefined);
  const label = [
    position,
    name,
    formatCount(row.points, 'point'),
    ...countFields.map((field) => `${field} ${row[field]}`),
    percentages,
    remark,
    zone?.label,
  ];

  return (
    <TouchableFigure
      testID="standings-row"
      description={label.filter(Boolean).join(', ')}
      onPress={onPress && (() => onPress(row.entryId))}
      style={[styles.line, zone && { backgroundColor: palette[TONES[zone.tone].background] }]}
    >
      <Column gap="none" style={styles.position}>
        <Text variant="small" weight="bold" tabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {position ?? '–'}
        </Text>
        {zone && <Icon name={zone.icon} size={14} color={TONES[zone.tone].foreground} />}
      </Column>
      <Column gap="none" fill>
        <Text variant="small" weight="semibold">
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {percentages}
        </Text>
        {remark !== undefined && (
          <Text variant="caption" color="info">
            {remark}
          </Text>
        )}
      </Column>
      {countFields.map((field) => (
        <Text
          key={field}
          variant="small"
          centered
          tabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.count}
        >
          {row[field]}
        </Text>
      ))}
      <Text
        weight="bold"
        centered
        tabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.points}
      >
        {row.points}
      </Text>
    </TouchableFigure>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  position: { width: 36, alignItems: 'center' },
  count: { width: 24 },
  points: { width: 42 },
}));
