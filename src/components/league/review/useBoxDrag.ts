// Drags an entry over a scrolling list of boxes. Positions are in points from the top of the screen.
import { clamp, minBy } from 'es-toolkit';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Animated, type ScrollView, type View } from 'react-native';

/** The list scrolls while the pointer is within this distance of its top or bottom edge. */
const SCROLL_EDGE_HEIGHT = 88;
const MAX_SCROLL_POINTS_PER_MS = 0.9;
/** A touch that stays within this distance does not scroll, so a tap on a handle moves nobody. */
const TAP_TOLERANCE = 10;

interface Bounds {
  top: number;
  bottom: number;
}

export interface DragHandlers {
  startDrag: (entryId: string, pointerY: number) => void;
  updateDrag: (pointerY: number) => void;
  /** `isDropped` is false if the system cancelled the gesture. */
  endDrag: (isDropped: boolean) => void;
}

interface BoxDragOptions {
  /** The view that the scroll view fills. */
  viewportRef: RefObject<View | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  onDrop: (entryId: string, boxId: string) => void;
}

interface BoxDrag {
  draggedId: string | undefined;
  targetBoxId: string | undefined;
  /** The pointer's distance from the top of the viewport. */
  pointerOffset: Animated.Value;
  handlers: DragHandlers;
  registerBox: (boxId: string, view: View | null) => void;
  setScrollOffset: (offset: number) => void;
}

interface DragSession {
  entryId: string;
  startY: number;
  pointerY: number;
  viewport?: Bounds;
  /** Each box's bounds as they would be with the list scrolled to its top. */
  boxes: (Bounds & { id: string })[];
}

export function useBoxDrag({ viewportRef, scrollViewRef, onDrop }: BoxDragOptions): BoxDrag {
  const [draggedId, setDraggedId] = useState<string>();
  const [targetBoxId, setTargetBoxId] = useState<string>();
  const [pointerOffset] = useState(() => new Animated.Value(0));
  const boxViews = useRef(new Map<string, View>());
  const scrollOffset = useRef(0);
  const session = useRef<DragSession>(undefined);

  function registerBox(boxId: string, view: View | null): void {
    if (view) boxViews.current.set(boxId, view);
    else boxViews.current.delete(boxId);
  }

  function setScrollOffset(offset: number): void {
    scrollOffset.current = offset;
    if (session.current) setTargetBoxId(findTargetBoxId(session.current, offset));
  }

  function updateDrag(pointerY: number): void {
    if (!session.current) return;
    session.current.pointerY = pointerY;
    if (session.current.viewport) pointerOffset.setValue(pointerY - session.current.viewport.top);
    setTargetBoxId(findTargetBoxId(session.current, scrollOffset.current));
  }

  function startDrag(entryId: string, pointerY: number): void {
    const started: DragSession = { entryId, startY: pointerY, pointerY, boxes: [] };
    session.current = started;
    for (const [id, view] of boxViews.current) {
      measureBounds(view, scrollOffset.current, (bounds) => started.boxes.push({ id, ...bounds }));
    }
    measureBounds(viewportRef.current, 0, (bounds) => {
      started.viewport = bounds;
      updateDrag(started.pointerY);
    });
    setDraggedId(entryId);
  }

  function endDrag(isDropped: boolean): void {
    const ended = session.current;
    session.current = undefined;
    setDraggedId(undefined);
    setTargetBoxId(undefined);
    const boxId = ended && findTargetBoxId(ended, scrollOffset.current);
    if (isDropped && ended && boxId !== undefined) onDrop(ended.entryId, boxId);
  }

  useEffect(() => {
    if (draggedId === undefined) return undefined;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function scrollNearEdge(time) {
      const distance = getScrollSpeed(session.current) * (time - (previousTime ?? time));
      previousTime = time;
      if (distance !== 0) {
        scrollViewRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: false });
      }
      frameId = requestAnimationFrame(scrollNearEdge);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedId, scrollViewRef]);

  const handlers = { startDrag, updateDrag, endDrag };
  return { draggedId, targetBoxId, pointerOffset, handlers, registerBox, setScrollOffset };
}

function measureBounds(
  view: View | null,
  offset: number,
  onMeasure: (bounds: Bounds) => void,
): void {
  view?.measure((_x, _y, _width, height, _pageX, pageY) =>
    onMeasure({ top: pageY + offset, bottom: pageY + offset + height }),
  );
}

/** The box under the pointer, or else the nearest one. */
function findTargetBoxId(
  { pointerY, boxes }: DragSession,
  scrollOffset: number,
): string | undefined {
  const y = pointerY + scrollOffset;
  return minBy(boxes, ({ top, bottom }) => Math.abs(y - clamp(y, top, bottom)))?.id;
}

/** Points per millisecond, negative towards the top. It grows as the pointer nears an edge. */
function getScrollSpeed(session: DragSession | undefined): number {
  if (!session?.viewport || Math.abs(session.pointerY - session.startY) < TAP_TOLERANCE) return 0;
  const { pointerY, viewport } = session;
  const topDepth = Math.max(0, viewport.top + SCROLL_EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - (viewport.bottom - SCROLL_EDGE_HEIGHT));
  return clamp((bottomDepth - topDepth) / SCROLL_EDGE_HEIGHT, -1, 1) * MAX_SCROLL_POINTS_PER_MS;
}
