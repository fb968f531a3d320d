import type {SheetControl} from '@/components/ui/Sheet';
import {useState} from 'react';

/** Spread `control` onto a sheet and call `open` from its trigger. */
export function useSheet(): {open: () => void; control: SheetControl} {
  const [isOpen, setIsOpen] = useState(false);
  return {open: () => setIsOpen(true), control: {isOpen, onClose: () => setIsOpen(false)}};
}
