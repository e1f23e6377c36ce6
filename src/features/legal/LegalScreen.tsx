import { use, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useApp } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { BackSign } from '../../parts/BackSign';
import { LanguageContext, useStrings } from '../../strings/strings';
import { KEYBOARD_SCROLLABLE, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MARGIN } from '../../ui/theme';
import { legalDocument } from './documents';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { documentId } = route.params;
  const { sections } = legalDocument(documentId, use(LanguageContext), useApp().services.owner);
  return (
    <Screen>
      <BackSign title={useStrings().legal[documentId]} />
      <FlatList
        data={sections}
        renderItem={({ item }) => (
          <Section title={item.heading}>
            <Text selectable>{item.body}</Text>
          </Section>
        )}
        contentContainerStyle={styles.page}
        {...KEYBOARD_SCROLLABLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: MARGIN, gap: 24 } });
