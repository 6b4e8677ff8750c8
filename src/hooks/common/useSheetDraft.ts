import { useState, type Dispatch, type SetStateAction } from 'react';

/** State that restarts from `initialDraft` each time a sheet opens. */
export function useSheetDraft<Draft>(
  initialDraft: Draft,
  isOpen: boolean,
): [Draft, Dispatch<SetStateAction<Draft>>] {
  const [draft, setDraft] = useState(initialDraft);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setDraft(initialDraft);
    }
  }
  return [draft, setDraft];
}
