import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { CompGroup } from '../../domain/prices';
import { AppText } from '../common/AppText';
import { Card, cardStyles } from '../common/Card';
import { SaleRow } from './SaleRow';

interface SaleListProps {
  group: CompGroup;
  emptyText: string;
  footnote?: string;
  /** Adds the year and the currency code to each row. */
  isDetailed?: boolean;
  /** The content above the rows, which scrolls with them. */
  children: ReactNode;
}

/** The scrolling body of a screen that ends in a virtualized list of sales. */
export function SaleList({
  group: { comps, currency },
  emptyText,
  footnote,
  isDetailed,
  children,
}: SaleListProps): ReactElement {
  return (
    <FlashList
      data={comps}
      keyExtractor={comp => comp.id}
      // A new selection replaces every row, so none can anchor the scroll offset.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === comps.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          <SaleRow
            comp={item}
            groupCurrency={currency}
            isDetailed={isDetailed}
          />
        </View>
      )}
      ListEmptyComponent={
        <Card>
          <AppText variant="caption" color="textSecondary" align="center">
            {emptyText}
          </AppText>
        </Card>
      }
      ListFooterComponent={
        footnote ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.footnote}
          >
            {footnote}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // The rows look like one `ListCard`. They overlap by a point, so that rounding
  // in the list's layout cannot leave a gap between them.
  row: {
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: cardStyles.card.padding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footnote: { padding: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
});
