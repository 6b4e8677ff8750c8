import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import type RawBottomSheet from 'react-native-raw-bottom-sheet';

const FADE_OUT_DURATION_MS = 400;

type SheetPresentation = {
  sheetRef: RefObject<ComponentRef<typeof RawBottomSheet> | null>;
  handleShow: () => void;
  handleDismiss: () => void;
};

// iOS never presents a modal that opens while another is visible, so sheets open one at a time.
const openCallbackQueue: (() => void)[] = [];

/** Calls `openSheet` once the earlier sheets have left. Returns the function that dequeues it. */
function enqueueSheet(openSheet: () => void): () => void {
  openCallbackQueue.push(openSheet);
  if (openCallbackQueue.length === 1) {
    openSheet();
  }
  return () => {
    const index = openCallbackQueue.indexOf(openSheet);
    openCallbackQueue.splice(index, 1);
    if (index === 0) {
      openCallbackQueue[0]?.();
    }
  };
}

/** Drives the library's imperative sheet from `isOpen`. Calls `onClose` for a user's dismissal. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const sheetRef: SheetPresentation['sheetRef'] = useRef(null);
  const isShownRef = useRef(false);

  // The library's drag handler keeps the first `onClose`, and it also reports our own `close()`.
  const onCloseRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    onCloseRef.current = isOpen ? onClose : null;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const sheet = sheetRef.current;
    isShownRef.current = false;
    const dequeueSheet = enqueueSheet(() => sheet?.open());
    return () => {
      onCloseRef.current = null;
      sheet?.close();
      if (isShownRef.current) {
        setTimeout(dequeueSheet, FADE_OUT_DURATION_MS);
      } else {
        dequeueSheet();
      }
    };
  }, [isOpen]);

  return {
    sheetRef,
    handleShow: () => {
      isShownRef.current = true;
    },
    handleDismiss: () => onCloseRef.current?.(),
  };
}
