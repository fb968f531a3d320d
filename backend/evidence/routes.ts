import {ApiError} from '@aotoji/books/api/errors';
import {EVIDENCE_PATH, uploadFieldsSchema} from '@aotoji/books/api/evidence';
import {LIMITS} from '@aotoji/books/limits';
import {idSchema} from '@aotoji/books/records/fields';
import multer from 'multer';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import type {BackendContext} from '../context';
import {parseInput, type Route} from '../http/route';
import {readFile, saveFile} from './fileStore';
import {identifyFile} from './fileType';
import {saveTemporaryFile} from './temporaryFiles';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

// busboy reports the limit on reaching fileSize, so one more byte admits a file of exactly the limit.
const parseMultipartBody = promisify(
  multer({
    limits: {fileSize: LIMITS.evidenceBytes + 1, files: 1, fields: 4, fieldSize: 1024},
  }).single('file'),
);

function createTooLargeError(): ApiError {
  return new ApiError('file_too_large', `File exceeds the limit of ${LIMITS.evidenceBytes} bytes`);
}

function throwMultipartError(error: Error): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
    throw createTooLargeError();
  throw new ApiError('invalid_request', `Malformed multipart body: ${error.message}`);
}

export function createEvidenceRoutes(context: BackendContext): Route[] {
  const {pool} = context;
  return [
    {
      method: 'post',
      path: EVIDENCE_PATH,
      isPublic: false,
      async handle({request, response, userId}) {
        if (Number(request.get('Content-Length')) > LIMITS.evidenceBytes + MULTIPART_OVERHEAD_BYTES)
          throw createTooLargeError();
        await parseMultipartBody(request, response).catch(throwMultipartError);
        if (!request.file)
          throw new ApiError('invalid_request', 'Multipart field "file" is missing');
        const {buffer: content, mimetype} = request.file;
        if (content.length > LIMITS.evidenceBytes) throw createTooLargeError();
        const {fileKey = randomUUID(), isTemporary} = parseInput(uploadFieldsSchema, {
          ...request.body,
        });
        const file = {content, mime: await identifyFile(content, mimetype)};
        response.json(
          isTemporary
            ? await saveTemporaryFile(context, userId, fileKey, file)
            : await saveFile(pool, userId, fileKey, file),
        );
      },
    },
    {
      method: 'get',
      path: `${EVIDENCE_PATH}/:fileKey`,
      isPublic: false,
      async handle({request, response, userId}) {
        const {content, mime} = await readFile(
          pool,
          userId,
          parseInput(idSchema, request.params.fileKey),
        );
        response.attachment().setHeader('Content-Type', mime).send(content);
      },
    },
  ];
}
