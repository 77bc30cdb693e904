import { useEffect, useState } from 'react';

/** Returns whether a cooldown of `durationMs` is running, and the function that starts one. */
export function useCooldown(durationMs: number): [boolean, () => void] {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [isActive, durationMs]);

  return [isActive, () => setIsActive(true)];
}
