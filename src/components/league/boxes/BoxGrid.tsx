import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { getBoxFixture, listGridEntryIds, type BoxTable } from '../../../rules';
import { Card, Text } from '../../kit';
import type { PeriodView } from '../usePeriodView';
import { useOpenFixture } from './BoxScoreSheet';
import { GRID_TEXT_PROPS, GridCell } from './GridCell';
import { getInitials, getNameLines } from './nameLines';

const HEADER_HEIGHT = 32;
const ROW_HEIGHT = 56;
const MIN_NAME_WIDTH = 70;

/** The wall grid. Each row holds an entry's scores, and the name column is fixed while the cells scroll. */
export function BoxGrid({ league, period, table }: PeriodView & { table: BoxTable }): ReactElement {
  const styles = useStyles();
  const openFixture = useOpenFixture({ league, period });
  // The names and the cells are in separate columns, so their rows need the same fixed height.
  const scale = Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE));
  const headerSize = { height: HEADER_HEIGHT * scale };
  const rowSize = { height: ROW_HEIGHT * scale };
  const { box } = table;
  const entryIds = listGridEntryIds(table);
  const cellsWidth = entryIds.length * MIN_TOUCH_SIZE * scale;

  function renderCell(entryId: string, opponentId: string): ReactElement {
    const fixture = getBoxFixture(league, { boxId: box.id, a: entryId, b: opponentId });
    const areMembers = box.entryIds.includes(entryId) && box.entryIds.includes(opponentId);
    if (entryId === opponentId) return <View style={styles.diagonal} />;
    if (!fixture.score && !areMembers) return <View style={styles.voided} />;
    return <GridCell league={league} fixture={fixture} entryId={entryId} onPress={openFixture} />;
  }

  return (
    <Card flush testID="box-grid">
      <View style={styles.row}>
        <View aria-hidden style={[styles.names, { width: MIN_NAME_WIDTH * scale }]}>
          <View style={headerSize} />
          {entryIds.map((entryId) => (
            <View key={entryId} style={[styles.name, rowSize]}>
              {getNameLines(league, entryId).map((line, index) => (
                <Text
                  key={index}
                  {...GRID_TEXT_PROPS}
                  weight="semibold"
                  color={box.entryIds.includes(entryId) ? 'text' : 'textMuted'}
                >
                  {line}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          style={[styles.scroller, { width: cellsWidth }]}
          contentContainerStyle={[styles.cells, { width: cellsWidth }]}
        >
          <View aria-hidden style={[styles.row, headerSize]}>
            {entryIds.map((entryId) => (
              <View key={entryId} style={styles.heading}>
                <Text {...GRID_TEXT_PROPS} weight="semibold" color="textMuted">
                  {getInitials(league, entryId)}
                </Text>
              </View>
            ))}
          </View>
          {entryIds.map((entryId) => (
            <View key={entryId} style={[styles.row, rowSize]}>
              {entryIds.map((opponentId) => (
                <View key={opponentId} style={styles.cell}>
                  {renderCell(entryId, opponentId)}
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row' },
  names: { flexGrow: 3, maxWidth: 180 },
  name: {
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  scroller: { flexGrow: 1, flexShrink: 1 },
  cells: { flexGrow: 1, flexDirection: 'column' },
  heading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cell: { flex: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.border },
  diagonal: { flex: 1, backgroundColor: palette.border },
  voided: { flex: 1, backgroundColor: palette.inset },
}));
