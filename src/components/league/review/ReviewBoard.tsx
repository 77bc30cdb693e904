import { useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { useCommand } from '../../../hooks/useCommand';
import { createStylesHook } from '../../../hooks/useTheme';
import { getEntryName, moveInReview } from '../../../rules';
import { Deferred, Icon, Row, Text } from '../../kit';
import { ReviewBox } from './ReviewBox';
import type { ReviewProps } from './ReviewSummary';
import { useBoxDrag } from './useBoxDrag';

/**
 * The proposed boxes below `children`, with entries dragged between them. The list is not
 * virtualised, because unmounting the dragged row would cancel its gesture.
 */
export function ReviewBoard({
  league,
  changeover,
  children,
}: ReviewProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const runCommand = useCommand(league);
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const { boxes } = changeover;
  const { draggedId, targetBoxId, pointerOffset, handlers, registerBox, setScrollOffset } =
    useBoxDrag({
      viewportRef,
      scrollViewRef,
      onDrop: (entryId, boxId) => runCommand(moveInReview, { entryId, boxId }),
    });

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scrollViewRef}
        testID="review-list"
        scrollEnabled={draggedId === undefined}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
        <Text variant="small" color="textMuted">
          To move someone, drag the handle or tap the name.
        </Text>
        {boxes.map((box, index) => (
          <View key={box.id} ref={(view) => registerBox(box.id, view)} collapsable={false}>
            <Deferred urgent={index === 0 || draggedId !== undefined}>
              <ReviewBox
                league={league}
                changeover={changeover}
                box={box}
                draggedId={box.entryIds.find((entryId) => entryId === draggedId)}
                isDropTarget={box.id === targetBoxId}
                dragHandlers={handlers}
              />
            </Deferred>
          </View>
        ))}
      </ScrollView>
      {draggedId !== undefined && (
        <Animated.View style={[styles.dragLayer, { transform: [{ translateY: pointerOffset }] }]}>
          <Row testID="drag-preview" style={[styles.column, styles.dragPreview]}>
            <Text weight="semibold" color="onPrimary" numberOfLines={1} fill>
              {getEntryName(league, draggedId)}
            </Text>
            <Text variant="small" weight="bold" color="onPrimary">
              {boxes.find((box) => box.id === targetBoxId)?.name}
            </Text>
            <Icon name="reorder-three" size={24} color="onPrimary" />
          </Row>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: 12, padding: SPACING.md },
  dragLayer: {
    position: 'absolute',
    top: -MIN_TOUCH_SIZE / 2,
    left: SPACING.xl,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
  dragPreview: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 14px ${palette.scrim}`,
  },
}));
