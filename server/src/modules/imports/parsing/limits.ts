import { DomainError } from '../../../domain/errors/DomainError.js';
import { MAX_ITEM_COUNT } from '../../menu/menu.schemas.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;
export const MAX_COLUMN_COUNT = 500;
/** The header must be among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const SAMPLE_COUNT = 3;
/** Per reason and field. A preview counts further rows without listing them. */
export const MAX_LISTED_ROW_COUNT = 1000;

const MAX_ROW_COUNT = 100_000;
const MAX_CELL_COUNT = 2_500_000;

export function requireCellCountWithinLimit(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new DomainError('IMPORT_CONTENT_TOO_LARGE', `file has more than ${MAX_CELL_COUNT} cells`);
  }
}

export function requireRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new DomainError('IMPORT_TOO_MANY_ROWS', `file has more than ${MAX_ROW_COUNT} rows`, {
      maxCount: MAX_ROW_COUNT,
    });
  }
}

export function requireItemCountWithinLimit(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new DomainError('ITEM_LIMIT_REACHED', `import would exceed ${MAX_ITEM_COUNT} items`, {
      maxCount: MAX_ITEM_COUNT,
    });
  }
}
