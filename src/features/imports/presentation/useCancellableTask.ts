import type {PageProgress} from '@aotoji/books/api/imports';
import {useEffect, useRef, useState} from 'react';

export interface TaskProgress {
  stage: 'opening' | 'reading' | 'comparing' | 'uploading' | 'saving' | 'syncing';
  /** 0 to 1. */
  fraction: number;
  page?: PageProgress | null;
}

export interface TaskControl {
  signal: AbortSignal;
  reportProgress: (progress: TaskProgress) => void;
}

/** Lets the screen draw and take a tap before synchronous work goes on. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs one task at a time. After cancel or unmount, its progress, result and error are ignored. */
export function useCancellableTask() {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishTask() {
    controllerRef.current = null;
    setProgress(null);
  }

  async function runTask<Result>(
    task: (control: TaskControl) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const reportProgress = (nextProgress: TaskProgress) => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    setError(null);
    try {
      const result = await task({signal, reportProgress});
      if (!signal.aborted) onSuccess(result);
    } catch (cause) {
      if (!signal.aborted) setError(cause);
    }
    if (!signal.aborted) finishTask();
  }

  function cancelTask() {
    controllerRef.current?.abort();
    finishTask();
  }

  return {progress, error, runTask, cancelTask};
}
