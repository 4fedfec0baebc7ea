import { expect, it } from 'vitest';
import { readWorkbook } from '../../src/modules/imports/parsing/workbook/readWorkbook.js';
import { buildWorkbook } from '../support/workbooks.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readRows(rowsXml, partOverrides = {}) {
  const sheetXml = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  const [sheet] = await readWorkbook(buildWorkbook({ Members: [] }, { [SHEET_PATH]: sheetXml, ...partOverrides }));
  return [...sheet.rows];
}

async function readCell(cellXml, partOverrides = {}) {
  return (await readRows(`<row r="1">${cellXml}</row>`, partOverrides))[0].cells[0];
}

it.each([
  ['plain text', '<t>Zoë Lind</t>', 'Zoë Lind'],
  ['rich text', '<r><rPr><b/></rPr><t xml:space="preserve">Zoë </t></r>\n<r><t>Lind</t></r>', 'Zoë Lind'],
  ['a phonetic run', '<t>山田</t><rPh sb="0" eb="2"><t>ヤマダ</t></rPh>', '山田'],
  ['entities and CDATA', '<t>Fish &amp; chips<![CDATA[ <hot>]]></t>', 'Fish & chips <hot>'],
  ['an escaped character', '<t>One_x000A_two</t>', 'One\ntwo'],
  ['multibyte text across stream chunks', `<t>${'面'.repeat(30_000)}</t>`, '面'.repeat(30_000)],
])('reads %s from a shared string stored after the sheet, and from an inline string', async (_name, xml, expected) => {
  const rows = await readRows(`<row><c t="s"><v>1</v></c><c t="inlineStr"><is>${xml}</is></c></row>`, {
    'xl/sharedStrings.xml': `<sst><si><t/></si><si>${xml}</si></sst>`,
  });

  expect(rows[0].cells).toEqual([expected, expected]);
});

it.each([
  ['the result of a formula', '<c><f>B1*2</f><v>12.5</v></c>', 12.5],
  ['the text result of a formula', '<c t="str"><f>B1</f><v>Zoë</v></c>', 'Zoë'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'true'],
  ['an ISO date', '<c t="d"><v>1990-02-14T00:00:00</v></c>', '1990-02-14'],
  ['a serial date with a time', '<c s="1"><v>32918.99</v></c>', '1990-02-14'],
  ['prefixed elements', '<x:c><x:v>58</x:v></x:c>', 58],
])('reads %s', async (_description, cellXml, expected) => {
  expect(await readCell(cellXml)).toBe(expected);
});

it.each([
  ['dd/mm/yyyy', '1990-02-14'],
  ['m&quot;月&quot;d&quot;日&quot;', '1990-02-14'],
  ['0.00 &quot;days&quot;', 32_918],
  ['[Red]#,##0.00 [$€-C0A]', 32_918],
])('reads 32918 with formatCode %s as %s', async (formatCode, expected) => {
  const numberFormats = `<numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts>`;
  const styles = `<styleSheet>${numberFormats}<cellXfs><xf numFmtId="164"/></cellXfs></styleSheet>`;

  expect(await readCell('<c s="0"><v>32918</v></c>', { 'xl/styles.xml': styles })).toBe(expected);
});

it.each(['1', 'true'])('counts serial dates from 1904 when date1904 is %s', async (date1904) => {
  const workbook = `<workbook><workbookPr date1904="${date1904}"/><sheet name="Members" r:id="rId1"/></workbook>`;

  expect(await readCell('<c s="1"><v>31456</v></c>', { 'xl/workbook.xml': workbook })).toBe('1990-02-14');
});

it('keeps the addresses of cells after omitted rows and columns', async () => {
  const rows = await readRows('<row r="2"><c r="A2" s="1"/></row><row r="7"><c r="C7"><v>58</v></c></row>');

  expect(rows).toEqual([{ rowNumber: 7, cells: ['', '', 58] }]);
});

it.each([
  ['ends inside a row', '<worksheet><sheetData><row><c><v>1</v></c></row><row>'],
  ['refers to a missing shared string', '<worksheet><row><c t="s"><v>5</v></c></row></worksheet>'],
])('refuses a sheet that %s', async (_description, sheetXml) => {
  const file = buildWorkbook({ Members: [] }, { [SHEET_PATH]: sheetXml });

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: 'IMPORT_WORKBOOK_INVALID' });
});

it('refuses an entry that inflates beyond its declared size', async () => {
  const file = buildWorkbook({ Members: [] }, { [SHEET_PATH]: `<worksheet>${' '.repeat(100_000)}</worksheet>` });
  // In a central directory record, the uncompressed size precedes the file name by 22 bytes.
  file.writeUInt32LE(100, file.lastIndexOf(SHEET_PATH) - 22);

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: 'IMPORT_WORKBOOK_INVALID' });
});
