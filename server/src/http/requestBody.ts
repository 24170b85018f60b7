import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer from 'multer';

import { Problem } from './problem';

export const MEGABYTE = 1024 * 1024;
const MAX_JSON_BYTES = 5 * MEGABYTE;

/** Validation reports each invalid item, so a longer list could exhaust the heap before its length is refused. */
const MAX_LIST_LENGTH = 5000;

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));

function hasOversizedList(body: unknown): boolean {
  const pendingValues = [body];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value !== 'object' || value === null) continue;
    const children = Object.values(value);
    if (children.length > MAX_LIST_LENGTH) return true;
    pendingValues.push(...children);
  }
  return false;
}

async function readJsonBody(request: Request, response: Response): Promise<void> {
  try {
    await parseJson(request, response);
  } catch (error) {
    if (error instanceof Error && 'status' in error && error.status === 413) {
      throw new Problem(413, 'body_too_large', `The JSON body exceeds ${MAX_JSON_BYTES / MEGABYTE} MB`);
    }
    throw new Problem(400, 'invalid_json', 'The body is not valid JSON');
  }
  if (hasOversizedList(request.body))
    throw new Problem(400, 'invalid_request', `A list in the body exceeds ${MAX_LIST_LENGTH} items`);
}

async function readMultipartBody(request: Request, response: Response, maxUploadBytes: number): Promise<void> {
  const upload = multer({ limits: { fileSize: maxUploadBytes, files: 1, fields: 10, fieldSize: 1024 } });
  try {
    await promisify(upload.single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Problem(413, 'file_too_large', `The file exceeds ${maxUploadBytes / MEGABYTE} MB`);
    }
    throw new Problem(400, 'invalid_upload', 'The body must be multipart, with one file in the field "file"');
  }
}

/** Sets `request.body`, and `request.file` when `maxUploadBytes` is given. */
export function readRequestBody(request: Request, response: Response, maxUploadBytes?: number): Promise<void> {
  return maxUploadBytes ? readMultipartBody(request, response, maxUploadBytes) : readJsonBody(request, response);
}

export function getUploadedFile(request: Request): Buffer {
  if (!request.file) throw new Problem(400, 'invalid_upload', 'The multipart field "file" is missing');
  return request.file.buffer;
}
