import { z } from 'zod';

import { parseAmountInput, type AmountError } from './amountInput';
import type { GarageItemValues } from './garage';
import { formatDecimal } from './money';
import { CONDITIONS, type Condition } from './sale';

const MIN_QUANTITY = 1;

const MAX_QUANTITY = 999;

const MAX_PAID_CENTS = 100_000_00;

const MAX_NOTE_LENGTH = 500;

const QUANTITY_MESSAGE = `Enter a whole number from ${MIN_QUANTITY} to ${MAX_QUANTITY}.`;

const PAID_RANGE_MESSAGE = 'Enter an amount from 0 to 100,000.';

const NOTE_MESSAGE = `Keep the note to ${MAX_NOTE_LENGTH} characters.`;

/** The form's fields as typed. */
export interface GarageFormInput {
  quantity: string;
  condition: Condition;
  paidEach: string;
  note: string;
}

const quantitySchema = z
  .string()
  .trim()
  .regex(/^\d+$/, QUANTITY_MESSAGE)
  .transform(Number)
  .refine(
    quantity => quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY,
    QUANTITY_MESSAGE,
  );

/** Creates the schema of the form for an item whose price is in `currency`. */
export function createGarageFormSchema(
  currency: string,
): z.ZodType<GarageItemValues, GarageFormInput> {
  return z
    .object({
      quantity: quantitySchema,
      condition: z.enum(CONDITIONS),
      paidEach: createPaidCentsSchema(currency),
      note: z.string().trim().max(MAX_NOTE_LENGTH, NOTE_MESSAGE),
    })
    .transform(({ quantity, condition, paidEach, note }) => ({
      quantity,
      condition,
      paidEachCents: paidEach,
      note: note === '' ? null : note,
    }));
}

export function buildNewItemValues(
  condition: Condition = 'carded',
): GarageItemValues {
  return { quantity: MIN_QUANTITY, condition, paidEachCents: null, note: null };
}

export function buildFormInput({
  quantity,
  condition,
  paidEachCents,
  note,
}: GarageItemValues): GarageFormInput {
  return {
    quantity: String(quantity),
    condition,
    paidEach: paidEachCents === null ? '' : formatDecimal(paidEachCents),
    note: note ?? '',
  };
}

/** Adds `step` to a typed quantity, within the limits. Other text counts as 0. */
export function stepQuantity(text: string, step: number): string {
  const quantity = (Number.parseInt(text, 10) || 0) + step;
  return String(Math.min(Math.max(quantity, MIN_QUANTITY), MAX_QUANTITY));
}

function createPaidCentsSchema(
  currency: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') {
        return null;
      }
      const amount = parseAmountInput(text, currency);
      if ('error' in amount) {
        context.addIssue(describeAmountError(amount.error, text, currency));
        return z.NEVER;
      }
      return amount.cents;
    })
    .pipe(
      z
        .number(PAID_RANGE_MESSAGE)
        .max(MAX_PAID_CENTS, PAID_RANGE_MESSAGE)
        .nullable(),
    );
}

function describeAmountError(
  error: AmountError,
  text: string,
  currency: string,
): string {
  const digits = text.replace(/\D/g, '');
  const messages: Record<AmountError, string> = {
    ambiguous: `That can be read two ways. Type ${digits}, or use at most 2 decimals.`,
    malformed: 'Enter an amount such as 3.50, or leave it blank.',
    negative: PAID_RANGE_MESSAGE,
    otherCurrency: `That's another currency. Enter what you paid in ${currency}.`,
    tooPrecise: 'Use at most 2 decimals.',
  };
  return messages[error];
}
