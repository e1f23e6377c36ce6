import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useStat } from '../../context/useStat';
import { localDate } from '../../domain/calendar';
import { canBeUnsure, type QuestionStat } from '../../domain/stat';
import { BackSign } from '../../parts/BackSign';
import { LockedScreen } from '../../parts/LockedScreen';
import { lastVerdict } from '../../parts/verdict';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Background } from './explanation/Background';
import { Gist } from './explanation/Gist';
import { FieldLine } from './FieldLine';
import { FlagToggle, UnsureToggle } from './QuestionToggles';

function OwnRecord({ stat }: { stat: QuestionStat }): ReactElement {
  const { calendar, explanation } = useStrings();
  return (
    <Section title={explanation.record}>
      <Text>
        {stat.lastAnsweredAt === null
          ? explanation.unseen
          : [
              explanation.tally(stat.correctCount, stat.attempts),
              explanation.last(
                calendar.short(localDate(new Date(stat.lastAnsweredAt))),
                explanation[lastVerdict(stat)],
              ),
            ].join('\n')}
      </Text>
    </Section>
  );
}

/** An explanation opened from the library or a summary. Reading it records no attempt. */
export function ReadingScreen({ route, navigation }: ScreenProps<'Reading'>): ReactElement {
  const { questionId, asked } = route.params;
  const question = useAccess().question(questionId);
  const stat = useStat(questionId);
  const t = useStrings();
  if (!question) return <LockedScreen title={t.explanation.title} />;
  return (
    <Screen>
      <BackSign title={t.explanation.title} />
      <Body>
        <View style={layout.stack}>
          <FieldLine fieldId={question.fieldId} />
          <Text variant="stem">{question.stem}</Text>
          <Gist question={question} chosen={asked?.chosen ?? null} />
        </View>
        <OwnRecord stat={stat} />
        <Background question={question} asked={asked} />
      </Body>
      <Footer>
        <View style={layout.row}>
          <FlagToggle questionId={questionId} value={stat.flagged} />
          {asked && canBeUnsure(stat, asked.sessionId) && (
            <UnsureToggle
              value={stat.lastUnsure}
              questionId={questionId}
              sessionId={asked.sessionId}
            />
          )}
          <Button label={t.common.done} onPress={navigation.goBack} style={layout.fill} />
        </View>
      </Footer>
    </Screen>
  );
}
