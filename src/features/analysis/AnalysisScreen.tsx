import type { ReactElement } from 'react';

import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { useStart } from '../../context/useStart';
import { fieldAccuracy, totalOf } from '../../domain/score';
import { useStrings } from '../../strings/strings';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Body, Screen, Sign } from '../../ui/Screen';
import { FieldAccuracy } from './FieldAccuracy';
import { ForecastCard } from './ForecastCard';
import { DailyChart, MockChart } from './HistoryCharts';
import { MostToGain } from './MostToGain';

function NoAnswers(): ReactElement {
  const { dailyAmount } = useObserved(useApp().records.settings);
  const start = useStart();
  const { analysis } = useStrings();
  return (
    <Body>
      <Empty icon="analysis" title={analysis.emptyTitle} text={analysis.empty}>
        <Button label={analysis.emptyAction} onPress={() => start.plan(dailyAmount)} />
      </Empty>
    </Body>
  );
}

export function AnalysisScreen(): ReactElement {
  const scores = fieldAccuracy(useObserved(useApp().records.stats));
  const t = useStrings();
  return (
    <Screen>
      <Sign title={t.tabs.Analysis} />
      {totalOf(scores).total === 0 ? (
        <NoAnswers />
      ) : (
        <Body>
          <ForecastCard />
          <MostToGain />
          <FieldAccuracy scores={scores} />
          <DailyChart />
          <MockChart />
        </Body>
      )}
    </Screen>
  );
}
