import {showErrorToast} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import {getEvidencePath} from '@/sync/evidenceJob';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useEffect, useEffectEvent, useRef} from 'react';

/**
 * Returns a function that registers a file stored on the device. On unmount, each registered file
 * whose record was not saved is removed.
 */
export function useFileCleanup(): (evidence: Evidence) => void {
  const {files} = useServices();
  const {user, localBooks} = useUserRuntime();
  const registeredRef = useRef<Evidence[]>([]);

  const removeUnsavedFiles = useEffectEvent(async () => {
    for (const evidence of registeredRef.current) {
      const books = await localBooks.readBooks();
      if (!books.evidence.has(evidence.id))
        await files.removePath(getEvidencePath(user.id, evidence));
    }
  });
  useEffect(() => () => void removeUnsavedFiles().catch(showErrorToast), []);

  return evidence => void registeredRef.current.push(evidence);
}
