import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** True while the second tap of a double tap on the previous screen can still reach this one. */
export function useDoubleTapGuard(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}
