import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useReducedMotion } from '../../theme';

/** Returns the ref of a scroll view that goes to its top, where `error` is shown, when it is set. */
export function useScrollToError(error: Error | null): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }, [error, isMotionReduced]);
  return scrollRef;
}
