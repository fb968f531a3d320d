import AdmZip from 'adm-zip';

/** The contents of a ZIP archive by file name. Reading each file verifies its checksum. */
export function readArchive(content: Uint8Array): Record<string, Buffer> {
  const entries = new AdmZip(Buffer.from(content)).getEntries();
  return Object.fromEntries(entries.map(entry => [entry.entryName, entry.getData()]));
}
