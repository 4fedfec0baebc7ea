import { parentPort, workerData } from 'node:worker_threads';
import { DomainError } from '../../../domain/errors/DomainError.js';
import type { ParsedMemberFile } from './parseMemberFile.js';
import type { ParsedMenuFile } from './parseMenuFile.js';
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

/** Loading modules takes longer than parsing a small file, so only the parser for `kind` is loaded. */
async function parseFile({ kind, upload, region }: ParseRequest): Promise<ParsedFiles[ImportKind]> {
  if (kind === 'members') {
    const { parseMemberFile } = await import('./parseMemberFile.js');
    return parseMemberFile(upload, region);
  }
  const { parseMenuFile } = await import('./parseMenuFile.js');
  return parseMenuFile(upload, region);
}

async function handleRequest(request: ParseRequest): Promise<ParseResponse> {
  try {
    return { parsedFile: await parseFile(request) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { refusal: { code: error.code, message: error.message, details: error.details } };
    }
    throw error;
  }
}

function listTransferables(response: ParseResponse): ArrayBuffer[] {
  return 'parsedFile' in response && 'serializedBatches' in response.parsedFile
    ? response.parsedFile.serializedBatches.map(({ buffer }) => buffer)
    : [];
}

const response = await handleRequest(workerData);
parentPort?.postMessage(response, listTransferables(response));
