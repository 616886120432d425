import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Release } from '../../domain/catalog';
import { isOnSuperList } from '../../domain/superCheck';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';
import { PriceRanges } from '../prices/PriceRanges';
import { ReleaseRow } from '../release/ReleaseRow';
import { describeVersion } from './resultText';

interface VersionPricesProps {
  label?: string;
  release: Release;
  isHighlighted?: boolean;
  onPress?: () => void;
}

function VersionPrices({
  label,
  ...rowProps
}: VersionPricesProps): ReactElement {
  const { release } = rowProps;
  return (
    <View style={styles.version}>
      {label !== undefined && (
        <AppText variant="label" color="textSecondary" role="heading">
          {label}
        </AppText>
      )}
      <ReleaseRow caption={describeVersion(release)} {...rowProps} />
      <PriceRanges releaseId={release.id} />
    </View>
  );
}

interface VersionComparisonProps {
  checkedRelease: Release;
  /** The closest match comes first. */
  otherVersions: Release[];
  onOpenVersion: (release: Release) => void;
}

/** The versions that fit the answers, then the checked one, each with its ranges. */
export function VersionComparison({
  checkedRelease,
  otherVersions,
  onOpenVersion,
}: VersionComparisonProps): ReactElement {
  const otherName = isOnSuperList(checkedRelease) ? 'regular' : 'Super';
  return (
    <>
      <SectionHeader title={`You may have the ${otherName}`} />
      {otherVersions.map((version, index) => (
        <VersionPrices
          key={version.id}
          label={index === 0 ? undefined : 'Also possible'}
          release={version}
          isHighlighted={index === 0}
          onPress={() => onOpenVersion(version)}
        />
      ))}
      <VersionPrices label="The release you checked" release={checkedRelease} />
    </>
  );
}

const styles = StyleSheet.create({
  version: { gap: spacing.sm, marginBottom: spacing.sm },
});
