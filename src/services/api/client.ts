import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { Api } from '../types/api';
import { ApiError } from './errors';
import {
  batchPricesReplySchema,
  catalogDeltaSchema,
  exchangeRatesSchema,
  identifyReplySchema,
  pricesReplySchema,
} from './replySchemas';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A delta can hold the whole catalog. */
const DELTA_TIMEOUT_MS = 90_000;

/** Creates the client of the server at `baseUrl`. `adapter` replaces its transport. */
export function createApi(baseUrl: string, adapter?: AxiosAdapter): Api {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Reply>(
    replySchema: z.ZodType<Reply>,
    request: AxiosRequestConfig,
  ): Promise<Reply> {
    try {
      const response = await http.request(request);
      return replySchema.parse(response.data);
    } catch (error) {
      throw new ApiError(request.url, error);
    }
  }

  return {
    async identifyPhoto(photo, mode, signal) {
      const data = new FormData();
      data.append('image', photo.formDataValue as Blob);
      data.append('mode', mode);
      const reply = await sendRequest(identifyReplySchema, {
        method: 'POST',
        url: '/identify',
        data,
        signal,
      });
      return reply.suggestions;
    },
    async fetchSales(releaseId) {
      const reply = await sendRequest(pricesReplySchema, {
        url: `/prices/${encodeURIComponent(releaseId)}`,
      });
      return reply.sales;
    },
    async fetchSalesBatch(releaseIds) {
      const reply = await sendRequest(batchPricesReplySchema, {
        url: '/prices',
        params: { releaseId: releaseIds },
      });
      return reply.releases;
    },
    fetchCatalogDelta(fromVersion) {
      return sendRequest(catalogDeltaSchema, {
        url: '/catalog/delta',
        params: { from: fromVersion },
        timeout: DELTA_TIMEOUT_MS,
      });
    },
    fetchExchangeRates() {
      return sendRequest(exchangeRatesSchema, { url: '/exchange-rates' });
    },
  };
}
