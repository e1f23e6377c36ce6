import * as fc from 'fast-check';

import { localDate, shiftDate } from '../../src/domain/calendar';
import { advanceStreak, NO_STREAK, shownStreak } from '../../src/domain/streak';
import { monthAfter, monthOf } from '../../src/domain/studyDays';

function studyOn(dates) {
  const days = new Map();
  let streak = NO_STREAK;
  const currents = dates.map((date) => {
    streak = advanceStreak(streak, date, days);
    days.set(monthOf(date), monthAfter(days, date, 1));
    return streak.current;
  });
  return { streak, days, currents };
}

const FIVE_DAYS = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'];

test.each([
  [
    ['2027-01-09', '2027-01-10', '2027-01-11'],
    [5, 5, 6],
  ],
  [
    ['2020-03-01', '2027-01-11'],
    [5, 6],
  ],
  [
    ['2028-01-10', '2027-01-11'],
    [1, 6],
  ],
  [
    ['2027-01-12', '2027-01-13'],
    [1, 2],
  ],
])('from 5 on 10 January, answers dated %j give %j', (dates, expected) => {
  expect(studyOn([...FIVE_DAYS, ...dates]).currents.slice(5)).toEqual(expected);
});

test.each([
  ['2027-01-10', 5],
  ['2027-01-11', 5],
  ['2027-01-12', 0],
  ['2020-01-01', 5],
])('on %s Home shows %i', (today, shown) => {
  const { streak, days } = studyOn(FIVE_DAYS);
  expect(shownStreak(streak, today, days)).toBe(shown);
});

test('a day turns at local midnight, not at midnight UTC', () => {
  expect(localDate(new Date('2027-01-10T14:59:59Z'))).toBe('2027-01-10');
  expect(localDate(new Date('2027-01-10T15:00:00Z'))).toBe('2027-01-11');
});

test('with an honest clock the streak is the last run of days, and the best is the longest', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 90, size: 'max' }), (calendar) => {
      const { streak } = studyOn(
        calendar.flatMap((studied, day) => (studied ? shiftDate('2027-12-20', day) : [])),
      );
      const runs = calendar
        .map(Number)
        .join('')
        .match(/1+/g)
        ?.map(({ length }) => length) ?? [0];
      expect(streak).toMatchObject({ current: runs.at(-1), best: Math.max(...runs) });
    }),
  );
});

test('a clock that moves backward never lowers the streak', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), { minLength: 1 }), fc.nat(15), (offsets, back) => {
      const { streak, days } = studyOn(offsets.map((offset) => shiftDate('2027-01-01', offset)));
      const earlier = shiftDate(streak.lastStudyDate, -back);
      expect(advanceStreak(streak, earlier, days).current).toBeGreaterThanOrEqual(streak.current);
      expect(shownStreak(streak, earlier, days)).toBeGreaterThanOrEqual(streak.current);
    }),
  );
});
