import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { LANGUAGE_CHOICES, TEXT_SIZES } from '../../domain/settings';
import { useStrings } from '../../strings/strings';
import { Options } from '../../ui/Options';
import { SwitchRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** Japanese in either language, as the questions are. */
const SAMPLE = '問題と解説は、この大きさで表示されます。';

const TOGGLES = [
  ['showPoint', 'point'],
  ['showDetail', 'detail'],
  ['showChoiceReasons', 'reasons'],
  ['showLaws', 'laws'],
] as const;

export function DisplaySections(): ReactElement {
  const { records } = useApp();
  const settings = useObserved(records.settings);
  const t = useStrings();
  return (
    <>
      <Section title={t.settings.textSize}>
        <Options
          label={t.settings.textSize}
          columns={3}
          options={TEXT_SIZES.map((value) => ({
            value,
            label: t.settings.textSizes[value],
            testID: `text-size-${value}`,
          }))}
          value={settings.textSize}
          onChange={(textSize) => records.changeSettings({ textSize })}
        />
        <Text variant="stem">{SAMPLE}</Text>
      </Section>
      <Section title={t.settings.sections}>
        <View>
          {TOGGLES.map(([setting, section]) => (
            <SwitchRow
              key={setting}
              label={t.explanation[section]}
              value={settings[setting]}
              onChange={(value) => records.changeSettings({ [setting]: value })}
            />
          ))}
        </View>
      </Section>
      <Section title={t.settings.language}>
        <Options
          label={t.settings.language}
          columns={3}
          options={LANGUAGE_CHOICES.map((value) => ({ value, label: t.settings.languages[value] }))}
          value={settings.language}
          onChange={(language) => records.changeSettings({ language })}
        />
      </Section>
    </>
  );
}
