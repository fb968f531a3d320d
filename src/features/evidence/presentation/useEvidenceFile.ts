import {useServices} from '@/services/context';
import {useUserRuntime} from '@/store/hooks';
import type {Evidence} from '@aotoji/books/records/evidence';
import {useQuery} from '@tanstack/react-query';
import {Image} from 'react-native';
import {fetchEvidenceFile} from '../data/fetchEvidenceFile';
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
      const uri = await fetchEvidenceFile({files, api, userId: user.id}, evidence);
      return {uri, imageSize: isImageEvidence(evidence) ? await measureImage(uri) : null};
    },
  });
}
