import type { ReactElement } from 'react';

import { useApp } from '../../context/app';
import { useObserved } from '../../context/useObserved';
import { localDate } from '../../domain/calendar';
import { PASS_MARK, percentOf } from '../../domain/score';
import { answeredOn, recentDates } from '../../domain/studyDays';
import { sum } from '../../domain/sum';
import { useStrings } from '../../strings/strings';
import { BarChart } from '../../ui/charts/BarChart';
import { TrendChart } from '../../ui/charts/TrendChart';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';

const DAYS_CHARTED = 30;

export function DailyChart(): ReactElement {
  const { records, today } = useApp();
  const days = useObserved(records.studyDays);
  const { best } = useObserved(records.streak);
  const dates = recentDates(useObserved(today), DAYS_CHARTED);
  const t = useStrings();
  const values = dates.map((date) => answeredOn(days, date));
  const spoken = dates.flatMap((date, at) =>
    values[at] ? `${t.calendar.short(date)}: ${t.common.questions(values[at])}` : [],
  );
  return (
    <Section title={t.analysis.daily}>
      <Tag text={t.analysis.dailyTotal(sum(values), best)} />
      <BarChart
        values={values}
        description={[t.analysis.daily, ...spoken].join('. ')}
        ends={[t.calendar.short(dates[0]!), t.calendar.today]}
      />
    </Section>
  );
}

export function MockChart(): ReactElement | null {
  const mocks = useObserved(useApp().records.mocks);
  const t = useStrings();
  if (mocks.length === 0) return null;
  const values = mocks.map((mock) => percentOf(mock) ?? 0);
  const dates = mocks.map(({ endedAt }) => t.calendar.short(localDate(new Date(endedAt))));
  const spoken = dates.map((date, at) => `${date}: ${values[at]}%`);
  return (
    <Section title={t.analysis.mocks}>
      <Tag text={t.analysis.latestMock(values.at(-1)!)} />
      <TrendChart
        values={values}
        goal={PASS_MARK}
        description={[t.analysis.mocks, ...spoken].join('. ')}
        ends={[dates[0]!, dates.length > 1 ? dates.at(-1)! : '']}
      />
    </Section>
  );
}
