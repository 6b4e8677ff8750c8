import { useMemo, useState } from 'react';

export type Disclosure = { isOpen: boolean; onOpen: () => void; onClose: () => void };

/** The open state of a sheet. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({ isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) }),
    [isOpen],
  );
}
