import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import pLimit from 'p-limit';
import { DomainError } from '../../domain/errors/DomainError.js';
import { MAX_FILE_BYTES } from './parsing/limits.js';
import type { ImportKind, ParsedFiles, ParseRequest, ParseResponse } from './parsing/parseWorker.js';
import type { ImportUpload, StoreRegion } from './parsing/table.js';

const PARSE_TIMEOUT_MS = 60_000;
const MAX_QUEUED_COUNT = 20;
const MAX_QUEUED_BYTES = 2 * MAX_FILE_BYTES;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 64, maxYoungGenerationSizeMb: 4 };
const RESOURCE_ERROR_CODES: unknown[] = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const runExclusively = pLimit(1);
let queuedBytes = 0;

function startWorker(options: WorkerOptions): Worker {
  const entryUrl = new URL('./parsing/parseWorker.js', import.meta.url);
  if (import.meta.url.endsWith('.js')) {
    return new Worker(entryUrl, options);
  }
  // This module is running from its TypeScript source, and a worker does not inherit its parent's loader.
  const script = `import('tsx/esm/api').then(({ register }) => { register(); return import(${JSON.stringify(entryUrl)}); })`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}

async function parseInWorker<Kind extends ImportKind>(request: ParseRequest<Kind>): Promise<ParsedFiles[Kind]> {
  const worker = startWorker({ workerData: request, resourceLimits: RESOURCE_LIMITS });
  try {
    const messages = await once(worker, 'message', { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
    const response: ParseResponse<Kind> = messages[0];
    if ('refusal' in response) {
      const { code, message, details } = response.refusal;
      throw Object.assign(new DomainError(code, message), { details });
    }
    return response.parsedFile;
  } catch (error) {
    if (error instanceof Error && 'code' in error && RESOURCE_ERROR_CODES.includes(error.code)) {
      throw new DomainError('IMPORT_CONTENT_TOO_LARGE', `parsing exceeded its memory limit or timeout: ${error.code}`);
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Parses `upload` in a new worker thread and passes the result to `operation`.
 * A process runs one import at a time, so imports hold one worker, one parsed file and one database connection at most.
 */
export async function withParsedFile<Kind extends ImportKind, Result>(
  kind: Kind,
  upload: ImportUpload,
  { countryCode, currencyCode, currencyDigits }: StoreRegion,
  operation: (parsedFile: ParsedFiles[Kind]) => Promise<Result>,
): Promise<Result> {
  const fileBytes = upload.file.length;
  if (runExclusively.pendingCount >= MAX_QUEUED_COUNT || queuedBytes + fileBytes > MAX_QUEUED_BYTES) {
    throw new DomainError(
      'IMPORT_QUEUE_FULL',
      `import queue is limited to ${MAX_QUEUED_COUNT} files and ${MAX_QUEUED_BYTES} bytes`,
    );
  }
  const region = { countryCode, currencyCode, currencyDigits };
  queuedBytes += fileBytes;
  try {
    return await runExclusively(async () => operation(await parseInWorker({ kind, upload, region })));
  } finally {
    queuedBytes -= fileBytes;
  }
}
