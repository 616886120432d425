import type { ReactElement } from 'react';

import { ListCard } from '../components/common/ListCard';
import { ListRow } from '../components/common/ListRow';
import { ScrollContent } from '../components/common/ScrollContent';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackScreen } from '../components/common/StackScreen';
import { LEGAL_DOCUMENTS } from '../components/settings/legalDocuments';
import type { StackRouteProps } from '../navigation/routes';

export function LegalScreen({ route }: StackRouteProps<'Legal'>): ReactElement {
  const { title, headline, sections } = LEGAL_DOCUMENTS[route.params.topic];
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <SectionHeader title={headline} />
        <ListCard>
          {sections.map(section => (
            <ListRow
              key={section.title}
              icon={section.icon}
              title={section.title}
              description={section.text}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </StackScreen>
  );
}
