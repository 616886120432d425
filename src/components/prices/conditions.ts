import type { ColorName } from '../../constants/theme';
import type { Condition } from '../../domain/sale';

export const CONDITION_LABELS: Record<Condition, string> = {
  carded: 'Carded',
  loose: 'Loose',
};

export const CONDITION_COLORS: Record<Condition, ColorName> = {
  carded: 'accent',
  loose: 'looseSeries',
};
