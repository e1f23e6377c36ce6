import * as fc from 'fast-check';

import { localDate } from '../../src/domain/calendar';
import { dailyGoal, daysToExam } from '../../src/domain/dailyGoal';
import { reminderTimes } from '../../src/domain/reminder';

test.each([
  [20, 0, 600, { met: false, count: 20 }],
  [20, 13, 600, { met: false, count: 7 }],
  [20, 25, 600, { met: true, count: 10 }],
  [100, 0, 60, { met: false, count: 60 }],
])('an amount of %i with %i answered, from a pool of %i', (amount, answered, pool, goal) => {
  expect(dailyGoal(amount, answered, pool)).toEqual(goal);
});

test('the countdown ends on exam day', () => {
  expect(
    ['2027-03-01', '2027-01-10', '2027-01-09', null].map((date) => daysToExam('2027-01-10', date)),
  ).toEqual([50, 0, null, null]);
});

test('reminders lie ahead, one a day at the chosen time, and never on a day already studied', () => {
  const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
  fc.assert(
    fc.property(
      fc.integer({ min: 1.8e12, max: 1.9e12 }),
      times,
      fc.boolean(),
      (ms, time, studied) => {
        const now = new Date(ms);
        const reminders = reminderTimes(now, time, studied);
        const dates = new Set(reminders.map(localDate));
        const isAhead = time.hour * 60 + time.minute > now.getHours() * 60 + now.getMinutes();
        expect(dates.has(localDate(now))).toBe(isAhead && !studied);
        expect(dates.size).toBe(30 + Number(isAhead && !studied));
        for (const at of reminders)
          expect([at > now, at.getHours(), at.getMinutes()]).toEqual([
            true,
            time.hour,
            time.minute,
          ]);
      },
    ),
  );
});
