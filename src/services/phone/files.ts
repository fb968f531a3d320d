import * as fs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import type {FileService} from '../types';
import {toAbsolutePath, toFileUri} from './paths';

const UPLOAD_TIMEOUT_MS = 300_000;
const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

function resolvePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** Creates the parent directory and removes an existing file, which iOS refuses to overwrite. */
export async function prepareDestination(absolutePath: string): Promise<string> {
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removeIfPresent(absolutePath);
  return absolutePath;
}

/** react-native-fs rejects for a status of 400 or more, with the response in `error.result`. */
function getErrorResponse(error: Error & {result?: fs.UploadResultT}): fs.UploadResultT {
  if (!error.result) throw error;
  return error.result;
}

function parseUploadResult({statusCode, body}: fs.UploadResultT) {
  // On iOS a network failure resolves, without a status code.
  if (!statusCode) throw new Error('Upload received no response');
  return {status: statusCode, body};
}

export const phoneFiles: FileService = {
  async storeFile(uri, path) {
    const destination = await prepareDestination(resolvePath(path));
    await fs.copyFile(toAbsolutePath(uri), destination);
    return {
      sha256: await fs.hash(destination, 'sha256'),
      byteCount: (await fs.stat(destination)).size,
    };
  },

  async writeText(path, text) {
    const destination = await prepareDestination(resolvePath(path));
    await fs.writeFile(destination, text, 'utf8');
    return toFileUri(destination);
  },

  findUri: async path =>
    (await fs.exists(resolvePath(path))) ? toFileUri(resolvePath(path)) : null,

  readBytes: async uri => toByteArray(await fs.readFile(toAbsolutePath(uri), 'base64')),

  removePath: path => removeIfPresent(resolvePath(path)),

  async removeTemporaryFiles() {
    for (const directory of new Set([fs.CachesDirectoryPath, fs.TemporaryDirectoryPath])) {
      // The system keeps a few cache entries of its own, which cannot be removed.
      await Promise.allSettled((await fs.readDir(directory)).map(item => fs.unlink(item.path)));
    }
  },

  uploadFile({path, url, headers, mime, fields}) {
    const {jobId, promise} = fs.uploadFiles({
      toUrl: url,
      method: 'POST',
      headers,
      fields,
      // Android writes the part's header as Latin-1, so the file name must be ASCII.
      files: [{name: 'file', filename: 'evidence', filepath: resolvePath(path), filetype: mime}],
    });
    return new Promise((resolve, reject) => {
      // The Android uploader has no timeout, and a stalled upload would block the queue.
      const timer = setTimeout(() => {
        fs.stopUpload(jobId);
        reject(new Error(`Upload exceeded ${UPLOAD_TIMEOUT_MS} ms`));
      }, UPLOAD_TIMEOUT_MS);
      promise
        .catch(getErrorResponse)
        .then(parseUploadResult)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
  },

  async downloadFile({path, url, headers, onProgress}) {
    // An interrupted download must not be mistaken for the cached file.
    const partialPath = await prepareDestination(`${resolvePath(path)}.partial`);
    const {statusCode} = await new Promise<fs.DownloadResultT>((resolve, reject) => {
      fs.downloadFile({
        fromUrl: url,
        toFile: partialPath,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        readTimeout: READ_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        // iOS reports progress only when `begin` is set too.
        begin: () => onProgress?.(0),
        progress: ({bytesWritten}) => onProgress?.(bytesWritten),
        // On iOS the promise never settles if an interrupted download could be resumed.
        resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
      }).promise.then(resolve, reject);
    });
    if (statusCode === 200)
      await fs.moveFile(partialPath, await prepareDestination(resolvePath(path)));
    return {status: statusCode};
  },
};
