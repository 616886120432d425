import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import CreativeCommons from 'lucide-react-native/icons/creative-commons';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { openHttpsUrl } from '../../services/links';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { INDEPENDENCE_STATEMENT } from './legalDocuments';

const WIKI_URL = 'https://hotwheels.fandom.com';
const LICENSE_URL = 'https://creativecommons.org/licenses/by-sa/3.0/';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title="What leaves your phone"
          description="No account, no ads"
          onPress={() => navigation.navigate('Legal', { topic: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          title="Terms of use"
          onPress={() => navigation.navigate('Legal', { topic: 'terms' })}
        />
        <ListRow
          icon={BookOpen}
          title="Hot Wheels Wiki"
          description="The catalog is adapted from the work of its contributors"
          actionIcon={ArrowUpRight}
          onPress={() => openHttpsUrl(WIKI_URL)}
        />
        <ListRow
          icon={CreativeCommons}
          title="CC BY-SA license"
          description="The catalog is shared under the wiki's license"
          actionIcon={ArrowUpRight}
          onPress={() => openHttpsUrl(LICENSE_URL)}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {INDEPENDENCE_STATEMENT}
      </AppText>
    </>
  );
}
