import {showToast} from '@/components/ui/Toast';
import {describeError} from '@/i18n/describeError';
import {useRef, useState} from 'react';

export function showErrorToast(error: unknown): void {
  showToast({message: describeError(error), isError: true});
}

/** Wraps a button's handler: a second tap while it runs is ignored, and a failure is shown. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  // State alone would let two taps in one frame both pass.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    await action(...parameters).catch(showErrorToast);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return {run, isPending};
}
