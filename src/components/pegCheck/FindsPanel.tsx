import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { isConfirmed, type PegFind } from '../../domain/pegSession';
import { joinParts } from '../../domain/text';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { ReleaseRow } from '../release/ReleaseRow';
import { PegCardArtwork } from './PegCardArtwork';

/** The height is fixed, so that a new find does not move the camera image. */
export function useFindsPanelHeight(): number {
  return useIsCompact() ? 180 : 244;
}

interface FindsPanelProps {
  finds: PegFind[];
  hasRefreshedLists: boolean;
  onDone: () => void;
}

export function FindsPanel({
  finds,
  hasRefreshedLists,
  onDone,
}: FindsPanelProps): ReactElement {
  const navigation = useNavigation();
  const height = useFindsPanelHeight();
  const listStatus = hasRefreshedLists ? 'Lists up to date' : 'Saved list';
  return (
    <View style={[styles.panel, { height }]}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {finds.length > 0
              ? `${finds.length} worth a look`
              : 'Nothing found yet'}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts([listStatus, 'On your phone only'])}
          </AppText>
        </View>
        <Button variant="link" label="Done" onPress={onDone} />
      </View>
      <ScrollContent>
        {finds.length === 0 && (
          <View style={[styles.row, styles.advice]}>
            <PegCardArtwork bodyStyle="coupe" colorFamily="orange" width={64} />
            <AppText color="textSecondary" style={styles.text}>
              Move slowly along the pegs, about an arm's length away.
            </AppText>
          </View>
        )}
        {finds.map(find => (
          <ReleaseRow
            key={find.release.id}
            release={find.release}
            caption={joinParts([
              find.release.year,
              isConfirmed(find) ? 'Number matches' : 'Flip to check',
            ])}
            onPress={() =>
              navigation.navigate('Verdict', { releaseId: find.release.id })
            }
          />
        ))}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  advice: { flexGrow: 1, gap: spacing.lg },
  text: { flex: 1 },
});
