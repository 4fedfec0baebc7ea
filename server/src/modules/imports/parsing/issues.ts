import { ISSUE_REASONS, type IssueGroup } from '../imports.schemas.js';
import type { Cell } from './cells.js';
import { MAX_LISTED_ROW_COUNT } from './limits.js';

const MAX_DISPLAY_LENGTH = 60;

export interface Issue extends Pick<IssueGroup, 'reason' | 'field'> {
  rowNumber: number;
  value: Cell;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…` : text;
}

export function toDisplayValue(cell: Cell): string {
  return truncateText(String(cell), MAX_DISPLAY_LENGTH);
}

export function addIssue(groups: IssueGroup[], { reason, field, rowNumber, value }: Issue): void {
  let group = groups.find((candidate) => candidate.reason === reason && candidate.field === field);
  if (!group) {
    group = { reason, field, rowCount: 0, rows: [] };
    groups.push(group);
  }
  group.rowCount += 1;
  if (group.rows.length < MAX_LISTED_ROW_COUNT) {
    group.rows.push({ rowNumber, value: toDisplayValue(value) });
  }
}

export function sortIssueGroups(groups: IssueGroup[]): IssueGroup[] {
  return groups.toSorted((first, second) => ISSUE_REASONS.indexOf(first.reason) - ISSUE_REASONS.indexOf(second.reason));
}
