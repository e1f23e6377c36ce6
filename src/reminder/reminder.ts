import { localDate } from '../domain/calendar';
import { variable, type Observable } from '../domain/observable';
import { reminderTimes } from '../domain/reminder';
import { studiedOn } from '../domain/studyDays';
import type { Records } from '../records/records';
import type { ReminderText } from '../services/reminders';
import type { Services } from '../services/services';

export type ReminderProblem = 'denied' | 'unsupported' | 'failed';

export interface Reminder {
  /** Why the reminder is off though the user wanted it. */
  problem: Observable<ReminderProblem | null>;
  /** The only call that asks for permission. */
  switchOn(text: ReminderText): Promise<void>;
  /** Makes the scheduled notifications agree with the settings and with today's study. */
  sync(text: ReminderText): Promise<void>;
}

export function createReminder(records: Records, { reminders, now }: Services): Reminder {
  const problem = variable<ReminderProblem | null>(null);

  function settle(outcome: ReminderProblem | 'granted'): void {
    problem.set(outcome === 'granted' ? null : outcome);
    records.changeSettings({ reminderOn: outcome === 'granted' });
  }

  async function schedule(text: ReminderText): Promise<void> {
    if (records.settings.get().reminderOn) {
      const permission = await reminders.getPermission();
      if (permission !== 'granted') settle(permission);
    }
    const { reminderOn, reminderTime } = records.settings.get();
    const studied = studiedOn(records.studyDays.get(), localDate(now()));
    await reminders.schedule(reminderOn ? reminderTimes(now(), reminderTime, studied) : [], text);
  }

  return {
    problem,
    switchOn: (text) => reminders.requestPermission(text).then(settle, () => settle('failed')),
    sync: (text) =>
      schedule(text).catch(() => {
        if (records.settings.get().reminderOn) settle('failed');
      }),
  };
}
