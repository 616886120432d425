import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackScreen } from '../components/common/StackScreen';
import { LEGAL_DOCUMENTS } from '../components/settings/legalDocuments';
import { colors, sizes, spacing } from '../constants/theme';
import type { StackRouteProps } from '../navigation/routes';

export function LegalScreen({ route }: StackRouteProps<'Legal'>): ReactElement {
  const { title, headline, sections } = LEGAL_DOCUMENTS[route.params.topic];
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <SectionHeader title={headline} />
        {sections.map(section => (
          <Card key={section.title} style={styles.section}>
            <View style={styles.heading}>
              <section.icon size={sizes.icon} color={colors.accent} />
              <AppText variant="bodyStrong" role="heading" style={styles.title}>
                {section.title}
              </AppText>
            </View>
            <AppText color="textSecondary">{section.text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
