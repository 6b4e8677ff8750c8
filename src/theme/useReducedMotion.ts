import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Starts as true, so that nothing animates before the system setting has been read. */
export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
