import { format } from 'date-fns/format';
import { uniq, windowed } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../../hooks/useTheme';
import { getAt, getShortBoxName, toTimestamp, type PathStep } from '../../../rules';
import { Card, Text } from '../../kit';

const MAX_POINT_COUNT = 7;
const MARKER_SIZE = 32;
const LEVEL_HEIGHT = 28;
const AXIS_HEIGHT = 24;
const LINE_WIDTH = 2;

interface Point {
  x: number;
  y: number;
}

/** Plots a member's box in the latest periods. The list beside it says the same to screen readers. */
export function PathChart({ steps }: { steps: PathStep[] }): ReactElement | null {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const rankedSteps = steps
    .flatMap(({ period, standing }) => (standing ? { period, box: standing.box } : []))
    .slice(-MAX_POINT_COUNT);
  if (rankedSteps.length < 2) return null;

  const levels = uniq(rankedSteps.map(({ box }) => box.level)).sort(
    (first, second) => first - second,
  );
  const points = rankedSteps.map((step, index) => ({
    ...step,
    x: ((index + 0.5) * width) / rankedSteps.length,
    y: levels.indexOf(step.box.level) * LEVEL_HEIGHT + MARKER_SIZE / 2,
  }));
  const height = (levels.length - 1) * LEVEL_HEIGHT + MARKER_SIZE + AXIS_HEIGHT;

  return (
    <Card>
      <Text variant="label" color="textMuted" aria-hidden>
        Box, period by period
      </Text>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.plot, { height }]}
      >
        {windowed(points, 2).map((pair, index) => (
          <View key={index} style={[styles.line, getLineStyle(getAt(pair, 0), getAt(pair, 1))]} />
        ))}
        {points.map(({ period, box, x, y }) => (
          <View
            key={period.id}
            style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
          >
            <Text variant="small" weight="bold" color="onPrimary" allowFontScaling={false}>
              {getShortBoxName(box)}
            </Text>
          </View>
        ))}
        {points.map(({ period }) => (
          <Text
            key={period.id}
            variant="caption"
            color="textMuted"
            allowFontScaling={false}
            centered
            fill
          >
            {format(toTimestamp(period.start), 'MMM')}
          </Text>
        ))}
      </View>
    </Card>
  );
}

/** Positions a bar between two points by rotating it about their midpoint. */
function getLineStyle(from: Point, to: Point): ViewStyle {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return {
    left: (from.x + to.x - length) / 2,
    top: (from.y + to.y - LINE_WIDTH) / 2,
    width: length,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
}

const useStyles = createStylesHook((palette) => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  line: { position: 'absolute', height: LINE_WIDTH, backgroundColor: palette.outline },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: palette.primary,
  },
}));
