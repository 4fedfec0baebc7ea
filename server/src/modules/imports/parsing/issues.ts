import { ISSUE_REASONS, type IssueGroup } from '../imports.schemas.js';
import type { Cell } from './cells.js';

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
  const row = { rowNumber, value: toDisplayValue(value) };
  const group = groups.find((candidate) => candidate.reason === reason && candidate.field === field);
  if (group) {
    group.rows.push(row);
  } else {
    groups.push({ reason, field, rows: [row] });
  }
}

export function sortIssueGroups(groups: IssueGroup[]): IssueGroup[] {
  return groups.toSorted((first, second) => ISSUE_REASONS.indexOf(first.reason) - ISSUE_REASONS.indexOf(second.reason));
}
