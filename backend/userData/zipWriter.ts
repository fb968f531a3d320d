import {ZipArchive} from 'archiver';
import {once} from 'node:events';
import {Readable, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

/** Higher levels take much longer on JSON for little gain. */
const COMPRESSION_LEVEL = 2;

export interface ArchiveFile {
  name: string;
  /** A Buffer is stored as it is, since images and PDFs are already compressed. */
  content: Buffer | Iterable<string> | AsyncIterable<string>;
}

/** Asks `files` for the next file only when `output` is ready for it, so memory use stays flat. */
export async function writeZip(files: AsyncIterable<ArchiveFile>, output: Writable): Promise<void> {
  const archive = new ZipArchive({zlib: {level: COMPRESSION_LEVEL}});
  const controller = new AbortController();
  const {signal} = controller;

  async function appendFiles(): Promise<void> {
    for await (const {name, content} of files) {
      if (Buffer.isBuffer(content)) archive.append(content, {name, store: true});
      // archiver does not forward a source's error, and would wait for its end forever.
      else
        archive.append(
          Readable.from(content).on('error', error => archive.destroy(error)),
          {name},
        );
      await once(archive, 'entry', {signal});
      while (output.writableNeedDrain) await once(output, 'drain', {signal});
    }
    await archive.finalize();
  }

  try {
    await Promise.all([pipeline(archive, output, {signal}), appendFiles()]);
  } finally {
    // After a failure this destroys `output`, so that a partial archive never looks complete.
    controller.abort();
  }
}
