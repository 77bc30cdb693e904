import { useRef } from 'react';

export type PressHandler = () => unknown;

/** Wraps `onPress` so that presses are ignored until the promise it returns has settled. */
export function useExclusivePress(onPress: PressHandler | undefined): () => void {
  const isPending = useRef(false);

  return () => {
    if (isPending.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}
