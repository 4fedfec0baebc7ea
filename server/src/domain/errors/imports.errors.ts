import { z } from 'zod';

export const importsErrors = {
  IMPORT_CONTENT_TOO_LARGE: { status: 413 },
  IMPORT_TOO_MANY_ROWS: { status: 413, detailsSchema: z.object({ maxCount: z.int() }) },
  IMPORT_FILE_EMPTY: { status: 422 },
  IMPORT_NOT_UTF8: { status: 422 },
  IMPORT_QUOTES_INVALID: { status: 422, detailsSchema: z.object({ rowNumber: z.int() }) },
  IMPORT_WORKBOOK_INVALID: { status: 422 },
  IMPORT_QUEUE_FULL: { status: 429 },
};
