import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useOpenSheet } from '../../../contexts/SheetContext';
import { createStylesHook } from '../../../hooks/useTheme';
import { MOVE_LABELS, type League, type ProposedMove } from '../../../rules';
import { Icon, IconTile, RowLabel, Touchable } from '../../kit';
import { MOVE_STYLES } from '../moveStyles';
import { ReviewEntrySheet } from './ReviewEntrySheet';
import type { DragHandlers } from './useBoxDrag';

interface DragHandleProps {
  entryId: string;
  boxId: string;
  dragHandlers: DragHandlers;
}

interface ReviewRowProps extends DragHandleProps {
  name: string;
  /** Shown for an entry that has no `move`. */
  note: string | undefined;
  /** Absent for an entry that stays in its box as expected. */
  move: ProposedMove | undefined;
  isDragged: boolean;
  getLeague: () => League;
}

// Each edit makes a new proposal. Comparing by value re-renders only the rows that it changed.
export const ReviewRow = memo(function ReviewRow({
  entryId,
  boxId,
  name,
  note,
  move,
  isDragged,
  dragHandlers,
  getLeague,
}: ReviewRowProps): ReactElement {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  return (
    <View testID="review-row" collapsable={false} style={[styles.row, isDragged && styles.dragged]}>
      <Touchable
        accessibilityHint="Choose another box, or take them out of the next period"
        onPress={() =>
          openSheet(<ReviewEntrySheet league={getLeague()} entryId={entryId} move={move} />)
        }
        style={styles.content}
      >
        {move ? (
          <IconTile {...MOVE_STYLES[move.kind]} />
        ) : (
          <IconTile icon="person-outline" tone="neutral" />
        )}
        <RowLabel
          title={name}
          description={move ? `${MOVE_LABELS[move.kind]} · ${move.reason}` : note}
        />
      </Touchable>
      <DragHandle entryId={entryId} boxId={boxId} dragHandlers={dragHandlers} />
    </View>
  );
}, isEqual);

function DragHandle({ entryId, boxId, dragHandlers }: DragHandleProps): ReactElement {
  const styles = useStyles();
  // With no minimum distance, the handle takes the touch before the scroll view can.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(({ absoluteY }) => dragHandlers.startDrag(entryId, boxId, absoluteY))
    .onUpdate(({ absoluteY }) => dragHandlers.updateDrag(absoluteY))
    .onEnd((_event, isSuccess) => dragHandlers.endDrag(isSuccess));
  return (
    <GestureDetector gesture={dragGesture}>
      <View testID="drag-handle" aria-hidden collapsable={false} style={styles.handle}>
        <Icon name="reorder-three" size={24} color="outline" />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.border },
  dragged: { opacity: 0.3 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingVertical: 6,
  },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
