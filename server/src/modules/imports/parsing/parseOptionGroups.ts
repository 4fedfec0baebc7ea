import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { OptionGroup } from '../../../domain/pricing.js';
import { itemInputSchema } from '../../menu/menu.schemas.js';
import type { Cell, Parsed } from './cells.js';

const MAX_JSON_LENGTH = 256 * 1024;

/** The JSON in the menu export's "Option groups" column: no ids, and `priceDelta` in whole currency units. */
const exportedGroupsSchema = z.array(z.looseObject({ choices: z.array(z.looseObject({ priceDelta: z.number() })) }));

export function validateOptionGroups(groups: unknown): Parsed<OptionGroup[]> {
  const { data } = itemInputSchema.shape.optionGroups.safeParse(groups);
  return data ? { value: data } : { reason: 'options_invalid' };
}

function parseJson(text: string): unknown {
  try {
    return text.length > MAX_JSON_LENGTH ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseOptionGroups(cell: Cell, currencyDigits: number): Parsed<OptionGroup[]> {
  if (cell === '') {
    return { value: [] };
  }
  const { data: groups } = exportedGroupsSchema.safeParse(parseJson(String(cell)));
  if (!groups) {
    return { reason: 'options_invalid' };
  }
  return validateOptionGroups(
    groups.map((group) => ({
      ...group,
      id: randomUUID(),
      // Exponent notation shifts the decimal point without a binary rounding error.
      choices: group.choices.map((choice) => ({
        ...choice,
        id: randomUUID(),
        priceDelta: Number(`${choice.priceDelta}e${currencyDigits}`),
      })),
    })),
  );
}
