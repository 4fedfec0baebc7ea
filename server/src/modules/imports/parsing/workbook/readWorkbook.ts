import { posix } from 'node:path';
import { DomainError } from '../../../../domain/errors/DomainError.js';
import type { Cell, Sheet, SheetRow } from '../cells.js';
import { requireCellCountWithinLimit } from '../limits.js';
import { SerializedList } from '../SerializedList.js';
import { openArchive, readElements, type Archive } from './archive.js';
import { decodeText, readDateStyles, readSharedStrings, toCell, type CellContext } from './cellValues.js';

/** The 1900 system counts a 29 February 1900, so its later dates start from 30 December. */
const EPOCH_1900_TIMESTAMP = Date.UTC(1899, 11, 30);
const EPOCH_1904_TIMESTAMP = Date.UTC(1904, 0, 1);

interface Relationship {
  id: string | undefined;
  /** The last segment of the type's URL, which the transitional and strict formats share. */
  type: string;
  path: string;
}

interface WorkbookIndex {
  sheets: { name: string; path: string }[];
  context: CellContext;
}

async function readRelationships(archive: Archive): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await readElements(archive, 'xl/_rels/workbook.xml.rels', ({ name, attributes: { Id, Type = '', Target = '' } }) => {
    if (name === 'Relationship') {
      relationships.push({ id: Id, type: posix.basename(Type), path: posix.resolve('/xl', Target).slice(1) });
    }
  });
  return relationships;
}

async function readIndex(archive: Archive): Promise<WorkbookIndex> {
  const relationships = await readRelationships(archive);
  const sheets: WorkbookIndex['sheets'] = [];
  let epochTimestamp = EPOCH_1900_TIMESTAMP;
  await readElements(archive, 'xl/workbook.xml', ({ name, attributes }) => {
    if (name === 'workbookPr' && (attributes.date1904 === '1' || attributes.date1904 === 'true')) {
      epochTimestamp = EPOCH_1904_TIMESTAMP;
    } else if (name === 'sheet') {
      const relationshipId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      const worksheet = relationships.find(({ id, type }) => id === relationshipId && type === 'worksheet');
      if (worksheet) {
        sheets.push({ name: decodeText(attributes.name ?? ''), path: worksheet.path });
      }
    }
  });
  const findPath = (partType: string): string | undefined =>
    relationships.find(({ type, path }) => type === partType && archive.entriesByPath.has(path))?.path;
  const sharedStringsPath = findPath('sharedStrings');
  const stylesPath = findPath('styles');
  const sharedStrings = sharedStringsPath ? await readSharedStrings(archive, sharedStringsPath) : [];
  const isDateStyle = stylesPath ? await readDateStyles(archive, stylesPath) : [];
  return { sheets, context: { sharedStrings, isDateStyle, epochTimestamp } };
}

/** Converts an address such as AB12 to 27. Undefined if `address` is absent. */
function toColumnIndex(address = ''): number | undefined {
  const letters = /^[A-Z]{1,3}/.exec(address)?.[0];
  return letters ? [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1 : undefined;
}

/** Calls `onRow` for each non-empty row. A row or cell without an address follows the previous one. */
function readRows(archive: Archive, path: string, context: CellContext, onRow: (row: SheetRow) => void): Promise<void> {
  let rowNumber = 0;
  let columnIndex = -1;
  let sparseCells: Cell[] = [];
  return readElements(archive, path, (element) => {
    if (element.name === 'c') {
      columnIndex = toColumnIndex(element.attributes.r) ?? columnIndex + 1;
      const cell = toCell(element, context);
      if (cell !== '') {
        sparseCells[columnIndex] = cell;
      }
    } else if (element.name === 'row') {
      rowNumber = parseInt(element.attributes.r ?? '', 10) || rowNumber + 1;
      if (sparseCells.length > 0) {
        onRow({ rowNumber, cells: Array.from({ length: sparseCells.length }, (_, index) => sparseCells[index] ?? '') });
      }
      columnIndex = -1;
      sparseCells = [];
    }
  });
}

async function readSheets(archive: Archive): Promise<Sheet[]> {
  const index = await readIndex(archive);
  const sheets: Sheet[] = [];
  let cellCount = 0;
  for (const { name, path } of index.sheets) {
    const rows = new SerializedList<SheetRow>();
    await readRows(archive, path, index.context, (row) => {
      cellCount += row.cells.length;
      requireCellCountWithinLimit(cellCount);
      rows.push(row);
    });
    sheets.push({ name, rows });
  }
  return sheets;
}

/** Holds the cells' values in memory, and never a whole XML entry. */
export async function readWorkbook(file: Uint8Array): Promise<Sheet[]> {
  try {
    return await readSheets(await openArchive(file));
  } catch (error) {
    // The libraries' messages can quote the file's content, so they are not passed on.
    throw error instanceof DomainError
      ? error
      : new DomainError('IMPORT_WORKBOOK_INVALID', 'file is not a readable xlsx workbook');
  }
}
