import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { useEventGetter } from '../../../hooks/useEvent';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  describeStrength,
  formatMemberCount,
  getEntryName,
  getEntryPlayers,
  getParentPosition,
  isSamePosition,
  isValidBoxSize,
  type Box,
} from '../../../rules';
import { Card, Pill, Row, Text } from '../../kit';
import { ReviewRow } from './ReviewRow';
import type { ReviewProps } from './ReviewSummary';
import type { DragHandlers } from './useBoxDrag';

interface ReviewBoxProps extends ReviewProps {
  box: Box;
  /** The entry of this box that is being dragged, if any. */
  draggedId: string | undefined;
  isDropTarget: boolean;
  dragHandlers: DragHandlers;
}

/** A proposed box. During a drag, it shows the size that a drop would leave it with. */
export function ReviewBox({
  league,
  changeover,
  box,
  draggedId,
  isDropTarget,
  dragHandlers,
}: ReviewBoxProps): ReactElement {
  const styles = useStyles();
  const getLeague = useEventGetter(league);
  const { structure, discipline } = league.config;
  const size = box.entryIds.length - (draggedId === undefined ? 0 : 1) + (isDropTarget ? 1 : 0);
  const parent = changeover.boxes.find((other) => isSamePosition(other, getParentPosition(box)));
  return (
    <Card flush testID="review-box">
      <Row style={styles.header}>
        <Text role="heading" variant="heading">
          {box.name}
        </Text>
        <Text variant="small" color="textMuted" fill>
          {structure === 'pyramid' && parent ? `under ${parent.name}` : ''}
        </Text>
        <Pill
          label={formatMemberCount(size, discipline)}
          tone={isValidBoxSize(size) ? 'neutral' : 'danger'}
          icon={isValidBoxSize(size) ? undefined : 'warning'}
        />
      </Row>
      {box.entryIds.map((entryId) => (
        <ReviewRow
          key={entryId}
          getLeague={getLeague}
          name={getEntryName(league, entryId)}
          note={
            league.status === 'draft'
              ? describeStrength(getEntryPlayers(league, entryId))
              : undefined
          }
          entryId={entryId}
          boxId={box.id}
          move={changeover.moves.find((move) => move.entryId === entryId)}
          isDragged={entryId === draggedId}
          dragHandlers={dragHandlers}
        />
      ))}
      {isDropTarget && <View style={styles.dropOutline} />}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  dropOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADII.lg,
    borderColor: palette.primary,
    pointerEvents: 'none',
  },
}));
