import {hideToast, showToast, type Toast} from '@/components/ui/Toast';
import {useEffect, useRef} from 'react';

/** Shows a form's error until `values` change or the form unmounts, which makes it stale. */
export function useValidationToast(values: unknown): (message: string) => void {
  const toastRef = useRef<Toast | null>(null);
  useEffect(() => () => hideToast(toastRef.current), [values]);
  return function showValidationToast(message) {
    toastRef.current = {message, isError: true};
    showToast(toastRef.current);
  };
}
