import {useCallback, useState} from 'react';

interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setOpen] = useState(false);
  return {isOpen, open: useCallback(() => setOpen(true), []), close: useCallback(() => setOpen(false), [])};
}
