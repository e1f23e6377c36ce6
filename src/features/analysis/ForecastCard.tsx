import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '../../context/app';
import { forecastScore, questionsUntilForecast, type Forecast } from '../../domain/coach/forecast';
import { outlookOf, PASS_MARK } from '../../domain/score';
import { useStrings } from '../../strings/strings';
import { Meter } from '../../ui/charts/Meter';
import { Panel } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useProgress } from './useProgress';

const OUTLOOK_COLOURS = {
  above: { colour: 'onAccent', tint: 'accent' },
  near: { colour: 'onSignal', tint: 'signal' },
  below: { colour: 'wrong', tint: 'wrongTint' },
} as const;

function Estimate({ forecast }: { forecast: Forecast }): ReactElement {
  const { score, low, high } = forecast;
  const { analysis } = useStrings();
  const outlook = outlookOf(forecast);
  return (
    <View testID="forecast">
      <View style={layout.spread}>
        <Text variant="display">
          {score}
          <Text variant="label" colour="muted">{` ${analysis.outOf}`}</Text>
        </Text>
        <Tag text={analysis.outlook[outlook]} {...OUTLOOK_COLOURS[outlook]} />
      </View>
      <Meter
        parts={[
          { share: low / 100, colour: 'rule' },
          { share: (high - low) / 100, colour: 'accent' },
        ]}
        mark={PASS_MARK / 100}
      />
      <View style={layout.spread}>
        <Tag text={analysis.range(low, high)} colour="accent" />
        <Tag text={analysis.passMark} colour="ink" />
      </View>
    </View>
  );
}

export function ForecastCard(): ReactElement {
  const { outline, questions } = useAccess();
  const progress = useProgress(outline);
  const forecast = forecastScore(progress);
  const { analysis } = useStrings();
  return (
    <Section title={analysis.forecast}>
      <Panel>
        {forecast ? (
          <Estimate forecast={forecast} />
        ) : (
          <Text variant="item">{analysis.tooLittle(questionsUntilForecast(progress))}</Text>
        )}
        <Text variant="note" colour="muted">
          {analysis.caveat}
        </Text>
        {questions.every(({ id }) => progress.memoryOf(id)) && (
          <Text variant="note">{analysis.allSeen}</Text>
        )}
      </Panel>
    </Section>
  );
}
