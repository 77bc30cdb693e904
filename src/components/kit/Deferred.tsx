import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Renders at once, for content that is in view. */
  urgent?: boolean;
  children: ReactNode;
}

/** Renders and updates content that is out of view only after the rest has been painted. */
export function Deferred({ urgent, children }: DeferredProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return urgent ? children : deferredChildren;
}
