import type { ReactElement } from 'react';

import { useStrings } from '../../strings/strings';
import { Body, Screen, Sign } from '../../ui/Screen';
import { AboutSection } from './AboutSection';
import { DisplaySections } from './DisplaySections';
import { PremiumSection } from './PremiumSection';
import { RecordsSection } from './RecordsSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Sign title={useStrings().tabs.Settings} />
      <Body>
        <DisplaySections />
        <StudySection />
        <PremiumSection />
        <RecordsSection />
        <AboutSection />
      </Body>
    </Screen>
  );
}
