import { expect, it } from 'vitest';
import { parseMemberFile } from '../../src/modules/imports/parsing/parseMemberFile.js';
import { deserializeBatch } from '../../src/modules/imports/parsing/SerializedList.js';
import { buildWorkbook } from '../support/workbooks.js';

const HEADER = ['Name', 'Phone', 'Points', 'Balance', 'Birthday'];
const FILE = 'Name,Phone,Points,Balance,Birthday\nZoë Lind,202 555 0143,58,12.50,1990-02-14\n';

async function parseFile(content, options = {}) {
  const region = { countryCode: 'US', currencyCode: 'USD', currencyDigits: 2 };
  const parsedFile = await parseMemberFile({ file: Buffer.from(content), options, language: 'en' }, region);
  return { ...parsedFile, members: parsedFile.serializedBatches.flatMap(deserializeBatch) };
}

it.each([
  ['semicolons and decimal commas', FILE.replaceAll(',', ';').replace('.', ',')],
  ['tabs', FILE.replaceAll(',', '\t')],
  ['a byte order mark and CRLF', `\ufeff${FILE.replaceAll('\n', '\r\n')}`],
  ['an uppercase header', FILE.replace(/.*/, (header) => header.toUpperCase())],
  ['a title and empty rows', `Members; exported 2027\n\n${FILE.replace('\n', '\n,,,,\n')}`],
  ['reordered Chinese headers', '余额,生日,手机号,积分,姓名\n12.5,2月14日,2025550143,58,Zoë Lind'],
  [
    "Square's split names",
    "First Name,Last Name,Phone Number,Birthday,Points,Balance\nZoë,Lind,'+12025550143,02-14,58,12.50",
  ],
  [
    "Loyverse's decimal points",
    'Customer name,Phone,Points balance,Balance,Birthday\nZoë Lind,2025550143,58.40,12.50,14 Feb',
  ],
  [
    'typed cells on a second sheet',
    buildWorkbook({
      Notes: [['Regulars']],
      Members: [HEADER, ['Zoë Lind', 2_025_550_143, 58, 12.5, { serialDate: 32_918 }]],
    }),
  ],
])('reads the same member from a file with %s', async (_description, content) => {
  const { members } = await parseFile(content);

  expect(members).toMatchObject([
    { name: 'Zoë Lind', phone: '+12025550143', points: 58, balance: 1250, birthday: '02-14' },
  ]);
});

it.each([
  ['Teo,1.38E+10,', 'phone_scientific', '1.38E+10'],
  ['Teo,,', 'value_missing', 'Teo'],
  ['Teo,555,', 'phone_invalid', '555'],
  ['Teo,(202) 555-0143,', 'duplicate', '(202) 555-0143'],
  ['Teo,2025550177,1.234', 'number_ambiguous', '1.234'],
  ['Teo,2025550177,8,50', 'extra_cells', 'Teo | 2025550177 | 8 | 50'],
  ['Te\0o,2025550177,', 'text_damaged', 'Te\0o'],
])('reports the row %j as %s, with its rowNumber and value', async (row, reason, value) => {
  const { issueGroups } = await parseFile(`Name,Phone,Balance\nZoë,2025550143,5\n\n${row}`);

  expect(issueGroups).toMatchObject([{ reason, rows: [{ rowNumber: 4, value }] }]);
});

it('reads quoted line breaks and multibyte text across the chunks of a large CRLF file', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => `"王\r\n""小""\r\n明",${4_152_000_000 + index}`);

  const { members } = await parseFile(['Name,Phone', ...rows].join('\r\n'));

  expect(members.map(({ rowNumber, name }) => [rowNumber, name])).toEqual(
    rows.map((_, index) => [index + 2, '王 "小" 明']),
  );
});

it('lists the first 1,000 rows of a reason and counts the rest', async () => {
  const { issueGroups } = await parseFile(`Name,Phone\n${'Teo,555\n'.repeat(1200)}`);

  expect(issueGroups).toMatchObject([{ rowCount: 1200, rows: { length: 1000 } }]);
});

it('offers a workbook column that has no header', async () => {
  const { layout } = await parseFile(
    buildWorkbook({
      Members: [
        ['Name', 'Phone'],
        ['Zoë', 2_025_550_143, 58],
      ],
    }),
  );

  expect(layout.columns[2]).toEqual({ header: '', sampleValues: ['58'] });
});

it('reports a formula error in a workbook instead of reading it as 0', async () => {
  const { issueGroups } = await parseFile(
    buildWorkbook({ Members: [HEADER, ['Zoë', 2_025_550_143, 1, { error: '#N/A' }]] }),
  );

  expect(issueGroups).toMatchObject([{ reason: 'number_invalid', field: 'balance', rows: [{ rowNumber: 2 }] }]);
});

it('reads 01/02/1990 in the order that another row proves', async () => {
  const { members } = await parseFile('Phone,Birthday\n2025550143,01/02/1990\n2025550177,25/12/1990');

  expect(members).toMatchObject([{ birthday: '02-01' }, { birthday: '12-25' }]);
});

it('reports 01/02/1990 when other rows use both orders', async () => {
  const { issueGroups } = await parseFile('Phone,Birthday\n2025550143,01/02/1990\n2025550177,25/12\n2025550178,12/25');

  expect(issueGroups).toMatchObject([{ reason: 'date_ambiguous', rows: [{ rowNumber: 2, value: '01/02/1990' }] }]);
});

it('reads 01/02/1990 in the requested dateOrder', async () => {
  const { members } = await parseFile('Phone,Birthday\n2025550143,01/02/1990', { dateOrder: 'month_first' });

  expect(members).toMatchObject([{ birthday: '01-02' }]);
});

it('reads the first row of a file without a header through the requested mapping', async () => {
  const { members } = await parseFile('Zoë,2025550143\nTeo,2025550177', { name: 0, phone: 1 });

  expect(members).toMatchObject([{ name: 'Zoë' }, { name: 'Teo' }]);
});

it('names a member without a name after the last 4 digits of the phone', async () => {
  expect((await parseFile('Phone\n2025550143')).members).toMatchObject([{ name: 'Member 0143' }]);
});

it('reads the column "Balance (points)" as points', async () => {
  expect((await parseFile('Phone,Balance (points)\n2025550143,40')).members).toMatchObject([
    { points: 40, balance: 0 },
  ]);
});
