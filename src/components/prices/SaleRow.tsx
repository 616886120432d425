import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { formatDate, formatShortDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import type { Comp } from '../../domain/prices';
import { joinParts } from '../../domain/text';
import { isHttpsUrl, openHttpsUrl } from '../../services/links';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { CONDITION_COLORS, CONDITION_LABELS } from './conditions';

const LINK_ICON_SIZE = 16;

const LINK_ERROR = "Couldn't open this sale's page.";

interface SaleRowProps {
  comp: Comp;
  /** The currency of `comp.convertedCents`. */
  groupCurrency: string;
  /** Adds the year and the currency code. */
  isDetailed?: boolean;
}

/** A sale in its own currency. It is a link when its URL is https. */
export function SaleRow(props: SaleRowProps): ReactElement {
  const { comp } = props;
  // Holds an id, not a flag, because lists recycle this component.
  const [failedSaleId, setFailedSaleId] = useState<string | null>(null);

  async function openSalePage(): Promise<void> {
    const isOpened = await openHttpsUrl(comp.url);
    setFailedSaleId(isOpened ? null : comp.id);
    if (!isOpened) {
      AccessibilityInfo.announceForAccessibility(LINK_ERROR);
    }
  }

  if (!isHttpsUrl(comp.url)) {
    return (
      <View accessible style={styles.container}>
        <SaleFields {...props} />
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={describeSale(props)}
      onPress={openSalePage}
      style={styles.container}
    >
      <SaleFields {...props} />
      {failedSaleId === comp.id && (
        <AppText variant="caption" color="negative">
          {LINK_ERROR}
        </AppText>
      )}
    </Touchable>
  );
}

function SaleFields({
  comp,
  groupCurrency,
  isDetailed = false,
}: SaleRowProps): ReactElement {
  const exclusion = describeExclusion(comp);
  const priceCaption = joinParts(
    [isDetailed ? comp.currency : null, formatConversion(comp, groupCurrency)],
    ' ',
  );
  return (
    <View style={styles.fields}>
      <View style={[styles.details, !isDetailed && styles.tags]}>
        <AppText variant="code" style={styles.date}>
          {isDetailed ? formatDate(comp.soldAt) : formatShortDate(comp.soldAt)}
        </AppText>
        <View style={styles.tags}>
          <Badge
            label={CONDITION_LABELS[comp.condition]}
            color={CONDITION_COLORS[comp.condition]}
          />
          {exclusion !== null && <Badge label={exclusion} />}
        </View>
      </View>
      <View style={styles.price}>
        <AppText
          variant="priceSmall"
          color={exclusion ? 'textSecondary' : 'textPrimary'}
        >
          {formatMoney(comp.priceCents, comp.currency)}
        </AppText>
        {priceCaption !== '' && (
          <AppText variant="caption" color="textSecondary">
            {priceCaption}
          </AppText>
        )}
      </View>
      <View style={styles.linkIcon}>
        {isHttpsUrl(comp.url) && (
          <ArrowUpRight size={LINK_ICON_SIZE} color={colors.textSecondary} />
        )}
      </View>
    </View>
  );
}

/** Returns the reason that the range excludes `comp`, if it does. */
function describeExclusion(comp: Comp): string | null {
  if (comp.convertedCents === null) {
    return 'Left out';
  }
  return comp.isTrimmed ? 'Trimmed' : null;
}

function formatConversion(comp: Comp, groupCurrency: string): string | null {
  return comp.currency === groupCurrency || comp.convertedCents === null
    ? null
    : `≈ ${formatMoney(comp.convertedCents, groupCurrency)}`;
}

function describeSale({ comp, groupCurrency }: SaleRowProps): string {
  return joinParts(
    [
      CONDITION_LABELS[comp.condition],
      `sold ${formatDate(comp.soldAt)}`,
      formatMoney(comp.priceCents, comp.currency),
      formatConversion(comp, groupCurrency),
      describeExclusion(comp),
    ],
    ', ',
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  fields: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, rowGap: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
  date: { minWidth: 50 },
  price: { alignItems: 'flex-end' },
  linkIcon: { width: LINK_ICON_SIZE },
});
