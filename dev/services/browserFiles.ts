import {bytesToHex} from '@noble/hashes/utils.js';
import {createStore, delMany, get, keys, set} from 'idb-keyval';
import type {FileService, LocalFile} from '../../src/services/types';
import {createFetchTransfers} from './fetchTransfers';

const store = createStore('files', 'files');

export async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return {uri: URL.createObjectURL(blob), name, mime: blob.type, byteCount: blob.size};
}

export const browserFiles: FileService = {
  async storeFile(uri, path) {
    const blob = await readUri(uri);
    const content = await blob.arrayBuffer();
    await set(path, new Blob([content], {type: blob.type}), store);
    return {
      sha256: bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content))),
      byteCount: blob.size,
    };
  },
  async writeText(path, text) {
    const blob = new Blob([text]);
    await set(path, blob, store);
    return URL.createObjectURL(blob);
  },
  async findUri(path) {
    const blob = await get<Blob>(path, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  readBytes: async uri => new Uint8Array(await (await readUri(uri)).arrayBuffer()),
  async removePath(path) {
    const storedPaths = await keys<string>(store);
    await delMany(
      storedPaths.filter(storedPath => `${storedPath}/`.startsWith(`${path}/`)),
      store,
    );
  },
  // Temporary files are object URLs, which never reach the disk.
  removeTemporaryFiles: () => Promise.resolve(),
  ...createFetchTransfers({
    readBlob: async path => (await get<Blob>(path, store)) ?? new Blob(),
    writeBlob: (path, blob) => set(path, blob, store),
  }),
};
