import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Topic } from '../../bank/bank';
import { useAccess, useApp } from '../../context/app';
import type { ScreenProps } from '../../context/routes';
import { useObserved } from '../../context/useObserved';
import { useStart } from '../../context/useStart';
import { topicStandings, type TopicStanding } from '../../domain/coach/topics';
import { recentAccuracy } from '../../domain/score';
import { BackSign } from '../../parts/BackSign';
import { percentText } from '../../parts/FieldBar';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Meter } from '../../ui/charts/Meter';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useProgress } from './useProgress';

function TopicRow({ topic, standing }: { topic: Topic; standing?: TopicStanding }): ReactElement {
  const { learned = 0, shaky = 0, unseen = 0 } = standing ?? {};
  const access = useAccess();
  const stats = useObserved(useApp().records.stats);
  const start = useStart();
  const { analysis, library } = useStrings();
  const ids = access.idsInTopic(topic.id);
  const size = Math.max(learned + shaky + unseen, 1);
  const locked = ids.length - learned - shaky - unseen;
  const trail = access.allows('topic') ? (
    <Icon name="play" colour="accent" size={18} filled />
  ) : (
    <Icon name="lock" colour="muted" size={18} />
  );
  return (
    <Row testID="topic" trail={trail} onPress={() => start.topic(topic.id)}>
      <View style={layout.row}>
        <Text variant="label" japanese style={layout.fill}>
          {topic.name}
        </Text>
        <Text variant="heading">{percentText(recentAccuracy(ids, stats))}</Text>
      </View>
      <Meter
        parts={[
          { share: learned / size, colour: 'accent' },
          { share: shaky / size, colour: 'signal' },
        ]}
      />
      <View style={[layout.wrap, { rowGap: 0, columnGap: 12 }]}>
        <Tag text={`${analysis.learned} ${learned}`} colour="accent" />
        <Tag text={`${analysis.shaky} ${shaky}`} colour="ink" />
        <Tag text={`${analysis.unseen} ${unseen}`} />
        {locked > 0 && <Tag text={library.locked(String(locked))} />}
      </View>
    </Row>
  );
}

export function FieldScreen({ route }: ScreenProps<'Field'>): ReactElement {
  const { fieldId } = route.params;
  const access = useAccess();
  const standings = topicStandings(useProgress(access.questions));
  const start = useStart();
  const t = useStrings();
  return (
    <Screen>
      <BackSign title={t.fields[fieldId]} />
      <Body>
        <View>
          <Text variant="note" colour="muted">
            {t.analysis.topicsNote}
          </Text>
          {access.topics
            .filter((topic) => topic.fieldId === fieldId)
            .map((topic) => (
              <TopicRow
                key={topic.id}
                topic={topic}
                standing={standings.find((each) => each.topic === topic.id)}
              />
            ))}
        </View>
      </Body>
      <Footer>
        <Button
          icon="next"
          label={t.analysis.practiseField}
          onPress={() => start.fieldReview(fieldId)}
        />
      </Footer>
    </Screen>
  );
}
