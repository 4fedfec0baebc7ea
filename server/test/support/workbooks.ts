import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** `value` is text, a number, `{ serialDate }` or `{ error }`. */
function buildCellXml(value, address) {
  if (typeof value === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  }
  if (value.error) {
    return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
  }
  return `<c r="${address}" s="${value.serialDate ? 1 : 0}"><v>${value.serialDate ?? value}</v></c>`;
}

function buildSheetXml(rows) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) => buildCellXml(value, `${'ABCDEFGH'[columnIndex]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal xlsx file. `partOverrides` replaces or adds archive entries by path. */
export function buildWorkbook(rowsBySheetName, partOverrides = {}) {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({ name, rows, id: index + 1 }));
  const sheetElements = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationships = [
    ...sheets.map(
      ({ id }) =>
        `<Relationship Id="rId${id}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    ),
    `<Relationship Id="rId0" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/>`,
    `<Relationship Id="rIdStrings" Type="${RELATIONSHIP_TYPE}/sharedStrings" Target="/xl/sharedStrings.xml"/>`,
  ];
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(sheets.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, buildSheetXml(rows)])),
    ...partOverrides,
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}
