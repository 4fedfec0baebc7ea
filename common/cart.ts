import type { MenuItem, OptionChoice, OptionGroup, RequestedLine } from './api/memberApi.generated';

export const MAX_QUANTITY = 99;

export type CartLine = Required<RequestedLine>;

/** Lines with the same key are merged. */
export function getLineKey({ itemId, choiceIds, note }: CartLine): string {
  return JSON.stringify([itemId, [...choiceIds].sort(), note]);
}

/** A quantity of 0 removes the line. */
export function setLineQuantity<Line extends CartLine>(lines: Line[], lineIndex: number, quantity: number): Line[] {
  return lines
    .map((line, index) => (index === lineIndex ? { ...line, quantity: Math.min(quantity, MAX_QUANTITY) } : line))
    .filter((line) => line.quantity > 0);
}

export function addLine<Line extends CartLine>(lines: Line[], newLine: Line): Line[] {
  const equalLine = lines.find((line) => getLineKey(line) === getLineKey(newLine));
  return equalLine
    ? setLineQuantity(lines, lines.indexOf(equalLine), equalLine.quantity + newLine.quantity)
    : [...lines, newLine];
}

/** An edited line may have become equal to another one. */
export function mergeLines<Line extends CartLine>(lines: Line[]): Line[] {
  return lines.reduce<Line[]>((mergedLines, line) => addLine(mergedLines, line), []);
}

/** Drops the fields that only the client uses. */
export function toRequestedLine({ itemId, quantity, choiceIds, note }: CartLine): CartLine {
  return { itemId, quantity, choiceIds, note };
}

export function countUnits(lines: { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

export function getSelectedChoices(item: MenuItem, choiceIds: string[]): OptionChoice[] {
  return item.optionGroups.flatMap((group) => group.choices).filter((choice) => choiceIds.includes(choice.id));
}

/** For the running price while choosing. The total that is charged comes from the server's quote. */
export function estimateUnitPrice(item: MenuItem, choiceIds: string[]): number {
  return Math.max(
    0,
    getSelectedChoices(item, choiceIds).reduce((sum, choice) => sum + choice.priceDelta, item.price),
  );
}

export function estimateSubtotal(lines: CartLine[], items: MenuItem[]): number {
  return lines.reduce((sum, line) => {
    const item = items.find(({ id }) => id === line.itemId);
    return item ? sum + estimateUnitPrice(item, line.choiceIds) * line.quantity : sum;
  }, 0);
}

export function countSelections(group: OptionGroup, choiceIds: string[]): number {
  return group.choices.filter((choice) => choiceIds.includes(choice.id)).length;
}

export function isRequiredSingleChoice(group: OptionGroup): boolean {
  return group.minSelections === 1 && group.maxSelections === 1;
}

/** A single-choice group is never full, because another choice replaces its selection. */
export function isGroupFull(group: OptionGroup, choiceIds: string[]): boolean {
  return group.maxSelections > 1 && countSelections(group, choiceIds) >= group.maxSelections;
}

/** A single-choice group replaces its selection; a full multiple-choice group ignores another one. */
export function toggleChoice(group: OptionGroup, choiceIds: string[], choiceId: string): string[] {
  if (choiceIds.includes(choiceId)) {
    return isRequiredSingleChoice(group) ? choiceIds : choiceIds.filter((id) => id !== choiceId);
  }
  if (group.maxSelections === 1) {
    return [...choiceIds.filter((id) => !group.choices.some((choice) => choice.id === id)), choiceId];
  }
  return isGroupFull(group, choiceIds) ? choiceIds : [...choiceIds, choiceId];
}

export function findIncompleteGroup(item: MenuItem, choiceIds: string[]): OptionGroup | undefined {
  return item.optionGroups.find((group) => countSelections(group, choiceIds) < group.minSelections);
}

/** Drops the ids of choices that are sold out, deleted or beyond their group's maxSelections. */
export function filterSelectableChoiceIds(item: MenuItem, choiceIds: string[]): string[] {
  return item.optionGroups.flatMap((group) =>
    group.choices
      .filter((choice) => choiceIds.includes(choice.id) && !choice.soldOut)
      .slice(0, group.maxSelections)
      .map((choice) => choice.id),
  );
}

export function hasValidChoices(item: MenuItem, choiceIds: string[]): boolean {
  return (
    filterSelectableChoiceIds(item, choiceIds).length === choiceIds.length && !findIncompleteGroup(item, choiceIds)
  );
}
