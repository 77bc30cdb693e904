import { sumBy } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  formatCount,
  formatMemberCount,
  getAt,
  getEntryName,
  getFixtureProgress,
  getShortBoxName,
  listChildTables,
  type Box,
  type BoxTable,
  type League,
} from '../../../rules';
import { Card, Text, TouchableFigure } from '../../kit';
import { getNameLines } from './nameLines';

const NAMED_NODE_WIDTH = 76;
/** This many named nodes fit side by side on the narrowest phone. */
const NARROW_LEAF_COUNT = 4;
const CONNECTOR_WIDTH = 2;

interface PyramidProps {
  league: League;
  tables: BoxTable[];
  onPressBox?: (box: Box) => void;
}

interface NodeProps extends PyramidProps {
  table: BoxTable;
  /** Leaves out the leader's name, so that a wide pyramid keeps its shape. */
  isCompact: boolean;
}

/** Draws the boxes as a tree. One that is wider than the screen scrolls, starting at its centre. */
export function Pyramid(props: PyramidProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const topTable = getAt(props.tables, 0);
  const leafCount = countLeaves(props.tables, topTable);
  const isCompact = leafCount > Math.max(NARROW_LEAF_COUNT, viewportWidth / NAMED_NODE_WIDTH);
  const minWidth =
    leafCount * (isCompact ? MIN_TOUCH_SIZE + SPACING.xs : NAMED_NODE_WIDTH) + 2 * SPACING.sm;
  const width = Math.max(minWidth, viewportWidth);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: (width - viewportWidth) / 2, animated: false });
  }, [width, viewportWidth]);

  return (
    <Card flush testID="pyramid">
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View style={[styles.tree, { width }]}>
          <Subtree {...props} table={topTable} isCompact={isCompact} />
        </View>
      </ScrollView>
      {!isCompact && getFixtureProgress(props.tables).playedCount > 0 && (
        <Text variant="caption" color="textMuted" centered style={styles.caption}>
          Each box shows who is top of it.
        </Text>
      )}
    </Card>
  );
}

function countLeaves(tables: BoxTable[], { box }: BoxTable): number {
  return sumBy(listChildTables(tables, box), (child) => countLeaves(tables, child)) || 1;
}

function Subtree(props: NodeProps): ReactElement {
  const styles = useStyles();
  const children = listChildTables(props.tables, props.table.box);
  return (
    <>
      <BoxNode {...props} />
      {children.length > 0 && <View style={styles.verticalConnector} />}
      <View style={styles.children}>
        {children.map((child, index) => (
          <View key={child.box.id} style={{ flex: countLeaves(props.tables, child) }}>
            {children.length > 1 && (
              <View
                style={[
                  styles.horizontalConnector,
                  index === 0 ? styles.rightHalf : styles.leftHalf,
                ]}
              />
            )}
            <View style={styles.verticalConnector} />
            <Subtree {...props} table={child} />
          </View>
        ))}
      </View>
    </>
  );
}

function BoxNode({ league, table, isCompact, onPressBox }: NodeProps): ReactElement {
  const styles = useStyles();
  const { box, rows } = table;
  const { playedCount, totalCount } = getFixtureProgress([table]);
  const leaderId = playedCount > 0 ? rows[0]?.entryId : undefined;
  const isTop = box.level === 1;
  const textProps = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  const lines = leaderId
    ? getNameLines(league, leaderId)
    : [
        formatMemberCount(rows.length, league.config.discipline),
        formatCount(totalCount, 'fixture'),
      ];
  return (
    <View style={[styles.nodeSlot, isCompact && styles.compactSlot]}>
      <TouchableFigure
        description={`${box.name} in the pyramid${leaderId ? `, led by ${getEntryName(league, leaderId)}` : ''}`}
        onPress={onPressBox && (() => onPressBox(box))}
        style={[styles.node, isTop && styles.topNode]}
      >
        <Text {...textProps} variant="small" weight="bold" color={isTop ? 'onPrimary' : 'primary'}>
          {isCompact ? getShortBoxName(box) : box.name}
        </Text>
        {!isCompact &&
          lines.map((line, index) => (
            <Text key={index} {...textProps} variant="caption" color={isTop ? 'onPrimary' : 'text'}>
              {line}
            </Text>
          ))}
      </TouchableFigure>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tree: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  caption: { paddingBottom: 12 },
  children: { flexDirection: 'row' },
  nodeSlot: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 152,
    paddingHorizontal: SPACING.xs / 2,
  },
  node: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: palette.primaryTint,
  },
  compactSlot: { maxWidth: MIN_TOUCH_SIZE + SPACING.xs },
  topNode: { backgroundColor: palette.primary },
  verticalConnector: {
    alignSelf: 'center',
    width: CONNECTOR_WIDTH,
    height: 10,
    backgroundColor: palette.outline,
  },
  horizontalConnector: {
    position: 'absolute',
    width: '50%',
    height: CONNECTOR_WIDTH,
    backgroundColor: palette.outline,
  },
  leftHalf: { left: 0 },
  rightHalf: { right: 0 },
}));
