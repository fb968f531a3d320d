import type {FileService} from '../../src/services/types';

interface BlobStore {
  readBlob: (path: string) => Promise<Blob>;
  writeBlob: (path: string, blob: Blob) => Promise<void>;
}

/** Uploads and downloads on the standard fetch API, for browsers and Node. */
export function createFetchTransfers({
  readBlob,
  writeBlob,
}: BlobStore): Pick<FileService, 'uploadFile' | 'downloadFile'> {
  return {
    async uploadFile({path, url, headers, mime, fields}) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', new Blob([await readBlob(path)], {type: mime}));
      const response = await fetch(url, {method: 'POST', headers, body: form});
      return {status: response.status, body: await response.text()};
    },

    async downloadFile({path, url, headers, onProgress}) {
      const response = await fetch(url, {headers});
      if (response.status !== 200) return {status: response.status};
      let byteCount = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          byteCount += chunk.length;
          onProgress?.(byteCount);
          controller.enqueue(chunk);
        },
      });
      await writeBlob(
        path,
        await new Response(response.body?.pipeThrough(progressStream), response).blob(),
      );
      return {status: response.status};
    },
  };
}
