import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import { useStart } from '../../context/useStart';
import { questionsUntilForecast } from '../../domain/coach/forecast';
import { topicStandings } from '../../domain/coach/topics';
import { mostToGain } from '../../domain/gains';
import { useStrings } from '../../strings/strings';
import { Icon } from '../../ui/Icon';
import { Roundel } from '../../ui/Roundel';
import { LabelRow } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useProgress } from './useProgress';

export function MostToGain(): ReactElement | null {
  const access = useAccess();
  const progress = useProgress(access.questions);
  const start = useStart();
  const t = useStrings();
  if (questionsUntilForecast(progress) > 0) return null;
  const gains = mostToGain(topicStandings(progress), access.allows('topic') ? 'topic' : 'field');
  if (gains.length === 0) return null;
  return (
    <Section title={t.analysis.gains}>
      <View>
        {gains.map(({ fieldId, topic, shaky, unseen }) => (
          <LabelRow
            key={topic ?? fieldId}
            testID="gain"
            lead={<Roundel fieldId={fieldId} />}
            trail={<Icon name="play" colour="accent" size={18} filled />}
            japanese={topic !== undefined}
            label={topic ? access.topicName(topic) : t.fields[fieldId]}
            note={t.analysis.gain(shaky, unseen)}
            onPress={() => (topic ? start.topic(topic) : start.fieldReview(fieldId))}
          />
        ))}
      </View>
    </Section>
  );
}
