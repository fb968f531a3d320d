import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import {getEvidencePath} from '@/sync/evidenceJob';
import {EVIDENCE_PATH} from '@aotoji/books/api/evidence';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useQuery} from '@tanstack/react-query';
import {Image} from 'react-native';
import type {Size} from '../domain/imageLayout';

/** The file may still be uploading from another device. */
const RETRY_INTERVAL_MS = 10_000;

export function isImageEvidence(evidence: Evidence): boolean {
  return evidence.mime.startsWith('image/');
}

function measureImage(uri: string): Promise<Size> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({width, height}), reject),
  );
}

/** The local copy of an evidence file, downloaded and cached on first use. */
export function useEvidenceFile(evidence: Evidence) {
  const {files} = useServices();
  const {api, user} = useUserRuntime();
  return useQuery({
    queryKey: ['evidenceFile', evidence.id],
    staleTime: Infinity,
    refetchInterval: query => (query.state.error ? RETRY_INTERVAL_MS : false),
    async queryFn() {
      const path = getEvidencePath(user.id, evidence);
      if (!(await files.findUri(path)))
        await api.downloadFile(`${EVIDENCE_PATH}/${evidence.id}`, path);
      const uri = await files.findUri(path);
      if (!uri) throw new Error(`No file at path "${path}" after download`);
      return {uri, imageSize: isImageEvidence(evidence) ? await measureImage(uri) : null};
    },
  });
}
