import { parentPort, workerData } from 'node:worker_threads';
import { DomainError } from '../../../domain/errors/DomainError.js';
import { parseMemberFile, type ParsedMemberFile } from './parseMemberFile.js';
import { parseMenuFile, type ParsedMenuFile } from './parseMenuFile.js';
import type { ImportUpload, StoreRegion } from './table.js';

export interface ParsedFiles {
  members: ParsedMemberFile;
  menu: ParsedMenuFile;
}

export type ImportKind = keyof ParsedFiles;

export interface ParseRequest<Kind extends ImportKind = ImportKind> {
  kind: Kind;
  upload: ImportUpload;
  region: StoreRegion;
}

/** A refusal is sent as data, because an error loses its class between threads. */
export type ParseResponse<Kind extends ImportKind = ImportKind> =
  { parsedFile: ParsedFiles[Kind] } | { refusal: Pick<DomainError, 'code' | 'message' | 'details'> };

async function handleRequest({ kind, upload, region }: ParseRequest): Promise<ParseResponse> {
  try {
    return {
      parsedFile: kind === 'members' ? await parseMemberFile(upload, region) : await parseMenuFile(upload, region),
    };
  } catch (error) {
    if (error instanceof DomainError) {
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
    throw error;
  }
}

parentPort?.postMessage(await handleRequest(workerData));
