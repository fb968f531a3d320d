import {createFetchTransfers} from '../../dev/services/fetchTransfers';

/** The part of FileService that sync uses, for tests that run on Node. */
export function createMemoryFiles() {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    findUri: async (path: string) => (contents.has(path) ? `memory:${path}` : null),
    ...createFetchTransfers({
      readBlob: async path => new Blob([new Uint8Array(contents.get(path) ?? [])]),
      async writeBlob(path, blob) {
        contents.set(path, new Uint8Array(await blob.arrayBuffer()));
      },
    }),
  };
}
