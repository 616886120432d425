/** The texts for prices that can be neither fetched nor read from the cache. */
export const UNAVAILABLE_TEXTS = {
  offline: {
    title: 'Offline – prices unavailable',
    message: "They'll load when you're back online.",
  },
  failed: {
    title: 'Prices unavailable',
    message: "We couldn't load the sales.",
  },
};

export const TRIM_NOTE =
  'The lowest and highest 10% of sales are trimmed from the range.';
