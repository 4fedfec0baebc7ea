import { DomainError } from './errors/DomainError.js';
import { MAX_AMOUNT } from './money.js';

export const COUPON_TYPES = ['amount', 'percent'] as const;

interface CouponTerms {
  type: (typeof COUPON_TYPES)[number];
  value: number;
  minSpend: number;
}

export interface OptionChoice {
  id: string;
  name: string;
  priceDelta: number;
  soldOut: boolean;
}

export interface OptionGroup {
  id: string;
  name: string;
  minSelections: number;
  maxSelections: number;
  choices: OptionChoice[];
}

interface PriceableItem {
  id: string;
  name: string;
  price: number;
  cost: number | null;
  soldOut: boolean;
  optionGroups: OptionGroup[];
}

export interface RequestedLine {
  itemId: string;
  choiceIds: string[];
  quantity: number;
  note: string;
}

export interface SelectedOption {
  choiceId: string;
  groupName: string;
  name: string;
  priceDelta: number;
}

export interface PricedLine {
  itemId: string;
  name: string;
  options: SelectedOption[];
  unitPrice: number;
  unitCost: number | null;
  quantity: number;
  note: string;
}

export interface OrderTotals {
  subtotal: number;
  discount: number;
  deliveryFee: number;
  total: number;
}

function isLineAvailable(line: RequestedLine, item: PriceableItem): boolean {
  const choices = item.optionGroups.flatMap((group) => group.choices);
  return !item.soldOut && line.choiceIds.every((id) => choices.some((choice) => choice.id === id && !choice.soldOut));
}

function selectOptions(group: OptionGroup, line: RequestedLine, lineIndex: number): SelectedOption[] {
  const choices = group.choices.filter((choice) => line.choiceIds.includes(choice.id));
  if (choices.length < group.minSelections || choices.length > group.maxSelections) {
    throw new DomainError(
      'OPTION_SELECTION_INVALID',
      `option group "${group.name}" has ${choices.length} selections; expected ${group.minSelections} to ${group.maxSelections}`,
      { lineIndex, groupName: group.name },
    );
  }
  return choices.map(({ id, name, priceDelta }) => ({ choiceId: id, groupName: group.name, name, priceDelta }));
}

function priceLine(line: RequestedLine, lineIndex: number, item: PriceableItem): PricedLine {
  const options = item.optionGroups.flatMap((group) => selectOptions(group, line, lineIndex));
  const priceWithOptions = options.reduce((sum, option) => sum + option.priceDelta, item.price);
  return {
    itemId: item.id,
    name: item.name,
    options,
    unitPrice: Math.max(0, priceWithOptions),
    unitCost: item.cost,
    quantity: line.quantity,
    note: line.note,
  };
}

/**
 * Prices every line from the current menu. It refuses with the indexes of all unavailable lines, or else with the
 * index of the first line whose choices no longer satisfy its option groups.
 */
export function priceLines(lines: RequestedLine[], items: PriceableItem[]): PricedLine[] {
  const availableLines: { line: RequestedLine; item: PriceableItem }[] = [];
  const lineIndexes: number[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const item = items.find(({ id }) => id === line.itemId);
    if (item && isLineAvailable(line, item)) {
      availableLines.push({ line, item });
    } else {
      lineIndexes.push(lineIndex);
    }
  }
  if (lineIndexes.length > 0) {
    throw new DomainError('LINES_UNAVAILABLE', `lines ${lineIndexes.join(', ')} are sold out or deleted`, {
      lineIndexes,
    });
  }
  return availableLines.map(({ line, item }, lineIndex) => priceLine(line, lineIndex, item));
}

function calculateDiscount(coupon: CouponTerms, subtotal: number): number {
  const { type, value, minSpend } = coupon;
  if (subtotal < minSpend) {
    throw new DomainError('COUPON_MIN_SPEND', `subtotal ${subtotal} is below minSpend ${minSpend}`, { minSpend });
  }
  return type === 'percent' ? Math.floor((subtotal * value) / 100) : Math.min(value, subtotal);
}

export function calculateTotals(lines: PricedLine[], coupon: CouponTerms | null, deliveryFee: number): OrderTotals {
  const subtotal = lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0);
  if (subtotal + deliveryFee > MAX_AMOUNT) {
    throw new DomainError('AMOUNT_TOO_LARGE', `subtotal ${subtotal} plus deliveryFee exceeds ${MAX_AMOUNT}`);
  }
  const discount = coupon ? calculateDiscount(coupon, subtotal) : 0;
  return { subtotal, discount, deliveryFee, total: subtotal - discount + deliveryFee };
}
