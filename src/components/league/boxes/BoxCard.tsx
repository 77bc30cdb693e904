import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, TONES } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  formatCount,
  formatMemberCount,
  getEntryName,
  getFixtureProgress,
  type BoxTable,
  type League,
} from '../../../rules';
import { Card, Column, Icon, Row, Text, TouchableFigure } from '../../kit';
import type { TableZone } from '../../standings/StandingsTable';

interface BoxCardProps {
  league: League;
  table: BoxTable;
  zones?: Map<string, TableZone>;
  onPress?: () => void;
}

/** A box at a glance: its order, who is going up or down, and the points. */
export function BoxCard({ league, table, zones, onPress }: BoxCardProps): ReactElement {
  const styles = useStyles();
  const { box, rows } = table;
  const { playedCount, totalCount, fraction } = getFixtureProgress([table]);
  const hasStarted = league.status !== 'draft';
  const summary = hasStarted
    ? `${playedCount} of ${totalCount} played`
    : formatMemberCount(rows.length, league.config.discipline);
  const rowLabels = rows.map(({ entryId, points }) =>
    [getEntryName(league, entryId), formatCount(points, 'point'), zones?.get(entryId)?.label]
      .filter(Boolean)
      .join(', '),
  );

  return (
    <Card flush>
      <TouchableFigure
        onPress={onPress}
        description={[`${box.name}, ${summary}`, ...rowLabels].join('. ')}
      >
        <Row style={styles.header}>
          <Text variant="heading" fill>
            {box.name}
          </Text>
          <Text variant="small" color="textMuted">
            {summary}
          </Text>
          {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
        </Row>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
        </View>
        <Column style={styles.rows}>
          {rows.map(({ entryId, played, points }, index) => {
            const zone = zones?.get(entryId);
            return (
              <Row key={entryId}>
                <Row gap="xs" style={styles.position}>
                  <Text variant="small" weight="semibold" color="textMuted" tabular>
                    {index + 1}
                  </Text>
                  {zone && <Icon name={zone.icon} size={15} color={TONES[zone.tone].foreground} />}
                </Row>
                <Text variant="small" weight={index === 0 && played > 0 ? 'bold' : 'medium'} fill>
                  {getEntryName(league, entryId)}
                </Text>
                {hasStarted && (
                  <>
                    <Text variant="caption" color="textMuted" tabular>
                      {played} played
                    </Text>
                    <Text variant="small" weight="bold" tabular style={styles.points}>
                      {formatCount(points, 'pt')}
                    </Text>
                  </>
                )}
              </Row>
            );
          })}
        </Column>
      </TouchableFigure>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  track: { height: 3, backgroundColor: palette.neutralTint },
  progress: { height: '100%', backgroundColor: palette.primary },
  rows: { paddingHorizontal: SPACING.md, paddingVertical: 12 },
  position: { minWidth: 30 },
  points: { minWidth: 46, textAlign: 'right' },
}));
