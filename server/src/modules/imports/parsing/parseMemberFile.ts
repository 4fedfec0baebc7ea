import type { DecimalMark } from '../../../domain/csvConventions.js';
import type { Language } from '../../../domain/languages.js';
import type { DateOrder, ImportLayout, IssueGroup } from '../imports.schemas.js';
import type { Cell, SheetRow } from './cells.js';
import { MEMBER_FIELDS } from './fieldDefinitions.js';
import { detectDateOrder, parseBirthday } from './parseBirthday.js';
import { detectDecimalMark, parseAmount, parsePoints } from './parseNumbers.js';
import { parseName, parsePhoneCell } from './parseText.js';
import { readTable } from './readTable.js';
import { SerializedList, type SerializedBatch } from './SerializedList.js';
import {
  getCell,
  inferFormat,
  readCell,
  reportCell,
  type ImportUpload,
  type StoreRegion,
  type Table,
} from './table.js';

const DEFAULT_NAMES: Record<Language, string> = { en: 'Member', es: 'Socio', zh: '会员' };

export interface ImportedMember {
  rowNumber: number;
  phone: string;
  name: string;
  points: number;
  balance: number;
  birthday: string | null;
}

export interface ParsedMemberFile {
  layout: ImportLayout;
  issueGroups: IssueGroup[];
  /** Batches of ImportedMember, with unique phones. */
  serializedBatches: SerializedBatch[];
}

interface MemberFormat {
  region: StoreRegion;
  language: Language;
  decimalMark: DecimalMark | undefined;
  dateOrder: DateOrder | undefined;
}

function joinNames(name: Cell, lastName: Cell): string {
  return String(name).endsWith(` ${lastName}`) ? String(name) : `${name} ${lastName}`.trim();
}

function readMember(table: Table, row: SheetRow, format: MemberFormat): ImportedMember | undefined {
  const phone = readCell(table, row, 'phone', (cell) => parsePhoneCell(cell, format.region.countryCode));
  if (phone === undefined) {
    return undefined;
  }
  const name = readCell(table, row, 'name', (cell) => parseName(joinNames(cell, getCell(table, row, 'lastName'))));
  const points = readCell(table, row, 'points', (cell) => parsePoints(cell, format.decimalMark));
  const balance = readCell(table, row, 'balance', (cell) => parseAmount(cell, format.region, format.decimalMark));
  const birthday = readCell(table, row, 'birthday', (cell) => parseBirthday(cell, format.dateOrder));
  if (name === undefined || points === undefined || balance === undefined || birthday === undefined) {
    return undefined;
  }
  // Staff without members.view see names, so a default name holds no more digits than a masked phone.
  const defaultName = `${DEFAULT_NAMES[format.language]} ${phone.slice(-4)}`;
  return { rowNumber: row.rowNumber, phone, name: name || defaultName, points, balance, birthday };
}

export async function parseMemberFile(
  { file, options, language }: ImportUpload,
  region: StoreRegion,
): Promise<ParsedMemberFile> {
  const table = await readTable(file, MEMBER_FIELDS, options);
  const format: MemberFormat = {
    region,
    language,
    decimalMark: options.decimalMark ?? inferFormat(table, ['balance', 'points'], detectDecimalMark),
    dateOrder: options.dateOrder ?? inferFormat(table, ['birthday'], detectDateOrder),
  };
  const phones = new Set<string>();
  const members = new SerializedList<ImportedMember>();
  for (const row of table.rows) {
    const member = readMember(table, row, format);
    if (member && phones.has(member.phone)) {
      reportCell(table, row, 'phone', 'duplicate');
    } else if (member) {
      phones.add(member.phone);
      members.push(member);
    }
  }
  return { layout: table.layout, issueGroups: table.issueGroups, serializedBatches: members.getBatches() };
}
