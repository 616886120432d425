import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';
import { Badge, type BadgeProps } from '../common/Badge';

interface ReleaseTagsProps {
  toyNumber: string | null;
  badges: BadgeProps[];
}

export function ReleaseTags({
  toyNumber,
  badges,
}: ReleaseTagsProps): ReactElement {
  return (
    <View style={styles.tags}>
      {toyNumber !== null && <AppText variant="code">{toyNumber}</AppText>}
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
});
