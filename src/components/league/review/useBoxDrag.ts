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
  startDrag: (entryId: string, sourceBoxId: string, pointerY: number) => void;
  updateDrag: (pointerY: number) => void;
  /** `isDropped` is false if the system cancelled the gesture. */
  endDrag: (isDropped: boolean) => void;
}

interface BoxDragOptions {
  /** The view that the scroll view fills. */
  viewportRef: RefObject<View | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  /** Called when an entry is dropped on a box other than its own. */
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

interface DragState {
  entryId: string;
  sourceBoxId: string;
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
  const drag = useRef<DragState>(undefined);

  function registerBox(boxId: string, view: View | null): void {
    if (view) boxViews.current.set(boxId, view);
    else boxViews.current.delete(boxId);
  }

  function setScrollOffset(offset: number): void {
    scrollOffset.current = offset;
    if (drag.current) setTargetBoxId(findTargetBoxId(drag.current, offset));
  }

  function updateDrag(pointerY: number): void {
    if (!drag.current) return;
    drag.current.pointerY = pointerY;
    if (drag.current.viewport) pointerOffset.setValue(pointerY - drag.current.viewport.top);
    setTargetBoxId(findTargetBoxId(drag.current, scrollOffset.current));
  }

  function startDrag(entryId: string, sourceBoxId: string, pointerY: number): void {
    const started: DragState = { entryId, sourceBoxId, startY: pointerY, pointerY, boxes: [] };
    drag.current = started;
    for (const [id, view] of boxViews.current) {
      measureBounds(view, scrollOffset.current, (bounds) => started.boxes.push({ id, ...bounds }));
    }
    measureBounds(viewportRef.current, 0, (bounds) => {
      started.viewport = bounds;
      updateDrag(started.pointerY);
    });
    setDraggedId(entryId);
    setTargetBoxId(sourceBoxId);
  }

  function endDrag(isDropped: boolean): void {
    const ended = drag.current;
    drag.current = undefined;
    setDraggedId(undefined);
    setTargetBoxId(undefined);
    if (!isDropped || !ended) return;
    const boxId = findTargetBoxId(ended, scrollOffset.current);
    if (boxId !== ended.sourceBoxId) onDrop(ended.entryId, boxId);
  }

  useEffect(() => {
    if (draggedId === undefined) return undefined;
    return runEachFrame((elapsedMs) => {
      const distance = getScrollSpeed(drag.current) * elapsedMs;
      if (distance === 0) return;
      scrollViewRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: false });
    });
  }, [draggedId, scrollViewRef]);

  const handlers = { startDrag, updateDrag, endDrag };
  return { draggedId, targetBoxId, pointerOffset, handlers, registerBox, setScrollOffset };
}

/** Calls `onFrame` on every animation frame until the returned function is called. */
function runEachFrame(onFrame: (elapsedMs: number) => void): () => void {
  let previousTime: number | undefined;
  let frameId = requestAnimationFrame(handleFrame);
  function handleFrame(time: number): void {
    onFrame(time - (previousTime ?? time));
    previousTime = time;
    frameId = requestAnimationFrame(handleFrame);
  }
  return () => cancelAnimationFrame(frameId);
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

/** The box under the pointer, or else the nearest one. The source box until boxes are measured. */
function findTargetBoxId(
  { sourceBoxId, pointerY, boxes }: DragState,
  scrollOffset: number,
): string {
  const y = pointerY + scrollOffset;
  return minBy(boxes, ({ top, bottom }) => Math.abs(y - clamp(y, top, bottom)))?.id ?? sourceBoxId;
}

/** Points per millisecond, negative towards the top. It grows as the pointer nears an edge. */
function getScrollSpeed(drag: DragState | undefined): number {
  if (!drag?.viewport || Math.abs(drag.pointerY - drag.startY) < TAP_TOLERANCE) return 0;
  const { pointerY, viewport } = drag;
  const topDepth = Math.max(0, viewport.top + SCROLL_EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - (viewport.bottom - SCROLL_EDGE_HEIGHT));
  return clamp((bottomDepth - topDepth) / SCROLL_EDGE_HEIGHT, -1, 1) * MAX_SCROLL_POINTS_PER_MS;
}
