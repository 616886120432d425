import type { ReactElement } from 'react';

import { ScrollContent } from '../components/common/ScrollContent';
import { StackScreen } from '../components/common/StackScreen';
import { AboutSection } from '../components/settings/AboutSection';
import { CatalogSection } from '../components/settings/CatalogSection';
import { CurrencySection } from '../components/settings/CurrencySection';
import { PlanSection } from '../components/settings/PlanSection';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <PlanSection />
        <CurrencySection />
        <CatalogSection />
        <AboutSection />
      </ScrollContent>
    </StackScreen>
  );
}
