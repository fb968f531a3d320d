import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {ApiError} from '@aotoji/books/api/errors';
import {applyWrites, EMPTY_BOOKS} from '@aotoji/books/books';
import {readFile} from 'node:fs/promises';
import {identifyFile} from '../../backend/evidence/fileType';
import {describeReading} from '../../backend/extraction/describeReading';
import {createDocumentReader} from '../../backend/reader/createDocumentReader';
import type {DocumentReader} from '../../backend/reader/types';

const NEW_USER_BOOKS = applyWrites(
  EMPTY_BOOKS,
  DEFAULT_ACCOUNTS.map(record => ({collection: 'accounts', record})),
);

async function inspectFile(reader: DocumentReader, file: string): Promise<object> {
  try {
    const content = await readFile(file);
    const startMs = performance.now();
    const reading = await reader.readReceipt({content, mime: await identifyFile(content)});
    const {needsReview, accounts} = describeReading(NEW_USER_BOOKS, reading);
    const {date, amountYen, shop, total10, total8, registrationNumber, payment} = reading;
    return {
      file,
      date,
      amountYen,
      shop,
      total10,
      total8,
      registrationNumber,
      payment,
      needsReview,
      accounts: accounts.map(account => account.name),
      ms: Math.round(performance.now() - startMs),
    };
  } catch (error) {
    if (error instanceof ApiError) return {file, error: error.code};
    throw error;
  }
}

export async function* inspectFiles(filePaths: string[]): AsyncGenerator<object> {
  const reader = createDocumentReader();
  try {
    // Loads the models, so that `ms` excludes that time.
    if (filePaths[0]) await inspectFile(reader, filePaths[0]);
    for (const filePath of filePaths) yield await inspectFile(reader, filePath);
  } finally {
    await reader.close();
  }
}
