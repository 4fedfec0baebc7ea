import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { DomainError } from '../domain/errors/DomainError.js';

const MAX_JSON_BYTES = 256 * 1024;

export const readJsonBody: (request: Request, response: Response) => Promise<void> = promisify(
  express.json({ limit: MAX_JSON_BYTES }),
);

export function readMultipartBody(request: Request, response: Response, maxFileBytes: number): Promise<void> {
  const parseBody = multer({ limits: { fileSize: maxFileBytes, files: 1, fields: 10 } }).single('file');
  return new Promise((resolve, reject) => {
    parseBody(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        reject(new DomainError('PAYLOAD_TOO_LARGE', `file exceeds ${maxFileBytes} bytes`));
      } else if (error) {
        reject(new DomainError('REQUEST_MALFORMED', `multipart body is malformed: ${String(error)}`));
      } else {
        resolve();
      }
    });
  });
}
