import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess, useApp } from '../../context/app';
import { useStack } from '../../context/routes';
import { useCompose } from '../../context/useCompose';
import { useStrings } from '../../strings/strings';
import { Panel } from '../../ui/Panel';
import { LabelRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const DOCUMENTS = ['privacy', 'transmission', 'commerce', 'licences'] as const;

export function AboutSection(): ReactElement {
  const { ads } = useApp().services;
  const { premium } = useAccess();
  // Consent may have been gathered since this tab was last shown.
  const offersAdPrivacy = useIsFocused() && !premium && ads.needsPrivacyOptions();
  const compose = useCompose();
  const stack = useStack();
  const t = useStrings();
  const mailRow = (label: string): ReactElement => (
    <LabelRow label={label} onPress={() => compose(`${t.appName}: ${label}`)} />
  );
  return (
    <Section title={t.settings.about}>
      <Text>{t.settings.aboutText}</Text>
      <Panel>
        <Text>{t.settings.disclaimer}</Text>
      </Panel>
      <View>
        {DOCUMENTS.map((documentId) => (
          <LabelRow
            key={documentId}
            label={t.legal[documentId]}
            onPress={() => stack.navigate('Legal', { documentId })}
          />
        ))}
        {offersAdPrivacy && (
          <LabelRow label={t.settings.adPrivacy} onPress={() => ads.showPrivacyOptions()} />
        )}
        {!premium && mailRow(t.settings.reportAd)}
        {mailRow(t.settings.contact)}
      </View>
    </Section>
  );
}
