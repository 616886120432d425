import { z } from 'zod';

import { CHASE_KINDS, COLOR_FAMILIES, LINES } from '../../domain/catalog';
import { parseCents } from '../../domain/money';
import { CONDITIONS } from '../../domain/sale';
import { MATCH_REASONS } from '../../domain/suggestion';
import type { components } from './schema';

/** Makes the compiler compare a validator with the server's OpenAPI model. */
type ReplySchema<Name extends keyof components['schemas']> = z.ZodType<
  unknown,
  components['schemas'][Name]
>;

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const identifyReplySchema = z.object({
  suggestions: z.array(
    z.object({
      releaseId: z.string(),
      casting: z.string(),
      year: z.int(),
      color: z.string().nullable(),
      toyNumber: z.string().nullable(),
      thumbnailUrl: z.string().nullable(),
      matchReason: z.enum(MATCH_REASONS),
    }),
  ),
}) satisfies ReplySchema<'IdentifyReply'>;

export const pricesReplySchema = z.object({
  sales: z.array(
    z
      .object({
        id: z.string(),
        condition: z.enum(CONDITIONS),
        soldAt: z.iso.date(),
        price: decimalSchema,
        currency: currencySchema,
        url: z.string(),
        clean: z.boolean(),
      })
      .transform(({ price, ...sale }) => ({
        ...sale,
        priceCents: parseCents(price),
      })),
  ),
}) satisfies ReplySchema<'PricesReply'>;

export const batchPricesReplySchema = z.object({
  releases: z.array(pricesReplySchema.extend({ releaseId: z.string() })),
}) satisfies ReplySchema<'BatchPricesReply'>;

export const exchangeRatesSchema = z.object({
  publishedOn: z.iso.date(),
  rates: z.record(currencySchema, decimalSchema.transform(Number)),
}) satisfies ReplySchema<'ExchangeRates'>;

export const catalogDeltaSchema = z.object({
  version: z.int().nonnegative(),
  castings: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      firstYear: z.int(),
      aliases: z.array(z.string()),
      castingNumbers: z.array(z.string()),
    }),
  ),
  releases: z.array(
    z.object({
      id: z.string(),
      castingId: z.string(),
      year: z.int(),
      toyNumber: z.string().nullable(),
      collectorNumber: z.string().nullable(),
      series: z.string().nullable(),
      line: z.enum(LINES),
      color: z.string().nullable(),
      colorFamily: z.enum(COLOR_FAMILIES),
      wheelType: z.string().nullable(),
      baseCodes: z.array(z.string()),
      imageUrl: z.string().nullable(),
      isRetired: z.boolean(),
    }),
  ),
  chaseEntries: z.array(
    z.object({
      releaseId: z.string(),
      year: z.int(),
      kind: z.enum(CHASE_KINDS),
      isRetired: z.boolean(),
    }),
  ),
}) satisfies ReplySchema<'CatalogDelta'>;
